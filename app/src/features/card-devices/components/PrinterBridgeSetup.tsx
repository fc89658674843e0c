import { type JSX, useEffect, useEffectEvent, useState } from 'react';

import { DEFAULT_PRINTER_PORT } from '@consign/domain/bridge/command';
import {
  listBridgePrinters,
  pairPrinterBridge,
} from '@consign/domain/bridge/routes';
import { deviceSettings } from '@consign/domain/card-devices/schemas';

import { useApi, useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { Group } from '@app/components/Group/Group';
import { TextRow } from '@app/components/Input/TextRow';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { i18n } from '@app/language/i18n';

import { BridgeSteps } from './BridgeSteps';

const address = deviceSettings.shape.host.min(
  1,
  /* i18n */ 'Enter the printer’s address',
);

/** Pairs a bridge that only prints. For the owner. */
export function PrinterBridgeSetup({
  onPaired,
}: {
  onPaired: (id: string) => unknown;
}): JSX.Element {
  const [id] = useState(newId);
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const pair = useApiMutation(pairPrinterBridge);
  const printers = useApi(
    listBridgePrinters,
    {},
    { refetchInterval: pair.data ? 2000 : false },
  );
  const online = Boolean(
    printers.data?.printers.find(printer => printer.id === id)?.online,
  );
  const host = address.safeParse(typed);

  const paired = useEffectEvent(() => onPaired(id));
  useEffect(() => {
    if (online) paired();
  }, [online]);

  function makeCode() {
    setTried(true);
    if (host.success) pair.mutate({ params: { id } }, { onError: toastError });
  }

  return (
    <>
      <Group caption={i18n.t('Printer on the shop’s network')}>
        <TextRow
          label={i18n.t('Printer’s IP address')}
          kind="url"
          placeholder={i18n.t('For example 192.168.1.60')}
          hint={i18n.t(
            'Four numbers with dots. Most printers print it if you hold Feed while switching on.',
          )}
          value={typed}
          onChange={setTyped}
          onSubmitEditing={makeCode}
          error={tried ? host.error?.issues[0]?.message : undefined}
        />
        {!pair.data && (
          <Row
            label={i18n.t('Show the steps')}
            tone="tint"
            busy={pair.isPending}
            onPress={makeCode}
          />
        )}
      </Group>
      {pair.data && host.success && (
        <BridgeSteps
          code={pair.data.pairingCode}
          expiresAt={pair.data.pairingExpiresAt}
          printer={{ host: host.data, port: DEFAULT_PRINTER_PORT }}
          online={online}
          onNewCode={makeCode}
        />
      )}
    </>
  );
}
