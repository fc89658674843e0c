import type { JSX } from 'react';

import { explain } from '@consign/domain/language/reason';

import { type Choice, choose, confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { listUnsent, type UnsentKind, type UnsentWrite } from '@app/db/outbox';
import { useLocalQuery } from '@app/db/useLocalQuery';
import {
  discardOffered,
  discardRefused,
  insistOnCorrection,
  retryRefused,
  sendOffered,
} from '@app/db/writes';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { useAppSelector } from '@app/store/hooks';

const SHOWN = 50;

function useUnsent(kind: UnsentKind) {
  const count = useAppSelector(({ sync }) =>
    kind === 'refused' ? sync.refused - sync.offered : sync[kind],
  );
  const { data: writes = [] } = useLocalQuery(['unsent', kind], db =>
    listUnsent(db, kind, SHOWN),
  );
  return {
    writes,
    rest: count > SHOWN && (
      <Row label={i18n.t('And {count} more', { count: count - SHOWN })} />
    ),
  };
}

async function discard({ id }: UnsentWrite) {
  const sure = await confirm({
    title: i18n.t('Discard this change?'),
    message: i18n.t(
      'It is only on this device. A piece that it added goes too.',
    ),
    confirmLabel: i18n.t('Discard'),
    destructive: true,
  });
  if (sure) await discardRefused(id);
}

async function decide(write: UnsentWrite) {
  const { id, label, code, reason } = write;
  const choices: Choice<() => unknown>[] = [
    code === 'line_corrected'
      ? { value: () => insistOnCorrection(id), label: i18n.t('Use mine') }
      : { value: () => retryRefused(id), label: i18n.t('Try again') },
    { value: () => discard(write), label: i18n.t('Discard'), kind: 'danger' },
  ];
  if (code === 'plan_limit')
    choices.unshift({ value: () => go('Plan'), label: i18n.t('See plans') });
  const act = await choose({
    title: explain(i18n, label),
    message: reason ? explain(i18n, reason) : undefined,
    choices,
  });
  await act?.();
}

export function RefusedWrites(): JSX.Element | null {
  const { writes, rest } = useUnsent('refused');
  if (writes.length === 0) return null;
  return (
    <Group
      caption={i18n.t('Refused by the server')}
      footer={i18n.t(
        'These stay on this device until you decide. They hold nothing else up.',
      )}
    >
      {writes.map(write => (
        <Row
          key={write.id}
          label={explain(i18n, write.label)}
          detail={write.reason ? explain(i18n, write.reason) : undefined}
          onPress={() => decide(write).catch(toastError)}
        />
      ))}
      {rest}
      {writes.length > 1 && (
        <Row
          label={i18n.t('Try them all again')}
          tone="tint"
          onPress={() => retryRefused().catch(toastError)}
        />
      )}
    </Group>
  );
}

async function discardAllOffered() {
  const sure = await confirm({
    title: i18n.t('Discard all of these?'),
    message: i18n.t(
      'This device may hold the only copy, police register lines included.',
    ),
    confirmLabel: i18n.t('Discard'),
    destructive: true,
  });
  if (sure) await discardOffered();
}

export function OfferedWrites(): JSX.Element | null {
  const { writes, rest } = useUnsent('offered');
  if (writes.length === 0) return null;
  return (
    <Group
      caption={i18n.t('Lost by the server')}
      footer={i18n.t(
        'The server was restored from a backup, and this device still holds these. Pieces keep their labels, and register lines get new numbers. Tap one to leave it out.',
      )}
    >
      <Row
        label={i18n.t('Send them back')}
        tone="tint"
        onPress={() => sendOffered().catch(toastError)}
      />
      {writes.map(write => (
        <Row
          key={write.id}
          label={explain(i18n, write.label)}
          onPress={() => discard(write).catch(toastError)}
        />
      ))}
      {rest}
      <Row
        label={i18n.t('Discard them all')}
        tone="danger"
        onPress={() => discardAllOffered().catch(toastError)}
      />
    </Group>
  );
}

export function WaitingWrites(): JSX.Element | null {
  const { timeZone } = useShop();
  const { writes, rest } = useUnsent('waiting');
  if (writes.length === 0) return null;
  return (
    <Group caption={i18n.t('Waiting to be sent')}>
      {writes.map(write => (
        <Row
          key={write.id}
          label={explain(i18n, write.label)}
          detail={i18n.instant(write.queuedAt, timeZone)}
        />
      ))}
      {rest}
    </Group>
  );
}
