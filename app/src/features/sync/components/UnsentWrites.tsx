import type { JSX } from 'react';

import { formatInstant } from '@consign/domain/time/format';

import { choose, confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { listUnsent, type UnsentWrite } from '@app/db/outbox';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { discardRefused, retryRefused } from '@app/db/writes';
import { useShop } from '@app/features/session/hooks/useSession';
import { go } from '@app/navigation/navigate';
import { useAppSelector } from '@app/store/hooks';

const SHOWN = 50;

function useUnsent(state: 'waiting' | 'refused') {
  const count = useAppSelector(({ sync }) => sync[state]);
  const { data: writes = [] } = useLocalQuery(['unsent', state], db =>
    listUnsent(db, state, SHOWN),
  );
  return {
    writes,
    rest: count > SHOWN && <Row label={`And ${count - SHOWN} more`} />,
  };
}

async function decide({ id, label, code, reason }: UnsentWrite) {
  const action = await choose({
    title: label,
    message: reason ?? undefined,
    choices: [
      ...(code === 'plan_limit'
        ? [{ value: 'plans', label: 'See plans' }]
        : []),
      { value: 'retry', label: 'Try again' },
      { value: 'discard', label: 'Discard', kind: 'danger' },
    ],
  });
  if (action === 'plans') go('Plan');
  if (action === 'retry') await retryRefused(id);
  if (action !== 'discard') return;
  const sure = await confirm({
    title: 'Discard this change?',
    message: 'It is only on this device. A piece that it added goes too.',
    confirmLabel: 'Discard',
    destructive: true,
  });
  if (sure) await discardRefused(id);
}

export function RefusedWrites(): JSX.Element | null {
  const { writes, rest } = useUnsent('refused');
  if (writes.length === 0) return null;
  return (
    <Group
      caption="Refused by the server"
      footer="These stay on this device until you decide. They hold nothing else up."
    >
      {writes.map(write => (
        <Row
          key={write.id}
          label={write.label}
          detail={write.reason ?? undefined}
          onPress={() => decide(write).catch(toastError)}
        />
      ))}
      {rest}
      {writes.length > 1 && (
        <Row
          label="Try them all again"
          tone="tint"
          onPress={() => retryRefused().catch(toastError)}
        />
      )}
    </Group>
  );
}

export function WaitingWrites(): JSX.Element | null {
  const { timeZone } = useShop();
  const { writes, rest } = useUnsent('waiting');
  if (writes.length === 0) return null;
  return (
    <Group caption="Waiting to be sent">
      {writes.map(write => (
        <Row
          key={write.id}
          label={write.label}
          detail={formatInstant(write.queuedAt, timeZone)}
        />
      ))}
      {rest}
    </Group>
  );
}
