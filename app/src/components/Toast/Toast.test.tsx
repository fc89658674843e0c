import { act, screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { WithUndo } from './Toast.stories';

test('Undo works, and a toast leaves by itself', async () => {
  jest.useFakeTimers();
  await renderPart(<WithUndo />);
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(screen.getByText('Put back')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(10_000));
  expect(screen.queryByText('Put back')).toBeNull();
});
