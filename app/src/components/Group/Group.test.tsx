import { screen } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { WithCaptionAndFooter } from './Group.stories';

test('the caption is a heading', async () => {
  await renderPart(<WithCaptionAndFooter />);
  expect(screen.getByRole('heading', { name: 'Balance' })).toBeOnTheScreen();
});
