import { type JSX, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import {
  correction,
  type HeldLine,
} from '@consign/domain/police-register/schemas';
import { descriptionIn } from '@consign/domain/police-register/words';

import { newId } from '@app/api/ids';
import { AmountField, TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { PendingModal } from '@app/components/Modal/PendingModal';
import { toast } from '@app/components/Toast/toast';
import { saveCorrections } from '@app/db/writes';
import { i18n } from '@app/language/i18n';
import { goInstead } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { SellerFields } from '../components/SellerFields';
import { blankEntry, entryForm } from '../entry-form';
import { noSuchLine, useRegisterLine } from '../hooks/useRegisterLine';

const correctionForm = correction
  .pick({ note: true, description: true, purchasePrice: true })
  .extend({ entry: entryForm });

export function CorrectionScreen({
  route,
}: ScreenProps<'Correction'>): JSX.Element {
  const query = useRegisterLine(route.params.id);
  if (query.data) return <CorrectionForm line={query.data} />;
  return <PendingModal query={query} missing={noSuchLine()} />;
}

function CorrectionForm({ line }: { line: HeldLine }) {
  const { description, purchasePrice, seller, paidBy, estimatedValue } = line;
  const [id] = useState(newId);
  const shown = descriptionIn(i18n, description);
  const form = useForm({
    resolver: zodResolver(correctionForm),
    defaultValues: {
      note: '',
      description: shown,
      purchasePrice,
      entry: {
        seller: { ...blankEntry.seller, ...seller },
        paidBy,
        estimatedValue,
      },
    },
  });
  const { control } = form;
  const save = form.handleSubmit(async ({ entry, ...fix }) => {
    await saveCorrections([
      {
        ...fix,
        ...entry,
        description: fix.description === shown ? description : fix.description,
        id,
        correctsId: line.id,
      },
    ]);
    toast(i18n.t('Correction added as a new line'));
    goInstead('RegisterLine', { id });
  });
  return (
    <ModalScreen dirty={form.formState.isDirty} onSave={save}>
      <Group
        footer={i18n.t(
          'This adds a line to the register. The earlier line and the piece stay as they are.',
        )}
      >
        <TextField
          control={control}
          name="note"
          label={i18n.t('Reason')}
          placeholder={i18n.t('What was wrong or missing')}
          autoFocus
        />
        <TextField
          control={control}
          name="description"
          multiline
          label={i18n.t('Description')}
        />
        <AmountField
          control={control}
          name="purchasePrice"
          label={i18n.t('Price paid')}
        />
      </Group>
      <Group caption={i18n.t('Seller')}>
        <FormProvider {...form}>
          <SellerFields unfolded />
        </FormProvider>
      </Group>
    </ModalScreen>
  );
}
