import { screen } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Badge } from './Badge';

test('a status is a word, not only a colour', async () => {
  await renderPart(<Badge label="Failed" tone="danger" />);
  expect(screen.getByText('Failed')).toHaveStyle({ color: '#C9281C' });
});
