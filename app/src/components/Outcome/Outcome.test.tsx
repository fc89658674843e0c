import { Declined } from './Outcome.stories';
import { renderPart } from '../../../test/render';
import { screen } from '@testing-library/react-native';

test('the state is a heading', async () => { await renderPart(<Declined />); expect(screen.getByRole('heading', { name: 'Card declined' })).toBeOnTheScreen(); });
