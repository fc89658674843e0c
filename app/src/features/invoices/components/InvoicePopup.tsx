import { type JSX, useState } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { createInvoice } from '@consign/domain/invoices/routes';
import { invoiceCustomer } from '@consign/domain/invoices/schemas';
import type { Sale } from '@consign/domain/sales/schemas';

import { useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { i18n } from '@app/language/i18n';

interface Props {
  sale: Sale;
  onClose: () => void;
}

export function InvoicePopup({ sale, onClose }: Props): JSX.Element {
  const [id] = useState(newId);
  const create = useApiMutation(createInvoice, { onSavedLate: onClose });
  const form = useForm({
    resolver: zodResolver(invoiceCustomer),
    defaultValues: {
      name: sale.customer?.name ?? '',
      address: '',
      registrationNumber: '',
      vatNumber: '',
      email: sale.customer?.email ?? '',
    },
  });
  const { control } = form;
  return (
    <FormPopup
      form={form}
      title={i18n.t('Invoice')}
      onSubmit={customer =>
        create.mutateAsync({
          params: { id: sale.id },
          body: { ...customer, id },
        })
      }
      onClose={onClose}
    >
      <Group
        footer={i18n.t(
          'A sale has one invoice, which cannot be changed once saved.',
        )}
      >
        <TextField
          control={control}
          name="name"
          label={i18n.t('Name or company')}
          kind="name"
          autoFocus
        />
        <TextField
          control={control}
          name="address"
          label={i18n.t('Address')}
          multiline
        />
      </Group>
      <Group caption={i18n.t('Optional')}>
        <TextField
          control={control}
          name="registrationNumber"
          label={i18n.t('Company number (SIRET)')}
          kind="code"
        />
        <TextField
          control={control}
          name="vatNumber"
          label={i18n.t('VAT number')}
          kind="code"
        />
        <TextField
          control={control}
          name="email"
          label={i18n.t('Send it to this e-mail')}
          kind="email"
          autoComplete="off"
        />
      </Group>
    </FormPopup>
  );
}
