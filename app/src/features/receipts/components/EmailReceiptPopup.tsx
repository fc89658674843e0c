import { type JSX, useState } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { email } from '@consign/domain/api/fields';
import type { MailState } from '@consign/domain/mail/schemas';
import { issueReceipt } from '@consign/domain/receipts/routes';
import type { ReceiptSubject } from '@consign/domain/receipts/schemas';
import type { Sale } from '@consign/domain/sales/schemas';

import { useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { i18n } from '@app/language/i18n';

const addressForm = z.object({ email });

interface Props {
  sale: Sale;
  subject: ReceiptSubject;
  onQueued: (mail: MailState | null) => void;
  onClose: () => void;
}

export function EmailReceiptPopup({
  sale,
  subject,
  onQueued,
  onClose,
}: Props): JSX.Element {
  const form = useForm({
    resolver: zodResolver(addressForm),
    defaultValues: { email: sale.customer?.email ?? '' },
  });
  const [id] = useState(newId);
  const issue = useApiMutation(issueReceipt, {
    onSavedLate({ mail }) {
      onQueued(mail);
      onClose();
    },
  });

  async function send(values: { email: string }) {
    const { mail } = await issue.mutateAsync({
      params: { id: sale.id },
      body: { id, ...subject, ...values },
    });
    onQueued(mail);
  }

  return (
    <FormPopup
      form={form}
      title={
        subject.voucherId
          ? i18n.t('E-mail the gift card')
          : i18n.t('E-mail the receipt')
      }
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
