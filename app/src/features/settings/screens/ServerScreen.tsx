import type { JSX } from 'react';

import { explain } from '@consign/domain/language/reason';
import {
  type BackupStatus,
  dismissWarning,
  getServerStatus,
  type ServerStatus,
} from '@consign/domain/server-status/routes';

import { useApi, useApiMutation } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { useSession, useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

function useInstant(): (at: string) => string {
  const { timeZone } = useShop();
  return at => i18n.instant(at, timeZone);
}

function DismissRow(props: { warning: 'restore' | 'clock'; label: string }) {
  const { label, warning } = props;
  const dismiss = useApiMutation(dismissWarning);
  return (
    <Row
      label={label}
      tone="tint"
      busy={dismiss.isPending}
      onPress={() =>
        dismiss.mutateAsync({ body: { warning } }).catch(toastError)
      }
    />
  );
}

function LostPeriod({ from, until }: { from: string; until: string }) {
  const instant = useInstant();
  return (
    <>
      <Banner
        message={i18n.t(
          'A backup was restored. What was done from {from} to {until} is no longer on the server.',
          { from: instant(from), until: instant(until) },
        )}
      />
      <Group
        caption={i18n.t('To check')}
        footer={i18n.t(
          'Receipt and payout numbers skip ahead, so that none is given twice. The sales journal records why.',
        )}
      >
        <Row
          label={i18n.t('Users')}
          detail={i18n.t(
            'Anyone removed since is back, and a changed password or PIN is the old one again.',
          )}
          onPress={() => go('Users')}
        />
        <Row
          label={i18n.t('Payouts')}
          detail={i18n.t(
            'A consignor paid since shows as due again. Compare with your bank before paying.',
          )}
          onPress={() => go('Consignors', { due: 'now' })}
        />
        <Row
          label={i18n.t('Credit notes and gift cards')}
          detail={i18n.t(
            'One spent since has its value back, and one issued since is unknown.',
          )}
          onPress={() => go('Accounting')}
        />
        <Row
          label={i18n.t('Pieces sold')}
          detail={i18n.t(
            'A piece sold since is back in stock, and one refunded since counts as sold. Each device lists the sales that it saw, under Sync.',
          )}
          onPress={() => go('Sync')}
        />
        <Row
          label={i18n.t('Settings and bank details')}
          detail={i18n.t(
            'Changes made since are undone, to a consignor’s IBAN too. A card device, printer or mailbox removed since is linked again.',
          )}
          onPress={() => go('Settings')}
        />
        <DismissRow warning="restore" label={i18n.t('I have checked these')} />
      </Group>
    </>
  );
}

function Clock({ now, clockBehind, entriesHeldAt }: ServerStatus) {
  const instant = useInstant();
  const { isOwner } = useSession();
  return (
    <>
      {clockBehind ? (
        <Banner
          tone="danger"
          message={i18n.t(
            'The server’s clock is before the shop’s last entry, of {date}. New entries take that date until the clock passes it. Tell whoever runs the server.',
            { date: instant(clockBehind) },
          )}
        />
      ) : (
        entriesHeldAt && (
          <Banner
            message={i18n.t(
              'The server’s clock was behind for a time. Entries made meanwhile are dated {date}.',
              { date: instant(entriesHeldAt) },
            )}
          />
        )
      )}
      <Group>
        <Row label={i18n.t('Server’s clock')} value={instant(now)} />
        {isOwner && entriesHeldAt && !clockBehind && (
          <DismissRow warning="clock" label={i18n.t('I have seen this')} />
        )}
      </Group>
    </>
  );
}

function Backups({ lastAt, onSameDisk, problem }: BackupStatus) {
  const instant = useInstant();
  return (
    <>
      {problem && (
        <Banner
          tone="danger"
          message={i18n.t(
            'The last backup failed. {problem} Tell whoever runs the server.',
            { problem: explain(i18n, problem) },
          )}
        />
      )}
      <Group
        caption={i18n.t('Daily backup')}
        footer={
          onSameDisk
            ? i18n.t(
                'If this disk breaks, the backups go with it. Ask whoever runs the server to set BACKUP_DIR to another disk.',
              )
            : undefined
        }
      >
        <Row
          label={i18n.t('Last backup')}
          value={lastAt ? instant(lastAt) : i18n.t('No backup yet')}
        />
        <Row
          label={i18n.t('Kept on')}
          value={onSameDisk ? i18n.t('The same disk') : i18n.t('Another disk')}
          valueTone={onSameDisk ? 'warning' : 'success'}
        />
      </Group>
    </>
  );
}

export function ServerScreen(): JSX.Element {
  const { isOwner } = useSession();
  const query = useApi(getServerStatus, {}, { refetchInterval: 20_000 });
  return (
    <Screen>
      <Loaded query={query}>
        {status => (
          <>
            {isOwner && status.lostPeriod && (
              <LostPeriod {...status.lostPeriod} />
            )}
            {status.backup && <Backups {...status.backup} />}
            <Clock {...status} />
            <Group>
              <Row label={i18n.t('Server’s version')} value={status.version} />
            </Group>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
