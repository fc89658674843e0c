import { WithCaptionAndFooter } from './Group.stories';
import { renderPart } from '../../../test/render';
import { screen } from '@testing-library/react-native';

test('the caption is a heading', async () => { await renderPart(<WithCaptionAndFooter />); expect(screen.getByRole('heading', { name: 'Balance' })).toBeOnTheScreen(); });
