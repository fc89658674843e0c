import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { confirmInvoice } from '@consign/domain/marketplace/routes';
import {
  type InvoiceDetails,
  invoiceDetails,
  type InvoiceReading,
} from '@consign/domain/marketplace/schemas';

import { useApiMutation } from '@app/api/hooks';
import {
  AmountField,
  DateField,
  TextField,
} from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { Popup } from '@app/components/Modal/Popup';
import { i18n } from '@app/language/i18n';

interface Props {
  orderId: string;
  reading: InvoiceReading;
  onClose: () => void;
}

export function InvoiceForm({ orderId, reading, onClose }: Props): JSX.Element {
  const save = useApiMutation(confirmInvoice);
  const { control, handleSubmit, formState } = useForm<InvoiceDetails>({
    resolver: zodResolver(invoiceDetails),
    defaultValues: {
      number: reading.number ?? '',
      date: reading.date ?? undefined,
      total: reading.total ?? undefined,
      vat: reading.vat ?? undefined,
    },
  });
  const onSave = handleSubmit(async body => {
    await save.mutateAsync({ params: { id: orderId }, body });
    onClose();
  });
  return (
    <Popup
      title={i18n.t('Invoice')}
      saveLabel={i18n.t('Confirm')}
      dirty={formState.isDirty}
      onSave={onSave}
      onClose={onClose}
    >
      <Group
        footer={i18n.t(
          'These were read from the PDF. Compare them with it, and fill in what is missing.',
        )}
      >
        <TextField
          control={control}
          name="number"
          label={i18n.t('Invoice number')}
          kind="code"
        />
        <DateField control={control} name="date" label={i18n.t('Date')} />
        <AmountField control={control} name="total" label={i18n.t('Total')} />
        <AmountField control={control} name="vat" label={i18n.t('VAT')} />
      </Group>
    </Popup>
  );
}
