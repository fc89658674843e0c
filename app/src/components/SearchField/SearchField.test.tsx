import { WithActions } from './SearchField.stories';
import { renderPart } from '../../../test/render';
import { screen, userEvent } from '@testing-library/react-native';

test('one press clears it', async () => { await renderPart(<WithActions />); await userEvent.press(screen.getByRole('button', { name: 'Clear text' })); expect(screen.getByLabelText('Scan or search')).toHaveDisplayValue(''); });
