import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Failed, OutOfDate } from './Loaded.stories';

test('a failure says why and offers another try', async () => {
  await renderPart(<Failed />);
  expect(screen.getByText('No connection to the server.')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Asked again')).toBeOnTheScreen();
});

test('saved data stays in sight when a refresh fails', async () => {
  await renderPart(<OutOfDate />);
  expect(screen.getByText('Camille')).toBeOnTheScreen();
  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
});
