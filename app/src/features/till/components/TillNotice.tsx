import type { JSX } from 'react';

import { formatMoney } from '@consign/domain/money/format';
import { listUnsettled } from '@consign/domain/sales/routes';
import { unsettledLabel } from '@consign/domain/sales/unsettled';

import { useApi } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { tillActions } from '../slice';

const POLL_MS = 20_000;

/** One line above Pay: what just happened, or else money that cannot wait. */
export function TillNotice(): JSX.Element | null {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.till.notice);
  const { data } = useApi(listUnsettled, {}, { refetchInterval: POLL_MS });

  if (notice) {
    const { text, tone, undo, sale } = notice;
    let action = {
      label: 'OK',
      onPress: (): unknown => dispatch(tillActions.noticeSet(null)),
    };
    if (undo)
      action = { label: 'Undo', onPress: () => dispatch(tillActions.undone()) };
    if (sale) {
      action = {
        label: 'Open sale',
        onPress() {
          dispatch(tillActions.noticeSet(null));
          if (sale.finished) go('Sale', { id: sale.id });
          else go('Payment', { saleId: sale.id });
        },
      };
    }
    return (
      <Banner
        flush
        tone={tone === 'info' ? 'tint' : tone}
        message={text}
        action={action}
      />
    );
  }

  // The customer may still be in the shop.
  const urgent = data?.unsettled.find(
    ({ reason }) => reason === 'to_return' || reason === 'live_payment',
  );
  if (!urgent) return null;
  return (
    <Banner
      flush
      icon="refund"
      message={`${unsettledLabel(i18n, urgent.reason)}: ${formatMoney(urgent.amount)}`}
      action={{
        label: 'Open',
        onPress: () => go('Payment', { saleId: urgent.saleId }),
      }}
    />
  );
}
