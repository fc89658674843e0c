import { type JSX, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { errorMessage } from '@app/api/errors';
import { IconButton } from '@app/components/Button/IconButton';
import { Text } from '@app/components/Text/Text';
import { BarcodeView } from '@app/device/camera/BarcodeView';
import { i18n } from '@app/language/i18n';
import { BLACK, palettes, WHITE } from '@app/theme/colors';
import { radius, space } from '@app/theme/metrics';

import { createScanGate } from '../scan-gate';

interface Props {
  /** Once for each code, however long it stays in view. */
  onScan: (code: string) => unknown;
  /** For a screen with little height to spare. */
  low?: boolean;
  onClose: () => void;
  /** The camera is refused or missing: show the message and search by text. */
  onUnavailable: (message: string) => void;
}

/** A strip of live camera that reads one label after another. */
export function CameraScanner({
  low,
  onScan,
  onClose,
  onUnavailable,
}: Props): JSX.Element {
  const [isNew] = useState(createScanGate);
  return (
    <View style={[styles.strip, low && styles.lowStrip]}>
      <BarcodeView
        onCode={code => isNew(code, Date.now()) && onScan(code)}
        onUnavailable={error => onUnavailable(errorMessage(error))}
      />
      <View style={[styles.aim, low && styles.lowAim]} />
      <Text variant="footnote" style={styles.hint}>
        {i18n.t('Hold a label in the frame')}
      </Text>
      <View style={styles.close}>
        <IconButton
          icon="close"
          label={i18n.t('Close camera')}
          color="white"
          onPress={onClose}
        />
      </View>
    </View>
  );
}

const shade = palettes.dark.veil;

const styles = StyleSheet.create({
  strip: {
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    marginHorizontal: space.l,
    marginBottom: space.s,
    paddingTop: space.l,
    borderRadius: radius.button,
    overflow: 'hidden',
    backgroundColor: BLACK,
  },
  aim: {
    width: '64%',
    maxWidth: 340,
    height: 116,
    borderWidth: 2,
    borderColor: WHITE,
    borderRadius: radius.button,
  },
  lowStrip: { height: 116, paddingTop: 0 },
  lowAim: { height: 68 },
  hint: {
    color: WHITE,
    backgroundColor: shade,
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.thumbnail,
    zIndex: 1,
  },
  close: {
    position: 'absolute',
    top: 6,
    right: 6,
    borderRadius: 22,
    backgroundColor: shade,
  },
});
