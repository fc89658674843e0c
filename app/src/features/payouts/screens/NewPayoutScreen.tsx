import { type JSX, useEffect, useEffectEvent, useRef, useState } from 'react';

import { getShop } from '@consign/domain/accounts/routes';
import { getConsignor } from '@consign/domain/consignors/routes';
import { getDrawer } from '@consign/domain/drawer/routes';
import { formatMoney } from '@consign/domain/money/format';
import {
  createPayout,
  getPayout,
  listDueEntries,
} from '@consign/domain/payouts/routes';
import { entriesTaken, totalOf } from '@consign/domain/payouts/rules';
import type { Payout, PayoutMethod } from '@consign/domain/payouts/schemas';
import { sepaProblem } from '@consign/domain/payouts/sepa';
import { counted } from '@consign/domain/text/words';

import { isUnreachable } from '@app/api/errors';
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
import { goInstead } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';
import { useAppDispatch } from '@app/store/hooks';

import { MethodChoice } from '../components/MethodChoice';
import { saveSepaFile } from '../sepa-download';

const verbs: Record<PayoutMethod, string> = {
  cash: 'in cash',
  transfer: 'by transfer',
  sepa_file: 'by SEPA file',
};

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
  const create = useApiMutation(createPayout);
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

  // A payout whose reply was lost may have been made: it is looked for by its id.
  const found = useApi(
    getPayout,
    { params: { id } },
    { enabled: isUnreachable(create.error), refetchInterval: 3000 },
  );
  const made = create.data ?? found.data;
  const leave = useEffectEvent((payout: Payout) => {
    setApiData(getPayout, { params: { id } }, payout);
    goInstead('Payout', { id });
    if (payout.method === 'cash') dispatch(openCashDrawer());
    if (payout.method === 'sepa_file') saveSepaFile(id).catch(toastError);
  });
  const left = useRef(false);
  useEffect(() => {
    if (!made || left.current) return;
    left.current = true;
    leave(made);
  }, [made]);

  function pay() {
    if (!method) return;
    const entryIds = entries.map(entry => entry.id);
    create.mutate({
      body: { id, consignorId, method, entryIds, expectedAmount: amount },
    });
  }

  function toggle(entryId: string) {
    const next = new Set(leftOut);
    if (!next.delete(entryId)) next.add(entryId);
    setLeftOut(next);
  }

  return (
    <ModalScreen
      title={consignor && `Pay ${consignor.name}`}
      scroll={false}
      error={create.error}
      bottom={
        <>
          {cash && inDrawer !== undefined && amount > inDrawer && (
            <Banner
              flush
              message={`The drawer should hold only ${formatMoney(inDrawer)}. If the rest comes from elsewhere, record it as “Cash in” on Close register.`}
            />
          )}
          {consignor && (
            <Text variant="footnote" color="secondary" centered>
              {consignor.email
                ? `The receipt goes to ${consignor.email}`
                : 'No e-mail address: print the receipt afterwards.'}
            </Text>
          )}
          <Button
            label={
              method
                ? `Pay ${formatMoney(Math.max(amount, 0))} ${verbs[method]}`
                : 'Choose a method'
            }
            disabled={!method || amount <= 0 || (cash && drawer.isPending)}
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
            sepaProblem={
              shop && consignor ? sepaProblem(shop, consignor) : null
            }
          />
        }
        caption={`${counted(entries.length, 'entry', 'entries')} to pay`}
        footer={
          entries.some(entry => entry.amount < 0)
            ? 'Refunds are always deducted.'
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
        empty={{ message: 'Nothing is due to this consignor today.' }}
      />
    </ModalScreen>
  );
}
