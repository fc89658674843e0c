import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Filters } from './Chips.stories';

test('a filter shows its value, and All clears it', async () => {
  await renderPart(<Filters />);
  await userEvent.press(screen.getByRole('button', { name: 'Size' }));
  await userEvent.press(screen.getByRole('radio', { name: 'M' }));
  await userEvent.press(screen.getByRole('button', { name: 'Size: M' }));
  await userEvent.press(screen.getByRole('radio', { name: 'All' }));
  expect(screen.getByRole('button', { name: 'Size' })).toBeOnTheScreen();
});
