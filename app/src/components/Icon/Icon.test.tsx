import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { icons } from '@app/theme/icons';

test('every meaning has a glyph in the font', () => {
  expect(Object.values(icons).filter(glyph => !(glyph in glyphs))).toEqual([]);
});
