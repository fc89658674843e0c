import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { approvalRequest } from '@consign/domain/sales/requests';
import { approveDiscount } from '@consign/domain/sales/routes';
import { itemIdsOf, priceOf } from '@consign/domain/till/cart';

import { call } from '@app/api/client';
import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { tillActions } from '../slice';

interface Props {
  onApproved: () => void;
  onClose: () => void;
}

const signIn = approvalRequest.pick({ email: true, password: true });

/** The owner allows a discount above the staff ceiling, on the cashier's till. */
export function ApprovalPopup({ onApproved, onClose }: Props): JSX.Element {
  const dispatch = useAppDispatch();
  const cart = useAppSelector(state => state.till.cart);
  const { discount, listTotal } = priceOf(cart);
  const form = useForm({
    resolver: zodResolver(signIn),
    defaultValues: { email: '', password: '' },
  });

  async function save(owner: { email: string; password: string }) {
    const body = { ...owner, itemIds: itemIdsOf(cart), discount };
    const { approvalId } = await call(approveDiscount, { body });
    dispatch(tillActions.discountApproved(approvalId));
    onApproved();
  }

  return (
    <FormPopup
      form={form}
      title={i18n.t('Owner’s approval')}
      saveLabel={i18n.t('Approve')}
      dirty={false}
      onSubmit={save}
      onClose={onClose}
    >
      <Group
        caption={i18n.t('{discount} off {total}', {
          discount: i18n.money(discount),
          total: i18n.money(listTotal),
        })}
        footer={i18n.t(
          'This is more than staff can give. The owner approves this cart only, and is not signed in.',
        )}
      >
        <TextField
          control={form.control}
          name="email"
          label={i18n.t('Owner’s e-mail')}
          kind="email"
          autoComplete="off"
          autoFocus
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          control={form.control}
          name="password"
          label={i18n.t('Owner’s password')}
          kind="password"
          autoComplete="off"
        />
      </Group>
    </FormPopup>
  );
}
