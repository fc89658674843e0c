import type { JSX } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { isUnpaid } from '@consign/domain/police-register/lines';
import { registerWords } from '@consign/domain/police-register/words';

import {
  AmountField,
  DateField,
  PickerField,
  TextField,
} from '@app/components/Fields/Fields';
import { optionsOf } from '@app/components/Picker/option';
import { Fold } from '@app/components/Row/Fold';

import type { EntryValues } from '../entry-form';

interface Props {
  /** For a form that asks for the name itself. */
  withoutName?: boolean;
  unfolded?: boolean;
}

/** The rows for the `entry` of the form that is provided above. */
export function SellerFields({ withoutName, unfolded }: Props): JSX.Element {
  const { control } = useFormContext<{ entry: EntryValues }>();
  const paidBy = useWatch({ control, name: 'entry.paidBy' });
  const { errors } = useFormState({ control });
  return (
    <>
      {!withoutName && (
        <TextField
          control={control}
          name="entry.seller.name"
          label="Seller’s name"
          kind="name"
        />
      )}
      <PickerField
        control={control}
        name="entry.paidBy"
        label="Paid by"
        noneLabel="Not known"
        options={optionsOf(registerWords.en.methods)}
      />
      {isUnpaid(paidBy) && (
        <AmountField
          control={control}
          name="entry.estimatedValue"
          label="Estimated value"
        />
      )}
      <Fold
        label="Address and identity document"
        open={unfolded || Boolean(errors.entry?.seller)}
      >
        <TextField
          control={control}
          name="entry.seller.address"
          label="Address"
        />
        <TextField
          control={control}
          name="entry.seller.documentType"
          label="Document type"
          placeholder="Identity card, passport…"
        />
        <TextField
          control={control}
          name="entry.seller.documentNumber"
          label="Document number"
          kind="code"
        />
        <DateField
          control={control}
          name="entry.seller.documentDate"
          label="Issued on"
        />
        <TextField
          control={control}
          name="entry.seller.documentIssuer"
          label="Issued by"
        />
      </Fold>
    </>
  );
}
