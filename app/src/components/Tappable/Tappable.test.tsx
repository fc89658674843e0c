import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Tappable } from './Tappable';

test('it passes no event to its handler', async () => {
  const onPress = jest.fn();
  await renderPart(<Tappable aria-label="Go" onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Go' }));
  expect(onPress.mock.calls).toEqual([[]]);
});
