import { type JSX, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import type { z } from 'zod';

import { describeCommission } from '@consign/domain/consignors/contract';
import {
  createConsignor,
  getConsignor,
  listConsignors,
  updateConsignor,
} from '@consign/domain/consignors/routes';
import { nameKey } from '@consign/domain/consignors/rules';
import {
  blankContact,
  consignorFields,
  type ConsignorRecord,
} from '@consign/domain/consignors/schemas';
import { formatIban, optionalIban } from '@consign/domain/money/iban';

import { call } from '@app/api/client';
import { FirstValuesStand } from '@app/api/errors';
import { setApiData, useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { confirm } from '@app/components/Dialog/dialogs';
import { PercentField, TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { IdentityFields } from '@app/features/police-register/components/IdentityFields';
import { documentDate } from '@app/features/police-register/entry-form';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';

const formFields = consignorFields.extend({ iban: optionalIban, documentDate });
type Values = z.output<typeof formFields>;

interface Props {
  consignor?: ConsignorRecord;
  /** What a new one starts with. */
  commissionPct: number;
  /** The id to add one under. */
  givenId?: string;
  onSaved: (id: string) => void;
}

/** By the server's list, which this device may not have caught up with. */
async function isNewOrSomeoneElse(id: string, name: string): Promise<boolean> {
  const { consignors } = await call(listConsignors);
  const namesake = consignors.find(
    other => other.id !== id && nameKey(other.name) === nameKey(name),
  );
  return (
    !namesake ||
    confirm({
      title: i18n.t('There is already a consignor named {name}', namesake),
      message: i18n.t('No. {number}', namesake),
      confirmLabel: i18n.t('This is someone else'),
    })
  );
}

export function ConsignorForm({
  consignor,
  commissionPct,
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
      commissionPct,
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
    if (dirtyFields.name && !(await isNewOrSomeoneElse(id, fields.name)))
      return;
    const values = isOwner ? { ...fields, iban: iban || null } : fields;
    // Only what was changed here is sent, so two devices' edits merge.
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name]) => name in dirtyFields),
    );
    const patch = () => update.mutateAsync({ params: { id }, body: changes });
    const saved = consignor
      ? await patch()
      : await create.mutateAsync({ body: { id, ...values } }).catch(error => {
          // A first try whose reply was lost has made the record, with older values.
          if (error instanceof FirstValuesStand) return patch();
          throw error;
        });
    setApiData(getConsignor, { params: { id } }, saved);
    onSaved(id);
  }

  return (
    <ModalScreen
      title={consignor ? i18n.t('Edit consignor') : i18n.t('New consignor')}
      dirty={isDirty}
      onSave={handleSubmit(save)}
    >
      <Group
        footer={i18n.t(
          'The contract and payout receipts go to this e-mail address.',
        )}
      >
        <TextField
          control={control}
          name="name"
          label={i18n.t('Name')}
          kind="name"
          autoComplete="off"
          autoFocus={!consignor}
        />
        <TextField
          control={control}
          name="phone"
          label={i18n.t('Phone')}
          kind="phone"
          autoComplete="off"
        />
        <TextField
          control={control}
          name="email"
          label={i18n.t('E-mail')}
          kind="email"
          autoComplete="off"
        />
      </Group>
      <Group
        footer={
          consignor &&
          i18n.t(
            'A new commission applies to sales from now on. Only the owner can change it.',
          )
        }
      >
        <PercentField
          control={control}
          name="commissionPct"
          label={i18n.t('Commission')}
          hint={
            commission.success
              ? describeCommission(i18n, commission.data)
              : undefined
          }
          readOnly={Boolean(consignor) && !isOwner}
        />
        {isOwner && (
          <TextField
            control={control}
            name="iban"
            label={i18n.t('IBAN')}
            kind="code"
            autoComplete="off"
            placeholder={i18n.t('For transfers and SEPA files')}
          />
        )}
      </Group>
      <Group caption={i18n.t('For the police register')}>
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
