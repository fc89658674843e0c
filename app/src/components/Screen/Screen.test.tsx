import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { PushedInAPracticeShop } from './Screen.stories';

test('it takes its title, its way back and the practice mark from around it', async () => {
  await renderPart(<PushedInAPracticeShop />);
  expect(screen.getByRole('heading', { name: 'Sale' })).toBeOnTheScreen();
  expect(screen.getByText('Practice')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Back to Sales' }));
  expect(screen.getByText('Went back')).toBeOnTheScreen();
});
