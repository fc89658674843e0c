import type { JSX } from 'react';

import { renewPairingCode } from '@consign/domain/card-devices/routes';
import type { CardDevice } from '@consign/domain/card-devices/schemas';

import { useApiMutation } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { codeMade } from '../slice';

import { BridgeSteps } from './BridgeSteps';

export function PairingGroup({ device }: { device: CardDevice }): JSX.Element {
  const { id, host, port, paired, online, codeUnused, staleAddress } = device;
  const dispatch = useAppDispatch();
  const code = useAppSelector(state => state.cardDevices.codes[id]);
  const renew = useApiMutation(renewPairingCode);
  const makeCode = () =>
    renew.mutate(
      { params: { id } },
      { onSuccess: made => dispatch(codeMade(made)), onError: toastError },
    );

  if (code?.pairingCode && code.pairingExpiresAt) {
    return (
      <BridgeSteps
        code={code.pairingCode}
        expiresAt={code.pairingExpiresAt}
        terminal={{ host: host || 'ITS-IP-ADDRESS', port }}
        online={online && !codeUnused && !staleAddress}
        onNewCode={makeCode}
      />
    );
  }
  return (
    <Group
      caption={i18n.t('Bridge')}
      footer={
        paired
          ? i18n.t(
              'For a new computer, a new IP address or a lost command. Running the new command replaces the present bridge.',
            )
          : i18n.t(
              'The bridge is a small program that passes amounts to the device.',
            )
      }
    >
      <Row
        label={
          paired
            ? i18n.t('Get a new command')
            : i18n.t('Show how to start the bridge')
        }
        tone="tint"
        busy={renew.isPending}
        onPress={makeCode}
      />
    </Group>
  );
}
