import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import type { JSX, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fieldMessage } from '@consign/domain/api/field-errors';

import { errorMessage, NotKnownYet } from '@app/api/errors';
import { Box } from '@app/device/bare-views';
import { i18n } from '@app/language/i18n';
import { HAIRLINE, MODAL_WIDTH, radius, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';
import { useWide } from '@app/theme/useWide';

import { Banner } from '../Banner/Banner';
import {
  useOwnUnansweredWrites,
  WriteBanner,
} from '../Banner/UnansweredWrites';
import { FormWatchContext, useHiddenErrors } from '../Fields/hidden-errors';

import { ModalHeader, type ModalHeaderProps } from './ModalHeader';

export interface ModalCardProps extends ModalHeaderProps {
  /** A failed save, shown under the header. */
  error?: unknown;
  /** Buttons that stay under the content. */
  bottom?: ReactNode;
  /** False when the content scrolls by itself, or must fill the card. */
  scroll?: boolean;
  /** On a phone, as tall as its content instead of the whole screen. */
  compact?: boolean;
  children: ReactNode;
}

/** The look shared by modal screens and popups. */
export function ModalCard({
  error,
  bottom,
  scroll = true,
  compact,
  children,
  ...header
}: ModalCardProps): JSX.Element {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const unanswered = useOwnUnansweredWrites();
  const hidden = useHiddenErrors();
  const sheet = compact && scroll;
  const phoneShape = [
    sheet ? styles.sheet : styles.fill,
    { paddingBottom: insets.bottom },
  ];
  const shape = wide ? [styles.floating, !scroll && styles.tall] : phoneShape;
  const veil = { backgroundColor: wide || sheet ? palette.veil : palette.bar };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, veil]}>
      <Box
        style={[
          styles.stage,
          wide && styles.centred,
          { marginTop: insets.top },
        ]}
      >
        <Box
          style={[
            styles.card,
            shape,
            { backgroundColor: palette.page, borderColor: palette.separator },
          ]}
        >
          <ModalHeader {...header} />
          {unanswered.map(write => (
            <WriteBanner key={write.key} write={write} />
          ))}
          {error && !(error instanceof NotKnownYet) ? (
            <Banner
              flush
              tone="danger"
              message={
                typeof error === 'string'
                  ? fieldMessage(i18n, error)
                  : errorMessage(error)
              }
            />
          ) : (
            hidden.banner
          )}
          <FormWatchContext value={hidden.watch}>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <Box style={[styles.fill, styles.content]}>{children}</Box>
            )}
            {bottom ? <Box style={styles.bottom}>{bottom}</Box> : null}
          </FormWatchContext>
        </Box>
      </Box>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: {
    justifyContent: 'center',
    alignItems: 'center',
    padding: space.xl,
  },
  card: { width: '100%', overflow: 'hidden' },
  floating: {
    maxWidth: MODAL_WIDTH,
    maxHeight: '100%',
    borderRadius: radius.card,
    borderWidth: HAIRLINE,
  },
  tall: { height: 720 },
  sheet: {
    maxHeight: '94%',
    borderTopWidth: HAIRLINE,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  content: { flexGrow: 1, paddingTop: space.l },
  bottom: { gap: space.s, padding: space.l, paddingTop: space.s },
});
