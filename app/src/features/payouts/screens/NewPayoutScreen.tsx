import { type JSX, useState } from 'react';

import { getShop } from '@consign/domain/accounts/routes';
import { getConsignor } from '@consign/domain/consignors/routes';
import { getDrawer } from '@consign/domain/drawer/routes';
import {
  createPayout,
  getPayout,
  listDueEntries,
} from '@consign/domain/payouts/routes';
import {
  entriesTaken,
  methodProblem,
  totalOf,
} from '@consign/domain/payouts/rules';
import type { Payout, PayoutMethod } from '@consign/domain/payouts/schemas';

import { setApiData, useApi, useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { LongList } from '@app/components/LongList/LongList';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Row } from '@app/components/Row/Row';
import { Text } from '@app/components/Text/Text';
import { toastError } from '@app/components/Toast/toast';
import { entryRowProps } from '@app/features/consignors/components/EntryRow';
import { openCashDrawer } from '@app/features/receipts/cash-drawer';
import { i18n } from '@app/language/i18n';
import { goInstead } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';
import { useAppDispatch } from '@app/store/hooks';

import { MethodChoice } from '../components/MethodChoice';
import { saveSepaFile } from '../sepa-download';

function payLabel(method: PayoutMethod, cents: number): string {
  const amount = i18n.money(Math.max(cents, 0));
  return {
    cash: i18n.t('Pay {amount} in cash', { amount }),
    transfer: i18n.t('Pay {amount} by transfer', { amount }),
    sepa_file: i18n.t('Pay {amount} by SEPA file', { amount }),
  }[method];
}

export function NewPayoutScreen({
  route,
}: ScreenProps<'NewPayout'>): JSX.Element {
  const { consignorId } = route.params;
  const params = { id: consignorId };
  const [id] = useState(newId);
  // None is chosen at first: a cash payout cannot be undone.
  const [method, setMethod] = useState<PayoutMethod | null>(null);
  const [leftOut, setLeftOut] = useState<ReadonlySet<string>>(new Set());
  const dispatch = useAppDispatch();
  const create = useApiMutation(createPayout, {
    name: ({ body }) =>
      i18n.t('Payout of {amount}', {
        amount: i18n.money(body.expectedAmount ?? 0),
      }),
    onSavedLate: payout => leave(payout),
  });
  const due = useApi(listDueEntries, { params });
  const consignor = useApi(getConsignor, { params }).data;
  const shop = useApi(getShop).data;
  const drawer = useApi(getDrawer);
  const inDrawer = drawer.data?.expectedCash;
  const entries = entriesTaken(
    due.data?.entries ?? [],
    entryId => !leftOut.has(entryId),
  );
  const amount = totalOf(entries);
  const cash = method === 'cash';

  const problemWith = (option: PayoutMethod) =>
    shop && consignor ? methodProblem(option, amount, shop, consignor) : null;

  function leave(payout: Payout) {
    setApiData(getPayout, { params: { id } }, payout);
    goInstead('Payout', { id });
    if (payout.method === 'cash') dispatch(openCashDrawer());
    if (payout.method === 'sepa_file') saveSepaFile(id).catch(toastError);
  }

  function pay() {
    if (!method) return;
    const entryIds = entries.map(entry => entry.id);
    create.mutate(
      {
        body: { id, consignorId, method, entryIds, expectedAmount: amount },
      },
      { onSuccess: leave },
    );
  }

  function toggle(entryId: string) {
    const next = new Set(leftOut);
    if (!next.delete(entryId)) next.add(entryId);
    setLeftOut(next);
  }

  return (
    <ModalScreen
      title={consignor && i18n.t('Pay {name}', { name: consignor.name })}
      scroll={false}
      error={create.error}
      bottom={
        <>
          {cash && inDrawer !== undefined && amount > inDrawer && (
            <Banner
              flush
              message={i18n.t(
                'The drawer should hold only {amount}. If the rest comes from elsewhere, record it as “Cash in” on Close register.',
                { amount: i18n.money(inDrawer) },
              )}
            />
          )}
          {consignor && (
            <Text variant="footnote" color="secondary" centered>
              {consignor.email
                ? i18n.t('The receipt goes to {email}', {
                    email: consignor.email,
                  })
                : i18n.t('No e-mail address: print the receipt afterwards.')}
            </Text>
          )}
          <Button
            label={
              method ? payLabel(method, amount) : i18n.t('Choose a method')
            }
            disabled={
              !method ||
              amount <= 0 ||
              problemWith(method) !== null ||
              (cash && drawer.isPending)
            }
            busy={create.isPending}
            onPress={pay}
          />
        </>
      }
    >
      <LongList
        data={due.data?.entries}
        query={due}
        header={
          <MethodChoice
            method={method}
            onChange={setMethod}
            iban={consignor?.iban}
            problemWith={problemWith}
          />
        }
        caption={i18n.t(
          '{count, plural, one {# entry to pay} other {# entries to pay}}',
          { count: entries.length },
        )}
        footer={
          entries.some(entry => entry.amount < 0)
            ? i18n.t(
                'Refunds, and whatever else the consignor owes, are always deducted.',
              )
            : undefined
        }
        keyOf={entry => entry.id}
        renderRow={entry => (
          <Row
            {...entryRowProps(entry)}
            role="checkbox"
            checked={entry.amount < 0 || !leftOut.has(entry.id)}
            disabled={entry.amount < 0}
            onPress={() => toggle(entry.id)}
          />
        )}
        empty={{ message: i18n.t('Nothing is due to this consignor today.') }}
      />
    </ModalScreen>
  );
}
