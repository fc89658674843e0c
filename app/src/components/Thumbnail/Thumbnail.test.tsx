import { render, screen } from '@testing-library/react-native';

import { Thumbnail } from './Thumbnail';

test('screen readers skip it, since its row names the piece', async () => {
  await render(<Thumbnail seed="Wool coat" />);
  expect(screen.root).toHaveProp('aria-hidden', true);
});
