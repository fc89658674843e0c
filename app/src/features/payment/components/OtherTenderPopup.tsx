import { type JSX, useState } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { text } from '@consign/domain/api/fields';
import { getConsignor } from '@consign/domain/consignors/routes';
import { methodName } from '@consign/domain/sales/methods';
import type { CreditNote } from '@consign/domain/sales/schemas';
import type { OtherTender } from '@consign/domain/till/payment-plan';

import { call } from '@app/api/client';
import { errorMessage } from '@app/api/errors';
import { tell } from '@app/components/Dialog/dialogs';
import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { Popup } from '@app/components/Modal/Popup';
import { Picker } from '@app/components/Picker/Picker';
import { Row } from '@app/components/Row/Row';
import { useConsignorOptions } from '@app/features/stock/hooks/useConsignorOptions';
import { i18n } from '@app/language/i18n';

import { CreditNotePopup } from './CreditNotePopup';

interface Props {
  onTender: (tender: OtherTender) => void;
  onCreditNote: (note: CreditNote) => void;
  onClose: () => void;
}

type Paper = Extract<OtherTender, { reference?: string }>;

/** The ways to pay that sit behind the fifth button. */
export function OtherTenderPopup({
  onTender,
  onCreditNote,
  onClose,
}: Props): JSX.Element {
  const [asking, setAsking] = useState<'consignor' | 'note' | null>(null);
  if (asking === 'note')
    return <CreditNotePopup onDone={onCreditNote} onClose={onClose} />;
  if (asking === 'consignor')
    return <ConsignorPicker onTender={onTender} onClose={onClose} />;
  return (
    <Popup title={i18n.t('More ways to pay')} onClose={onClose}>
      <Group>
        {(['cheque', 'transfer'] as const).map(method => (
          <Row
            key={method}
            icon={method}
            label={methodName(i18n, method)}
            chevron={false}
            onPress={() => {
              onTender({ method });
              onClose();
            }}
          />
        ))}
        <Row
          icon="creditNote"
          label={i18n.t('Credit note or gift card')}
          onPress={() => setAsking('note')}
        />
        <Row
          icon="consignor"
          label={methodName(i18n, 'consignor_balance')}
          onPress={() => setAsking('consignor')}
        />
      </Group>
    </Popup>
  );
}

function ConsignorPicker({ onTender, onClose }: Omit<Props, 'onCreditNote'>) {
  async function pick(id: string | null) {
    if (!id) return;
    const { name, toPay, dueLater } = await call(getConsignor, {
      params: { id },
    });
    if (toPay > 0) {
      return onTender({
        method: 'consignor_balance',
        consignorId: id,
        name,
        funds: toPay,
      });
    }
    await tell({
      title: i18n.t('{name} has nothing to spend yet', { name }),
      message:
        dueLater > 0
          ? i18n.t('{amount} is due later, and can be spent then.', {
              amount: i18n.money(dueLater),
            })
          : undefined,
    });
  }
  return (
    <Picker
      title={i18n.t('Whose balance?')}
      options={useConsignorOptions()}
      value={null}
      onPick={id =>
        pick(id).catch(error => tell({ title: errorMessage(error) }))
      }
      onClose={onClose}
    />
  );
}

const referenceForm = z.object({ reference: text(100) });

export function ReferencePopup(props: {
  tender: Paper;
  onTender: (tender: Paper) => void;
  onClose: () => void;
}): JSX.Element {
  const { tender, onTender, onClose } = props;
  const { method } = tender;
  const form = useForm({
    resolver: zodResolver(referenceForm),
    defaultValues: { reference: tender.reference ?? '' },
  });
  return (
    <FormPopup
      form={form}
      title={methodName(i18n, method)}
      saveLabel={i18n.t('Done')}
      dirty={false}
      onSubmit={({ reference }) =>
        onTender({ method, reference: reference || undefined })
      }
      onClose={onClose}
    >
      <Group
        footer={i18n.t(
          'Optional. It helps to find this payment on the bank’s statement.',
        )}
      >
        <TextField
          control={form.control}
          name="reference"
          label={
            method === 'cheque' ? i18n.t('Cheque number') : i18n.t('Reference')
          }
          autoCorrect={false}
          autoFocus
        />
      </Group>
    </FormPopup>
  );
}
