import { type JSX, useState } from 'react';

import { getDrawer } from '@consign/domain/drawer/routes';
import { explain } from '@consign/domain/language/reason';
import { sum } from '@consign/domain/money/arithmetic';
import {
  createPayoutRun,
  listDuePayouts,
} from '@consign/domain/payouts/routes';
import {
  MOST_IN_A_RUN,
  payoutMethodName,
  type PayoutRun,
} from '@consign/domain/payouts/schemas';
import { facts } from '@consign/domain/text/facts';

import { useApi, useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { LongList } from '@app/components/LongList/LongList';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { openCashDrawer } from '@app/features/receipts/cash-drawer';
import { i18n } from '@app/language/i18n';
import { goInstead } from '@app/navigation/navigate';
import { useAppDispatch } from '@app/store/hooks';

import { MethodTotals } from '../components/MethodTotals';
import { saveSepaFiles } from '../sepa-download';

export function PayEveryoneScreen(): JSX.Element {
  const [id] = useState(newId);
  const [leftOut, setLeftOut] = useState<ReadonlySet<string>>(new Set());
  const dispatch = useAppDispatch();
  const due = useApi(listDuePayouts);
  const inDrawer = useApi(getDrawer).data?.expectedCash ?? Infinity;
  const chosen = (due.data?.payouts ?? [])
    .filter(({ consignorId, problem }) => !problem && !leftOut.has(consignorId))
    .slice(0, MOST_IN_A_RUN);
  const amount = i18n.money(sum(chosen.map(payout => payout.amount)));
  const cash = sum(
    chosen
      .filter(payout => payout.method === 'cash')
      .map(payout => payout.amount),
  );

  function leave({ payouts }: PayoutRun) {
    goInstead('PayoutRun', { id });
    if (payouts.some(payout => payout.method === 'cash'))
      dispatch(openCashDrawer());
    if (payouts.some(payout => payout.method === 'sepa_file'))
      saveSepaFiles(id).catch(toastError);
  }
  const create = useApiMutation(createPayoutRun, { onSavedLate: leave });

  function pay() {
    const payouts = chosen.map(
      ({ consignorId, method, amount: expectedAmount }) => ({
        consignorId,
        method,
        expectedAmount,
      }),
    );
    create.mutate({ body: { id, payouts } }, { onSuccess: leave });
  }

  function toggle(consignorId: string) {
    const next = new Set(leftOut);
    if (!next.delete(consignorId)) next.add(consignorId);
    setLeftOut(next);
  }

  return (
    <ModalScreen
      scroll={false}
      error={create.error}
      bottom={
        <>
          {cash > Math.max(inDrawer, 0) && (
            <Banner
              flush
              message={i18n.t(
                'The drawer should hold only {amount}. If the rest comes from elsewhere, record it as “Cash in” on Close register.',
                { amount: i18n.money(inDrawer) },
              )}
            />
          )}
          <Button
            label={i18n.t(
              '{count, plural, one {Pay {amount} to # consignor} other {Pay {amount} to # consignors}}',
              { amount, count: chosen.length },
            )}
            disabled={chosen.length === 0}
            busy={create.isPending}
            onPress={pay}
          />
        </>
      }
    >
      <LongList
        data={due.data?.payouts}
        query={due}
        header={<MethodTotals payouts={chosen} />}
        caption={i18n.t('Each by their last method')}
        footer={i18n.t(
          'Each receipt goes by e-mail. To pay someone another way, untick them and open their record.',
        )}
        keyOf={payout => payout.consignorId}
        renderRow={payout => (
          <Row
            label={payout.name}
            detail={
              payout.problem
                ? explain(i18n, payout.problem)
                : facts(
                    i18n.t('No. {number}', payout),
                    payoutMethodName(i18n, payout.method),
                  )
            }
            value={i18n.money(payout.amount)}
            valueTone="text"
            role="checkbox"
            checked={chosen.includes(payout)}
            disabled={payout.problem !== null}
            onPress={() => toggle(payout.consignorId)}
          />
        )}
        empty={{ message: i18n.t('Nobody is waiting to be paid.') }}
      />
    </ModalScreen>
  );
}
