import type { JSX } from 'react';

import { cardOptionName, linkRules } from '@consign/domain/card-devices/links';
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
import { i18n } from '@app/language/i18n';
import { go, goBack } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';
import { useAppDispatch } from '@app/store/hooks';

import { ConnectionGroup } from '../components/ConnectionGroup';
import { PairingGroup } from '../components/PairingGroup';
import { TrialGroup } from '../components/TrialGroup';
import { useCardDevices, useTillDevice } from '../hooks/useCardDevices';
import { deviceChosen } from '../slice';
import { obstacleHere } from '../till-device';
import { deviceStatus, feeText, linkWording } from '../wording';

function RemoveGroup({
  device: { id, name, link },
}: {
  device: CardDevice;
}): JSX.Element {
  const remove = useApiMutation(removeCardDevice);

  async function askToRemove() {
    const sure = await confirm({
      title: i18n.t('Remove {name}?', { name }),
      message: linkRules[link].bridged
        ? i18n.t(
            'Its bridge stops working. Its past payments stay in the reconciliation.',
          )
        : i18n.t('Its past payments stay in the reconciliation.'),
      confirmLabel: i18n.t('Remove'),
      destructive: true,
    });
    if (!sure) return;
    await remove.mutateAsync({ params: { id } });
    toast(i18n.t('{name} removed', { name }));
    goBack();
  }

  return (
    <Group>
      <Row
        label={i18n.t('Remove device')}
        tone="danger"
        busy={remove.isPending}
        onPress={() => askToRemove().catch(toastError)}
      />
    </Group>
  );
}

function Details({ device }: { device: CardDevice }): JSX.Element {
  const { isOwner } = useSession();
  const dispatch = useAppDispatch();
  const { id, method, link, host, paired, online, staleAddress } = device;
  const { caisseAp, bridged, opensApp } = linkRules[link];
  const used = useTillDevice(method);
  const usedHere = used !== 'undecided' && used?.id === id;
  return (
    <>
      {staleAddress && (
        <Banner
          message={i18n.t(
            'The bridge still uses {address}, so no amount is sent to it. Stop it, and start it with the new command.',
            { address: staleAddress },
          )}
        />
      )}
      {paired && !online && !staleAddress && (
        <Banner
          tone="warning"
          message={i18n.t(
            'The bridge is not running. Start it again on the shop’s computer, with the same command as before.',
          )}
        />
      )}
      <Group>
        <Row label={i18n.t('Status')} {...deviceStatus(device)} />
        <Row
          label={i18n.t('Button at the till')}
          value={cardOptionName(i18n, method)}
        />
        <Row label={i18n.t('Amount')} value={linkWording(link).label} />
        {host ? <Row label={i18n.t('IP address')} value={host} /> : null}
        <Row label={i18n.t('Fee')} value={feeText(device)} />
        {!usedHere && !obstacleHere(device) && (
          <Row
            label={i18n.t('Use it on this till')}
            tone="tint"
            onPress={() => dispatch(deviceChosen({ option: method, id }))}
          />
        )}
      </Group>
      {caisseAp && (
        <ConnectionGroup
          key={`${link} ${host} ${device.port}`}
          device={device}
          usedHere={usedHere}
        />
      )}
      {isOwner && opensApp && <TrialGroup device={device} />}
      {isOwner && bridged && <PairingGroup device={device} />}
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
    label: i18n.t('Edit'),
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
                title={i18n.t('This device was removed')}
                action={{
                  label: i18n.t('See all card devices'),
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
