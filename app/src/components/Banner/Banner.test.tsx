import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Tones } from './Banner.stories';

test('its action can be pressed', async () => {
  await renderPart(<Tones />);
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Printing')).toBeOnTheScreen();
});
