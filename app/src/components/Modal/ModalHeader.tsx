import { StyleSheet } from 'react-native';
import type { JSX } from 'react';

import { Box } from '@app/device/bare-views';
import { i18n } from '@app/language/i18n';
import { HAIRLINE, space, TARGET } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { PracticeMark } from '../Screen/PracticeMark';
import { Spinner } from '../Spinner/Spinner';
import { Tappable } from '../Tappable/Tappable';
import { Text } from '../Text/Text';

export interface ModalHeaderProps {
  title: string;
  onCancel?: () => unknown;
  /** Null hides the button, for a step that must be answered. */
  cancelLabel?: string | null;
  onSave?: () => unknown;
  saveLabel?: string;
  saveDisabled?: boolean;
  saving?: boolean;
}

export function ModalHeader({
  title,
  onCancel,
  cancelLabel = i18n.t('Cancel'),
  onSave,
  saveLabel = i18n.t('Save'),
  saveDisabled,
  saving,
}: ModalHeaderProps): JSX.Element {
  const { bar, separator } = usePalette();
  // Both sides widen for a long word, so that the title stays centred and clear of it.
  const side = [styles.side, onSave && saveLabel.length > 8 && styles.wide];
  return (
    <Box
      style={[styles.header, { backgroundColor: bar, borderColor: separator }]}
    >
      <Box style={side}>
        {cancelLabel !== null && (
          <Tappable onPress={onCancel} style={styles.button}>
            <Text color="tint">{cancelLabel}</Text>
          </Tappable>
        )}
      </Box>
      <Box style={styles.middle}>
        <Text
          role="heading"
          variant="headline"
          numberOfLines={2}
          centered
          style={styles.title}
        >
          {title}
        </Text>
        <PracticeMark />
      </Box>
      <Box style={[side, styles.right]}>
        {onSave && (
          <Tappable
            aria-label={saveLabel}
            disabled={saveDisabled || saving}
            onPress={onSave}
            style={styles.button}
          >
            {saving ? (
              <Spinner />
            ) : (
              <Text bold color={saveDisabled ? 'secondary' : 'tint'}>
                {saveLabel}
              </Text>
            )}
          </Tappable>
        )}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    borderBottomWidth: HAIRLINE,
  },
  side: { flexGrow: 1, flexShrink: 0, flexBasis: 88, alignItems: 'flex-start' },
  wide: { flexBasis: 116 },
  right: { alignItems: 'flex-end' },
  middle: {
    flexShrink: 1,
    alignItems: 'center',
    gap: 1,
    paddingVertical: space.xs,
  },
  title: { maxWidth: '100%' },
  button: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.l,
  },
});
