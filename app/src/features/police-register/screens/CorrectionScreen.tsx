import type { JSX } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import {
  correction,
  type HeldLine,
} from '@consign/domain/police-register/schemas';

import { newId } from '@app/api/ids';
import { AmountField, TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { PendingModal } from '@app/components/Modal/PendingModal';
import { toast } from '@app/components/Toast/toast';
import { saveCorrection } from '@app/db/writes';
import { goInstead } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { SellerFields } from '../components/SellerFields';
import { entryForm } from '../entry-form';
import { NO_SUCH_LINE, useRegisterLine } from '../hooks/useRegisterLine';

const correctionForm = correction
  .pick({ note: true, description: true, purchasePrice: true })
  .extend({ entry: entryForm });

export function CorrectionScreen({
  route,
}: ScreenProps<'Correction'>): JSX.Element {
  const query = useRegisterLine(route.params.id);
  if (query.data) return <CorrectionForm line={query.data} />;
  return <PendingModal query={query} missing={NO_SUCH_LINE} />;
}

function CorrectionForm({ line }: { line: HeldLine }) {
  const { description, purchasePrice, seller, paidBy, estimatedValue } = line;
  const form = useForm({
    resolver: zodResolver(correctionForm),
    defaultValues: {
      note: '',
      description,
      purchasePrice,
      entry: { seller, paidBy, estimatedValue },
    },
  });
  const { control } = form;
  const save = form.handleSubmit(async ({ entry, ...fix }) => {
    const { id } = await saveCorrection({
      ...fix,
      ...entry,
      id: newId(),
      correctsId: line.id,
    });
    toast('Correction added as a new line');
    goInstead('RegisterLine', { id });
  });
  return (
    <ModalScreen dirty={form.formState.isDirty} onSave={save}>
      <Group footer="This adds a line to the register. The earlier line and the piece stay as they are.">
        <TextField
          control={control}
          name="note"
          label="Reason"
          placeholder="What was wrong or missing"
          autoFocus
        />
        <TextField control={control} name="description" label="Description" />
        <AmountField
          control={control}
          name="purchasePrice"
          label="Price paid"
        />
      </Group>
      <Group caption="Seller">
        <FormProvider {...form}>
          <SellerFields unfolded />
        </FormProvider>
      </Group>
    </ModalScreen>
  );
}
