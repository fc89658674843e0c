import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Button } from './Button';
import { Kinds } from './Button.stories';

test('the shortcut is not part of the name', async () => {
  await renderPart(<Kinds />);
  expect(screen.getByLabelText('Pay €169.99')).toHaveTextContent(/F9/);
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
