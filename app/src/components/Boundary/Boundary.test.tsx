import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { AroundACrash } from './Boundary.stories';

test('a crash shows its cause, and can be recovered from', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderPart(<AroundACrash />);
  await userEvent.press(screen.getByRole('button', { name: 'Crash' }));
  expect(screen.getByText('A sample fault')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByRole('button', { name: 'Crash' })).toBeOnTheScreen();
});
