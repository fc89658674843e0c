import { FourChoices } from './Segments.stories';
import { renderPart } from '../../../test/render';
import { screen, userEvent } from '@testing-library/react-native';

test('one choice is checked at a time', async () => { await renderPart(<FourChoices />); await userEvent.press(screen.getByRole('radio', { name: 'Fair' })); expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Fair'); });
