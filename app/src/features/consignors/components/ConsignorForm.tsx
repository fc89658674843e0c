import { type JSX, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import type { z } from 'zod';

import { describeCommission } from '@consign/domain/consignors/contract';
import {
  createConsignor,
  getConsignor,
  updateConsignor,
} from '@consign/domain/consignors/routes';
import {
  blankContact,
  consignorFields,
  type ConsignorRecord,
} from '@consign/domain/consignors/schemas';
import { formatIban, optionalIban } from '@consign/domain/money/iban';

import { setApiData, useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { PercentField, TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { IdentityFields } from '@app/features/police-register/components/IdentityFields';
import { documentDate } from '@app/features/police-register/entry-form';
import { useSession } from '@app/features/session/hooks/useSession';

const USUAL_COMMISSION = 40;

const formFields = consignorFields.extend({ iban: optionalIban, documentDate });
type Values = z.output<typeof formFields>;

interface Props {
  consignor?: ConsignorRecord;
  /** The id to add one under. */
  givenId?: string;
  onSaved: (id: string) => void;
}

export function ConsignorForm({
  consignor,
  givenId,
  onSaved,
}: Props): JSX.Element {
  const { isOwner } = useSession();
  const [id] = useState(() => consignor?.id ?? givenId ?? newId());
  const create = useApiMutation(createConsignor);
  const update = useApiMutation(updateConsignor);
  const form = useForm({
    resolver: zodResolver(formFields),
    defaultValues: {
      name: '',
      commissionPct: USUAL_COMMISSION,
      ...blankContact,
      ...consignor,
      documentDate: consignor?.documentDate || null,
      iban: formatIban(consignor?.iban ?? ''),
    },
  });
  const { control, handleSubmit, formState } = form;
  const { dirtyFields, errors, isDirty } = formState;
  const commission = consignorFields.shape.commissionPct.safeParse(
    useWatch({ control, name: 'commissionPct' }),
  );

  async function save({ iban, ...fields }: Values) {
    const values = isOwner ? { ...fields, iban: iban || null } : fields;
    // Only what was changed here is sent, so two devices' edits merge.
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name]) => name in dirtyFields),
    );
    const retrying = create.isError;
    let saved =
      consignor ?? (await create.mutateAsync({ body: { id, ...values } }));
    // A first try whose reply was lost has made the record, with older values.
    if (consignor || retrying)
      saved = await update.mutateAsync({ params: { id }, body: changes });
    setApiData(getConsignor, { params: { id } }, saved);
    onSaved(id);
  }

  return (
    <ModalScreen
      title={consignor ? 'Edit consignor' : 'New consignor'}
      dirty={isDirty}
      onSave={handleSubmit(save)}
    >
      <Group footer="The contract and payout receipts go to this e-mail address.">
        <TextField
          control={control}
          name="name"
          label="Name"
          kind="name"
          autoComplete="off"
          autoFocus={!consignor}
        />
        <TextField
          control={control}
          name="phone"
          label="Phone"
          kind="phone"
          autoComplete="off"
        />
        <TextField
          control={control}
          name="email"
          label="E-mail"
          kind="email"
          autoComplete="off"
        />
      </Group>
      <Group
        footer={
          consignor &&
          'A new commission applies to sales from now on. Only the owner can change it.'
        }
      >
        <PercentField
          control={control}
          name="commissionPct"
          label="Commission"
          hint={
            commission.success ? describeCommission(commission.data) : undefined
          }
          readOnly={Boolean(consignor) && !isOwner}
        />
        {isOwner && (
          <TextField
            control={control}
            name="iban"
            label="IBAN"
            kind="code"
            autoComplete="off"
            placeholder="For transfers and SEPA files"
          />
        )}
      </Group>
      <Group caption="For the police register">
        <FormProvider {...form}>
          <IdentityFields
            open={Boolean(
              consignor?.address ||
              consignor?.documentNumber ||
              errors.documentDate,
            )}
          />
        </FormProvider>
      </Group>
    </ModalScreen>
  );
}
