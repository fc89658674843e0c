import { type JSX, useState } from 'react';

import { formatInstant } from '@consign/domain/time/format';

import { useOnline } from '@app/api/online';
import { Banner } from '@app/components/Banner/Banner';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { downloadAgain, syncNow } from '@app/db/writes';
import { useShop } from '@app/features/session/hooks/useSession';
import { useAppSelector } from '@app/store/hooks';

import { RefusedWrites, WaitingWrites } from '../components/UnsentWrites';
import { useSyncStatus } from '../hooks/useSyncStatus';

const tones = {
  synced: 'success',
  syncing: undefined,
  offline: 'warning',
  attention: 'danger',
} as const;

async function offerDownload() {
  const sure = await confirm({
    title: 'Download everything again?',
    message:
      'This device’s copy is replaced by the server’s. Changes that are not sent yet are kept.',
    confirmLabel: 'Download',
  });
  if (sure) await downloadAgain();
}

export function SyncScreen(): JSX.Element {
  const { timeZone } = useShop();
  const online = useOnline();
  const { kind, word } = useSyncStatus();
  const { syncedAt, problem } = useAppSelector(state => state.sync);
  const [asked, setAsked] = useState(false);

  async function sync() {
    setAsked(true);
    await syncNow();
    setAsked(false);
  }

  return (
    <Screen>
      {online && problem && (
        <Banner tone="danger" message={`The last sync failed. ${problem}`} />
      )}
      <Group footer="Stock, labels, search and the police register work offline. Changes are sent by themselves when the connection returns.">
        <Row label="Status" value={word} valueTone={tones[kind]} />
        <Row
          label="Last synced"
          value={syncedAt ? formatInstant(syncedAt, timeZone) : 'Not yet'}
        />
        <Row label="Sync now" tone="tint" busy={asked} onPress={sync} />
      </Group>
      <RefusedWrites />
      <WaitingWrites />
      <Group footer="For after the server has been restored from a backup.">
        <Row
          label="Download everything again"
          tone="tint"
          disabled={!online}
          onPress={() => offerDownload().catch(toastError)}
        />
      </Group>
    </Screen>
  );
}
