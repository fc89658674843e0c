import type { JSX } from 'react';

import {
  cardOptionNames,
  speaksCaisseAp,
} from '@consign/domain/card-devices/links';
import { removeCardDevice } from '@consign/domain/card-devices/routes';
import type { CardDevice } from '@consign/domain/card-devices/schemas';

import { useApiMutation } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toast, toastError } from '@app/components/Toast/toast';
import { useSession } from '@app/features/session/hooks/useSession';
import { go, goBack } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { ConnectionGroup } from '../components/ConnectionGroup';
import { PairingGroup } from '../components/PairingGroup';
import { useCardDevices } from '../hooks/useCardDevices';
import { deviceStatus, feeText, linkWording } from '../wording';

function RemoveGroup({
  device: { id, name, link },
}: {
  device: CardDevice;
}): JSX.Element {
  const remove = useApiMutation(removeCardDevice);

  async function askToRemove() {
    const bridge = link === 'bridge' ? 'Its bridge stops working. ' : '';
    const sure = await confirm({
      title: `Remove ${name}?`,
      message: `${bridge}Its past payments stay in the reconciliation.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!sure) return;
    await remove.mutateAsync({ params: { id } });
    toast(`${name} removed`);
    goBack();
  }

  return (
    <Group>
      <Row
        label="Remove device"
        tone="danger"
        busy={remove.isPending}
        onPress={() => askToRemove().catch(toastError)}
      />
    </Group>
  );
}

function Details({ device }: { device: CardDevice }): JSX.Element {
  const { isOwner } = useSession();
  const { link, host, paired, online } = device;
  return (
    <>
      {paired && !online && (
        <Banner
          tone="warning"
          message="The bridge is not running. Start it again on the shop’s computer, with the same command as before."
        />
      )}
      <Group>
        <Row label="Status" {...deviceStatus(device)} />
        <Row
          label="Button at the till"
          value={cardOptionNames[device.method]}
        />
        <Row label="Amount" value={linkWording[link].label} />
        {host ? <Row label="IP address" value={host} /> : null}
        <Row label="Fee" value={feeText(device)} />
      </Group>
      {speaksCaisseAp(link) && <ConnectionGroup device={device} />}
      {isOwner && link === 'bridge' && <PairingGroup device={device} />}
      {isOwner && <RemoveGroup device={device} />}
    </>
  );
}

export function CardDeviceScreen({
  route,
}: ScreenProps<'CardDevice'>): JSX.Element {
  const { isOwner } = useSession();
  const { id } = route.params;
  const query = useCardDevices(2000);
  const device = query.data?.devices.find(found => found.id === id);
  const edit = {
    icon: 'edit',
    label: 'Edit',
    onPress: () => go('CardDeviceForm', { deviceId: id }),
  } as const;
  return (
    <Screen title={device?.name} actions={device && isOwner ? [edit] : []}>
      <Loaded query={query}>
        {() =>
          device ? (
            <Details device={device} />
          ) : (
            <Group>
              <Notice
                title="This device was removed"
                action={{
                  label: 'See all card devices',
                  onPress: () => go('CardDevices'),
                }}
              />
            </Group>
          )
        }
      </Loaded>
    </Screen>
  );
}
