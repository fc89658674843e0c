import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Pieces } from './ItemRow.stories';

test('its own button does not press the row', async () => {
  await renderPart(<Pieces />);
  expect(screen.getByText('Sézane | 38')).toBeOnTheScreen();
  await userEvent.press(
    screen.getByRole('button', { name: 'Remove Wool coat' }),
  );
  expect(screen.getByText('Removed')).toBeOnTheScreen();
});
