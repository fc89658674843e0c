import { Tones } from './Banner.stories';
import { renderPart } from '../../../test/render';
import { screen, userEvent } from '@testing-library/react-native';

test('its action can be pressed', async () => { await renderPart(<Tones />); await userEvent.press(screen.getByRole('button', { name: 'Try again' })); expect(screen.getByText('Printing')).toBeOnTheScreen(); });
