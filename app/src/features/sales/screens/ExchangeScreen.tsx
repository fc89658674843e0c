import { type JSX, useEffect, useEffectEvent, useState } from 'react';

import { getSale, refundSale } from '@consign/domain/sales/routes';
import { findTransfer } from '@consign/domain/sales/transfers';

import { errorMessage } from '@app/api/errors';
import { useApi, useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { Button } from '@app/components/Button/Button';
import { Loaded } from '@app/components/Loaded/Loaded';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { exchangeStarted } from '@app/features/payment/slice';
import { i18n } from '@app/language/i18n';
import { goInstead } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';
import { useAppDispatch } from '@app/store/hooks';

import { LineChooser } from '../components/LineChooser';
import { useLineChoice } from '../hooks/useLineChoice';

/** An exchange is a refund to a credit note, which the till then spends. */
export function ExchangeScreen({
  route,
}: ScreenProps<'Exchange'>): JSX.Element {
  const { params } = route;
  const dispatch = useAppDispatch();
  const query = useApi(getSale, { params });
  const { mutate, isPending, error } = useApiMutation(refundSale);
  const choice = useLineChoice(query.data);
  const [id] = useState(newId);

  // Read from the sale, so that the exchange goes on even if its reply was lost.
  const made = query.data && findTransfer(query.data, id);
  const carryOn = useEffectEvent(() => {
    if (!made) return;
    const { code, amount } = made;
    if (code) dispatch(exchangeStarted({ code, balance: amount }));
    goInstead('Till');
  });
  const madeId = made?.id;
  useEffect(() => carryOn(), [madeId]);

  const { itemIds, value } = choice;
  const bottom = (
    <Button
      label={
        itemIds.length > 0
          ? i18n.t('Take back for {amount} of credit', {
              amount: i18n.money(value),
            })
          : i18n.t('Choose a piece')
      }
      disabled={itemIds.length === 0}
      busy={isPending}
      onPress={() =>
        mutate({
          params,
          body: { id, itemIds, method: 'credit_note', reason: 'exchange' },
        })
      }
    />
  );

  return (
    <ModalScreen
      error={error ? errorMessage(error) : undefined}
      bottom={choice.lines.length > 0 && bottom}
    >
      <Loaded query={query}>
        {sale => (
          <LineChooser
            sale={sale}
            choice={choice}
            footer={i18n.t(
              'The till opens next, with their price as credit. What is not spent stays on a credit note.',
            )}
          />
        )}
      </Loaded>
    </ModalScreen>
  );
}
