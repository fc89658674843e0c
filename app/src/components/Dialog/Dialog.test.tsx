import { act, screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { choose, confirm } from './dialogs';

test('questions wait their turn, and each gets its own answer', async () => {
  await renderPart(<></>);
  let answers;
  await act(() => {
    answers = Promise.all([
      confirm({ title: 'First?', confirmLabel: 'Do it' }),
      choose({ title: 'Second?', choices: [{ value: 0, label: 'Zero' }] }),
      confirm({ title: 'Third?', confirmLabel: 'Do it' }),
    ]);
  });
  expect(screen.queryByText('Second?')).toBeNull();

  for (const name of ['Do it', 'Zero', 'Cancel']) {
    await userEvent.press(screen.getByRole('button', { name }));
  }
  expect(await answers).toEqual([true, 0, false]);
});
