import { type JSX, useState } from 'react';

import { useOnline } from '@app/api/online';
import { Banner } from '@app/components/Banner/Banner';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { downloadAgain, syncNow } from '@app/db/writes';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { useAppSelector } from '@app/store/hooks';

import { Clashes } from '../components/Clashes';
import { LostSales } from '../components/LostSales';
import { StorageBanners } from '../components/StorageBanners';
import {
  OfferedWrites,
  RefusedWrites,
  WaitingWrites,
} from '../components/UnsentWrites';
import { useSyncStatus } from '../hooks/useSyncStatus';

const WRONG_CLOCK_MS = 5 * 60_000;

const tones = {
  synced: 'success',
  syncing: undefined,
  offline: 'warning',
  attention: 'danger',
} as const;

async function offerDownload() {
  const sure = await confirm({
    title: i18n.t('Download everything again?'),
    message: i18n.t(
      'This device’s copy is replaced by the server’s. Changes that are not sent yet are kept.',
    ),
    confirmLabel: i18n.t('Download'),
  });
  if (sure) await downloadAgain();
}

export function SyncScreen(): JSX.Element {
  const { timeZone } = useShop();
  const online = useOnline();
  const { kind, word } = useSyncStatus();
  const { syncedAt, problem, clockOffset, inMemory } = useAppSelector(
    state => state.sync,
  );
  const [asked, setAsked] = useState(false);

  async function sync() {
    setAsked(true);
    await syncNow();
    setAsked(false);
  }

  return (
    <Screen>
      <StorageBanners />
      {online && problem && (
        <Banner
          tone="danger"
          message={i18n.t('The last sync failed. {problem}', { problem })}
        />
      )}
      {Math.abs(clockOffset) > WRONG_CLOCK_MS && (
        <Banner
          message={i18n.t(
            'This device’s clock and the server’s disagree, so one of them is wrong. Entries are dated by the server’s.',
          )}
        />
      )}
      <Group
        footer={
          inMemory
            ? undefined
            : i18n.t(
                'Stock, labels, search and the police register work offline. Changes are sent by themselves when the connection returns.',
              )
        }
      >
        <Row label={i18n.t('Status')} value={word} valueTone={tones[kind]} />
        <Row
          label={i18n.t('Last synced')}
          value={
            syncedAt ? i18n.instant(syncedAt, timeZone) : i18n.t('Not yet')
          }
        />
        <Row
          label={i18n.t('Sync now')}
          tone="tint"
          busy={asked}
          onPress={sync}
        />
      </Group>
      <OfferedWrites />
      <LostSales />
      <Clashes />
      <RefusedWrites />
      <WaitingWrites />
      <Group
        footer={i18n.t(
          'For when this device shows something that the others do not.',
        )}
      >
        <Row
          label={i18n.t('Download everything again')}
          tone="tint"
          disabled={!online}
          onPress={() => offerDownload().catch(toastError)}
        />
      </Group>
    </Screen>
  );
}
