import { NothingYet } from './Notice.stories';
import { renderPart } from '../../../test/render';
import { screen, userEvent } from '@testing-library/react-native';

test('it offers the next step', async () => { await renderPart(<NothingYet />); await userEvent.press(screen.getByRole('button', { name: 'Link mailbox' })); expect(screen.getByText('Linking')).toBeOnTheScreen(); });
