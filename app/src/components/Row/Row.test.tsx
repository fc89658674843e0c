import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Kinds } from './Row.stories';

test('the whole row is the switch', async () => {
  await renderPart(<Kinds />);
  await userEvent.press(
    screen.getByRole('switch', { name: 'Print receipts', checked: true }),
  );
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a fold opens when pressed', async () => {
  await renderPart(<Kinds />);
  expect(screen.queryByText('Phone')).toBeNull();
  await userEvent.press(screen.getByRole('button', { name: 'More details' }));
  expect(screen.getByText('Phone')).toBeOnTheScreen();
});
