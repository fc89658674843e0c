import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Tappable } from './Tappable';

test('it passes no event to its handler', async () => {
  const onPress = jest.fn();
  await renderPart(<Tappable aria-label="Go" onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Go' }));
  expect(onPress.mock.calls).toEqual([[]]);
});

test('a second tap on the same spot presses nothing, unless it is late or the control repeats', async () => {
  const pressed: string[] = [];
  await renderPart(
    <>
      {['Result', 'Pay', 'Digit'].map(name => (
        <Tappable
          key={name}
          aria-label={name}
          repeats={name === 'Digit'}
          onPress={() => pressed.push(name)}
        />
      ))}
    </>,
  );
  const clock = jest.spyOn(Date, 'now');
  async function tap(name: string, at: number, pageY: number) {
    clock.mockReturnValue(at);
    await fireEvent.press(screen.getByRole('button', { name }), {
      nativeEvent: { pageX: 100, pageY },
    });
  }
  await tap('Result', 0, 700);
  await tap('Pay', 250, 710);
  await tap('Pay', 600, 710);
  await tap('Digit', 700, 300);
  await tap('Digit', 800, 300);
  clock.mockRestore();
  expect(pressed).toEqual(['Result', 'Pay', 'Digit', 'Digit']);
});
