import { type JSX, useState } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import type { z } from 'zod';

import { cents } from '@consign/domain/api/fields';
import { createHold } from '@consign/domain/holds/routes';
import { type Hold, holdRequest } from '@consign/domain/holds/schemas';
import { sum } from '@consign/domain/money/arithmetic';
import { offerPrice } from '@consign/domain/sales/pricing';
import { itemIdsOf, priceOf } from '@consign/domain/till/cart';
import { cartRequestOf } from '@consign/domain/till/cart-request';
import { addDays } from '@consign/domain/time/shop-time';

import { useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import {
  AmountField,
  DateField,
  TextField,
} from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { flushWritesFor } from '@app/db/writes';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { depositCart } from '../holds';
import { useTillPrices } from '../prices';
import { tillActions } from '../slice';

const USUAL_DAYS = 7;

const holdForm = (total: number, today: string) =>
  holdRequest.pick({ name: true, phone: true }).extend({
    until: holdRequest.shape.until.refine(
      day => day >= today,
      /* i18n */ 'Cannot be in the past',
    ),
    deposit: cents.max(total).nullable(),
  });

/** Puts the cart's pieces aside on every till, and takes a first deposit if there is one. */
export function HoldPopup(props: {
  name?: string;
  onClose: () => void;
}): JSX.Element {
  const { onClose } = props;
  const dispatch = useAppDispatch();
  const cart = useAppSelector(state => state.till.cart);
  const { today } = useTillPrices();
  const [id] = useState(newId);
  const total = sum(cart.pieces.map(offerPrice));
  const form = useForm({
    resolver: zodResolver(holdForm(total, today)),
    defaultValues: {
      name: props.name || (cart.customer?.name ?? ''),
      phone: '',
      until: addDays(today, USUAL_DAYS),
      deposit: null,
    },
  });

  function finish(hold: Hold) {
    const deposit = form.getValues('deposit');
    dispatch(
      tillActions.holdMade({
        hold,
        next: deposit ? depositCart(hold, deposit) : null,
      }),
    );
  }
  const { mutateAsync } = useApiMutation(createHold, {
    name: ({ body }) => i18n.t('Hold for {name}', { name: body.name }),
    onSavedLate(hold) {
      finish(hold);
      onClose();
    },
  });

  async function save({
    name,
    phone,
    until,
  }: z.output<ReturnType<typeof holdForm>>) {
    const itemIds = itemIdsOf(cart);
    const newItems = [
      ...(cartRequestOf(cart).newItems ?? []),
      ...(await flushWritesFor(itemIds)),
    ];
    const email = cart.customer?.email;
    finish(
      await mutateAsync({
        body: { id, itemIds, name, phone, email, until, newItems },
      }),
    );
  }

  return (
    <FormPopup
      form={form}
      title={i18n.t('New hold')}
      saveLabel={i18n.t({ id: 'Hold (verb)', message: 'Hold' })}
      onSubmit={save}
      onClose={onClose}
    >
      <Group
        caption={i18n.t(
          '{count, plural, one {# piece} other {# pieces}}, {amount}',
          {
            count: cart.pieces.length,
            amount: i18n.money(total),
          },
        )}
        footer={
          priceOf(cart).total < total
            ? i18n.t(
                'A hold keeps no discount. Give it again when the hold is collected.',
              )
            : i18n.t(
                'No till can sell these pieces until the hold is collected or released.',
              )
        }
      >
        <TextField
          control={form.control}
          name="name"
          label={i18n.t('Name')}
          kind="name"
          autoFocus
        />
        <TextField
          control={form.control}
          name="phone"
          label={i18n.t('Phone')}
          kind="phone"
        />
        <DateField
          control={form.control}
          name="until"
          label={i18n.t('Last day')}
        />
        <AmountField
          control={form.control}
          name="deposit"
          label={i18n.t('Deposit now')}
        />
      </Group>
    </FormPopup>
  );
}
