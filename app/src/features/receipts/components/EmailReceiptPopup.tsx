import { type JSX, useRef } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { email } from '@consign/domain/api/fields';
import type { MailState } from '@consign/domain/mail/schemas';
import { issueReceipt } from '@consign/domain/receipts/routes';
import type { Sale } from '@consign/domain/sales/schemas';

import { call } from '@app/api/client';
import { newId } from '@app/api/ids';
import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { i18n } from '@app/language/i18n';

const addressForm = z.object({ email });

interface Props {
  sale: Sale;
  refundId?: string;
  onQueued: (mail: MailState | null) => void;
  onClose: () => void;
}

export function EmailReceiptPopup({
  sale,
  refundId,
  onQueued,
  onClose,
}: Props): JSX.Element {
  const form = useForm({
    resolver: zodResolver(addressForm),
    defaultValues: { email: sale.customer?.email ?? '' },
  });
  // Sending again after a lost reply must not send twice to one address.
  const tried = useRef({ email: '', id: '' });

  async function send(values: { email: string }) {
    if (tried.current.email !== values.email)
      tried.current = { ...values, id: newId() };
    const { mail } = await call(issueReceipt, {
      params: { id: sale.id },
      body: { ...tried.current, refundId },
    });
    onQueued(mail);
  }

  return (
    <FormPopup
      form={form}
      title={i18n.t('E-mail the receipt')}
      saveLabel={i18n.t('Send')}
      onSubmit={send}
      onClose={onClose}
    >
      <Group>
        <TextField
          control={form.control}
          name="email"
          label={i18n.t('Customer’s e-mail')}
          kind="email"
          autoComplete="off"
          autoFocus
          enterKeyHint="send"
        />
      </Group>
    </FormPopup>
  );
}
