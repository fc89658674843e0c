import { Platform, StyleSheet } from 'react-native';
import type { JSX } from 'react';

import {
  type BridgeCommand,
  bridgeCommandLine,
  needsServersComputer,
} from '@consign/domain/bridge/command';
import { shopTime } from '@consign/domain/time/shop-time';

import { currentConnection } from '@app/api/client';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { Text } from '@app/components/Text/Text';
import { toast, toastError } from '@app/components/Toast/toast';
import { passText, passVerb } from '@app/device/pass-text';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { space } from '@app/theme/metrics';

interface Props extends Omit<BridgeCommand, 'server'> {
  expiresAt: string;
  online: boolean;
  onNewCode: () => unknown;
}

/** How to start a bridge, with its exact command. */
export function BridgeSteps({
  expiresAt,
  online,
  onNewCode,
  ...parts
}: Props): JSX.Element {
  const { timeZone } = useShop();
  // The web app calls its own origin, and so has no server setting.
  const server = currentConnection().server || window.location.origin;
  const command = bridgeCommandLine({ server, ...parts });

  async function pass() {
    await passText(command);
    if (passVerb === 'Copy') toast(i18n.t('Command copied'));
  }

  return (
    <Group
      caption={i18n.t('Start the bridge')}
      footer={i18n.t(
        'Run it for the first time before {time}. Keep a copy: the same command then starts the bridge each morning, on that computer only.',
        { time: shopTime(expiresAt, timeZone) },
      )}
    >
      {needsServersComputer(server) ? (
        <Row
          label={i18n.t('1. Go to the computer that runs Consign Till')}
          detail={i18n.t(
            'It must be in the shop, on the same Wi-Fi or internet box as the device.',
          )}
        />
      ) : (
        <Row
          label={i18n.t('1. Pick a computer in the shop')}
          detail={i18n.t(
            'It must be on the same Wi-Fi or internet box as the device. Install Node.js on it, from nodejs.org, and copy the Consign Till folder to it. Whoever set up Consign Till for you has that folder.',
          )}
        />
      )}
      <Row
        label={i18n.t('2. Open a command window in the Consign Till folder')}
        detail={i18n.t(
          'Right-click the folder, then “Open in Terminal” on Windows, or “New Terminal at Folder” on a Mac.',
        )}
      />
      <Row
        label={i18n.t('3. Paste this command and press Enter')}
        detail={i18n.t(
          'The first start can take a few minutes. It then says “Connected”.',
        )}
      />
      <Text selectable variant="subhead" style={styles.command}>
        {command}
      </Text>
      <Row
        label={
          passVerb === 'Copy'
            ? i18n.t('Copy the command')
            : i18n.t('Share the command')
        }
        tone="tint"
        icon={passVerb === 'Copy' ? 'copy' : 'share'}
        onPress={() => pass().catch(toastError)}
      />
      <Row
        label={i18n.t('4. Leave that window open')}
        value={online ? i18n.t('Connected') : i18n.t('Waiting for it')}
        valueTone={online ? 'success' : undefined}
      />
      {!online && (
        <Row
          label={i18n.t('Too late? Make a new code')}
          tone="tint"
          onPress={onNewCode}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  command: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    padding: space.l,
  },
});
