import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Button } from './Button';
import { Kinds } from './Button.stories';

test('an icon button has a name', async () => {
  await renderPart(<Kinds />);
  await userEvent.press(screen.getByRole('button', { name: 'Park the cart' }));
  expect(screen.getByText('Parked')).toBeOnTheScreen();
});

test.each([{ busy: true }, { disabled: true }])(
  '%o ignores presses',
  async state => {
    const onPress = jest.fn();
    await renderPart(<Button label="Pay" onPress={onPress} {...state} />);
    await userEvent.press(screen.getByRole('button', { name: 'Pay' }));
    expect(onPress).not.toHaveBeenCalled();
  },
);
