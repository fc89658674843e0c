import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { WithActions } from './SearchField.stories';

test('one press clears it', async () => {
  await renderPart(<WithActions />);
  await userEvent.press(screen.getByRole('button', { name: 'Clear text' }));
  expect(screen.getByLabelText('Scan or search')).toHaveDisplayValue('');
});
