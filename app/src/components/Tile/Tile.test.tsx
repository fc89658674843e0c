import { screen } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Today } from './Tile.stories';

test('only a tile that opens something is a button', async () => {
  await renderPart(<Today />);
  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Sales today: €486.49',
  );
});
