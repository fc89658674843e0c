import { type JSX, useState } from 'react';
import { View } from 'react-native';

import {
  listBridgePrinters,
  removePrinterBridge,
} from '@consign/domain/bridge/routes';
import type { BridgePrinter } from '@consign/domain/bridge/schemas';

import { useApi, useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Popup } from '@app/components/Modal/Popup';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { canOpenSockets } from '@app/device/socket';
import { PrinterBridgeSetup } from '@app/features/card-devices/components/PrinterBridgeSetup';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';

import type { PrinterSettings } from '../printer';

import { PrinterAddressPopup } from './PrinterAddressPopup';

interface Props {
  printer: PrinterSettings;
  onChange: (changes: Partial<PrinterSettings>) => void;
}

function bridgeLabel(
  { deviceName }: BridgePrinter,
  place: number,
  count: number,
) {
  if (deviceName) return i18n.t('Printer beside {deviceName}', { deviceName });
  return count > 1
    ? i18n.t('Receipt printer {number}', { number: place + 1 })
    : i18n.t('Receipt printer');
}

export function PrinterChoices({ printer, onChange }: Props): JSX.Element {
  const { isOwner } = useSession();
  const [open, setOpen] = useState<'address' | 'bridge' | null>(null);
  const close = () => setOpen(null);
  const { data } = useApi(
    listBridgePrinters,
    {},
    { refetchInterval: 5000, keepSaved: true },
  );
  const remove = useApiMutation(removePrinterBridge);
  const bridges = data?.printers ?? [];
  const chosen = bridges.find(
    ({ id }) => printer.via === 'bridge' && id === printer.bridgeId,
  );

  async function removeChosen(id: string) {
    const sure = await confirm({
      title: i18n.t('Remove this printer?'),
      message: i18n.t(
        'No till will print on it until its bridge is paired again.',
      ),
      confirmLabel: i18n.t('Remove'),
      destructive: true,
    });
    if (!sure) return;
    remove.mutate(
      { params: { id } },
      {
        onSuccess: () => onChange({ via: 'system', bridgeId: null }),
        onError: toastError,
      },
    );
  }

  return (
    <>
      <Group
        caption={i18n.t('This till prints on')}
        footer={i18n.t(
          'Labels and A4 documents always use the system’s print dialog.',
        )}
      >
        <View role="radiogroup" aria-label={i18n.t('This till prints on')}>
          <Row
            label={i18n.t('The system’s print dialog')}
            detail={i18n.t('An 80 mm PDF, for any printer')}
            checked={printer.via === 'system'}
            onPress={() => onChange({ via: 'system' })}
          />
          {canOpenSockets && (
            <Row
              label={i18n.t('Network printer')}
              detail={
                printer.host
                  ? `${printer.host}:${printer.port}`
                  : i18n.t('ESC/POS, on the shop’s Wi-Fi')
              }
              checked={printer.via === 'network'}
              onPress={() => setOpen('address')}
            />
          )}
          {bridges.map((bridge, place) => (
            <Row
              key={bridge.id}
              label={bridgeLabel(bridge, place, bridges.length)}
              detail={
                bridge.online
                  ? i18n.t('Its bridge is running')
                  : i18n.t('Its bridge is not running')
              }
              checked={bridge === chosen}
              onPress={() => onChange({ via: 'bridge', bridgeId: bridge.id })}
            />
          ))}
        </View>
      </Group>
      {isOwner && (
        <Group
          footer={i18n.t(
            'A browser reaches a network receipt printer through the bridge, a small program on a computer in the shop.',
          )}
        >
          <Row
            label={i18n.t('Add a receipt printer')}
            tone="tint"
            onPress={() => setOpen('bridge')}
          />
          {chosen && !chosen.deviceName && (
            <Row
              label={i18n.t('Remove this printer')}
              tone="danger"
              busy={remove.isPending}
              onPress={() => removeChosen(chosen.id)}
            />
          )}
        </Group>
      )}
      {open === 'address' && (
        <PrinterAddressPopup
          address={printer}
          onSave={address => onChange({ via: 'network', ...address })}
          onClose={close}
        />
      )}
      {open === 'bridge' && (
        <Popup
          title={i18n.t('Add a receipt printer')}
          compact={false}
          onClose={close}
        >
          <PrinterBridgeSetup
            onPaired={bridgeId => {
              onChange({ via: 'bridge', bridgeId });
              close();
            }}
          />
        </Popup>
      )}
    </>
  );
}
