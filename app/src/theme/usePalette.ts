import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { type Palette, palettes } from './colors';

export type Scheme = keyof typeof palettes;

/** Set once at the root, so that each text need not listen to the system. */
export const SchemeContext = createContext<Scheme>('light');

export const useSystemScheme = (): Scheme =>
  useColorScheme() === 'dark' ? 'dark' : 'light';

export const useScheme = (): Scheme => useContext(SchemeContext);

export const usePalette = (): Palette => palettes[useScheme()];
