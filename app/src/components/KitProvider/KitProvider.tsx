import { type JSX, type ReactNode, useEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { wordFieldErrorsWith } from '@consign/domain/api/field-errors';

import { useScanShield } from '@app/device/keyboard';
import { i18n } from '@app/language/i18n';
import { palettes } from '@app/theme/colors';
import {
  type Scheme,
  SchemeContext,
  useSystemScheme,
} from '@app/theme/usePalette';

import { Boundary } from '../Boundary/Boundary';
import { DialogHost } from '../Dialog/DialogHost';
import { ToastHost } from '../Toast/ToastHost';

interface Props {
  /** By default, the system's. */
  scheme?: Scheme;
  children: ReactNode;
}

/** What the kit needs once, above every screen: theme, dialogs, toasts and the scan shield. */
export function KitProvider({ scheme, children }: Props): JSX.Element {
  const system = useSystemScheme();
  const shown = scheme ?? system;
  useScanShield();
  useEffect(() => wordFieldErrorsWith(i18n), []);
  return (
    <SchemeContext value={shown}>
      <StatusBar
        barStyle={shown === 'dark' ? 'light-content' : 'dark-content'}
      />
      <GestureHandlerRootView
        style={[styles.root, { backgroundColor: palettes[shown].page }]}
      >
        <SafeAreaProvider>
          <Boundary>{children}</Boundary>
          <DialogHost />
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
