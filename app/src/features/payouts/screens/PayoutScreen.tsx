import type { JSX } from 'react';

import { useMutation } from '@tanstack/react-query';

import { getConsignor } from '@consign/domain/consignors/routes';
import { describeMail } from '@consign/domain/mail/schemas';
import {
  getPayout,
  getPayoutReceipt,
  reopenPayout,
  sendPayoutReceipt,
} from '@consign/domain/payouts/routes';
import { payoutReference } from '@consign/domain/payouts/rules';
import { type Payout, payoutMethodName } from '@consign/domain/payouts/schemas';

import { call } from '@app/api/client';
import { useApi, useApiMutation } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { printPdf } from '@app/device/print';
import { useMailState } from '@app/features/receipts/hooks/useMailState';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { saveSepaFile } from '../sepa-download';

const onError = toastError;

function Details({ payout }: { payout: Payout }): JSX.Element {
  const { id, consignorId, method, reopenedAt, runId } = payout;
  const params = { id };
  const { timeZone } = useShop();
  const consignor = useApi(getConsignor, { params: { id: consignorId } }).data;
  const mail = useMailState(payout.receipt);
  const send = useApiMutation(sendPayoutReceipt);
  const reopen = useApiMutation(reopenPayout);
  const download = useMutation({ mutationFn: saveSepaFile, onError });
  const print = useMutation({
    mutationFn: () => call(getPayoutReceipt, { params }).then(printPdf),
    onError,
  });

  async function askToReopen() {
    const sure = await confirm({
      title: i18n.t('Reopen this payout?'),
      message: i18n.t(
        '{amount} will be to pay again. Do this only if the money has not reached the consignor, and will not.',
        { amount: i18n.money(payout.amount) },
      ),
      confirmLabel: i18n.t('Reopen'),
      destructive: true,
    });
    if (sure) reopen.mutate({ params }, { onError });
  }

  return (
    <>
      {reopenedAt && (
        <Banner
          message={i18n.t(
            'Reopened on {when}. Its entries went back to be paid.',
            { when: i18n.instant(reopenedAt, timeZone) },
          )}
        />
      )}
      <Group>
        <Row
          bold
          label={
            reopenedAt
              ? i18n.t('Amount')
              : i18n.t({ id: 'Paid (to a consignor)', message: 'Paid' })
          }
          value={i18n.money(payout.amount)}
        />
        <Row
          label={i18n.t({ id: 'To (a consignor)', message: 'To' })}
          value={consignor?.name}
          onPress={() => go('Consignor', { id: consignorId })}
        />
        {runId && (
          <Row
            label={i18n.t('Paid along with others')}
            onPress={() => go('PayoutRun', { id: runId })}
          />
        )}
        <Row label={i18n.t('Method')} value={payoutMethodName(i18n, method)} />
        <Row
          label={i18n.t('Date')}
          value={i18n.instant(payout.createdAt, timeZone)}
        />
      </Group>
      {method === 'sepa_file' && !reopenedAt && (
        <Group
          footer={i18n.t(
            'No money moves until you upload this file to your bank. Upload it once.',
          )}
        >
          <Row
            label={i18n.t('Download the SEPA file')}
            icon="download"
            tone="tint"
            busy={download.isPending}
            onPress={() => download.mutate(id)}
          />
        </Group>
      )}
      <Group
        caption={i18n.t({
          id: 'Receipt (of a payout)',
          message: 'Receipt',
        })}
        footer={
          mail
            ? describeMail(i18n, mail)
            : i18n.t('Not e-mailed: the consignor had no e-mail address.')
        }
      >
        <Row
          label={i18n.t({
            id: 'Print the receipt (of a payout)',
            message: 'Print the receipt',
          })}
          icon="print"
          tone="tint"
          busy={print.isPending}
          onPress={() => print.mutate()}
        />
        {!reopenedAt && (
          <Row
            label={mail ? i18n.t('E-mail it again') : i18n.t('E-mail it')}
            icon="email"
            tone="tint"
            busy={send.isPending}
            onPress={() => send.mutate({ params }, { onError })}
          />
        )}
      </Group>
      {method !== 'cash' && !reopenedAt && (
        <Group
          footer={i18n.t(
            'If the bank rejected the transfer, reopen the payout and pay again.',
          )}
        >
          <Row
            label={i18n.t('Reopen this payout')}
            tone="danger"
            busy={reopen.isPending}
            onPress={askToReopen}
          />
        </Group>
      )}
    </>
  );
}

export function PayoutScreen({ route }: ScreenProps<'Payout'>): JSX.Element {
  const query = useApi(getPayout, { params: { id: route.params.id } });
  return (
    <Screen
      title={
        query.data &&
        i18n.t('Payout {reference}', {
          reference: payoutReference(query.data.number),
        })
      }
    >
      <Loaded query={query}>{payout => <Details payout={payout} />}</Loaded>
    </Screen>
  );
}
