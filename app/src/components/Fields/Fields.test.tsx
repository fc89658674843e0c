import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Form } from './Fields.stories';

const save = () =>
  userEvent.press(screen.getByRole('button', { name: 'Save' }));

test('errors show under their fields, and an amount is saved in cents', async () => {
  await renderPart(<Form />);
  await save();
  expect(screen.getByText('This is needed')).toBeOnTheScreen();
  expect(screen.getByText('Enter an amount')).toBeOnTheScreen();

  await userEvent.type(screen.getByLabelText('Title'), 'Coat');
  await userEvent.type(screen.getByLabelText('Price'), '12,5');
  await save();
  expect(screen.getByText('Coat: 1250 cents')).toBeOnTheScreen();
});
