import { type JSX, memo } from 'react';

import { explain } from '@consign/domain/language/reason';
import { listUnsettled } from '@consign/domain/sales/routes';
import { unsettledLabel } from '@consign/domain/sales/unsettled';

import { useApi } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { UnansweredPayments } from '@app/features/payment/components/UnansweredPayments';
import { usePrintHoldSlip } from '@app/features/receipts/hooks/usePrintHoldSlip';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { takeScan } from '../scanning';
import { tillActions } from '../slice';
import type { Notice, NoticeAction } from '../state';

const POLL_MS = 20_000;
/** Earlier ones show as these are dismissed. */
const MISSED_SHOWN = 2;

function NoticeBanner(props: { notice: Notice; dismiss: () => unknown }) {
  const { notice, dismiss } = props;
  const dispatch = useAppDispatch();
  const printSlip = usePrintHoldSlip();

  function offer(action: NoticeAction | undefined): [string, () => unknown] {
    switch (action?.name) {
      case 'undo':
        return [
          i18n.t({ id: 'Undo (cart)', message: 'Undo' }),
          () => dispatch(tillActions.undone(action.cart)),
        ];
      case 'add-again':
        return [
          i18n.t('Add it again'),
          () => dispatch(takeScan(action.readings)),
        ];
      case 'same-customer':
        return [
          i18n.t('Same customer'),
          () => dispatch(tillActions.cartResumed(action.parkedId)),
        ];
      case 'print-slip':
        return [i18n.t('Print the slip'), () => printSlip(action.hold)];
      case 'open-sale': {
        const { saleId, finished } = action;
        return [
          i18n.t('Open sale'),
          () =>
            finished ? go('Sale', { id: saleId }) : go('Payment', { saleId }),
        ];
      }
      case undefined:
        return [i18n.t('OK'), () => {}];
    }
  }

  const [label, act] = offer(notice.action);
  return (
    <Banner
      flush
      tone={notice.warns ? 'warning' : 'tint'}
      message={explain(i18n, notice.reason)}
      onDismiss={notice.warns && notice.action ? dismiss : undefined}
      action={{
        label,
        onPress() {
          dismiss();
          act();
        },
      }}
    />
  );
}

/** Money that cannot wait, since the customer may still be in the shop. */
function UrgentMoney({ hidden }: { hidden: boolean }): JSX.Element | null {
  const { data } = useApi(listUnsettled, {}, { refetchInterval: POLL_MS });
  const urgent = data?.unsettled.find(
    ({ reason }) => reason === 'to_return' || reason === 'live_payment',
  );
  if (!urgent || hidden) return null;
  return (
    <Banner
      flush
      icon="refund"
      message={i18n.t('{what}: {amount}', {
        what: unsettledLabel(i18n, urgent.reason),
        amount: i18n.money(urgent.amount),
      })}
      action={{
        label: i18n.t('Open'),
        onPress: () => go('Payment', { saleId: urgent.saleId }),
      }}
    />
  );
}

/** The lines above Pay: what went wrong, and what has just happened. */
export const TillNotice = memo(function Notices(): JSX.Element {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.till.notice);
  const missed = useAppSelector(state => state.till.missed);
  return (
    <>
      <UnansweredPayments />
      <UrgentMoney hidden={notice !== null || missed.length > 0} />
      {missed.slice(-MISSED_SHOWN).map(scan => (
        <NoticeBanner
          key={scan.readings[0]}
          notice={{ ...scan, warns: true }}
          dismiss={() => dispatch(tillActions.missedScanCleared(scan.readings))}
        />
      ))}
      {notice && (
        <NoticeBanner
          notice={notice}
          dismiss={() => dispatch(tillActions.noticeSet(null))}
        />
      )}
    </>
  );
});
