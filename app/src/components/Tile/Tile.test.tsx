import { Today } from './Tile.stories';
import { renderPart } from '../../../test/render';
import { screen } from '@testing-library/react-native';

test('only a tile that opens something is a button', async () => { await renderPart(<Today />); expect(screen.getByRole('button')).toHaveAccessibleName('Sales today: €486.49'); });
