import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { WithADraft } from './Modal.stories';

const press = name => userEvent.press(screen.getByRole('button', { name }));

test('a draft outlives a failed save, and goes only after a question', async () => {
  await renderPart(<WithADraft />);
  await press('Open');
  await userEvent.type(screen.getByLabelText('Name'), 'Inès');
  await press('Save');
  expect(screen.getByText('No connection to the server.')).toBeOnTheScreen();

  await press('Cancel');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Inès');
  await press('Cancel');
  await press('Discard');
  expect(screen.queryByLabelText('Name')).toBeNull();
});
