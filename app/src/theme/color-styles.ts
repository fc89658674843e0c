import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { type Palette, palettes } from './colors';
import { useScheme } from './usePalette';

type Styles<Style> = Record<keyof Palette, Style>;

/** On the web these become classes, while a style made in a render is worked out each time. */
function stylesFor<Style extends TextStyle>(toStyle: (color: string) => Style) {
  const from = (palette: Palette) =>
    StyleSheet.create(
      Object.fromEntries(
        Object.entries(palette).map(([name, color]) => [name, toStyle(color)]),
      ),
    ) as Styles<Style>;
  return { light: from(palettes.light), dark: from(palettes.dark) };
}

const textColors = stylesFor(color => ({ color }));
const backgrounds = stylesFor(backgroundColor => ({ backgroundColor }));

export const useTextColors = (): Styles<TextStyle> => textColors[useScheme()];

export const useBackgrounds = (): Styles<ViewStyle> => backgrounds[useScheme()];
