import type { JSX } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { isUnpaid } from '@consign/domain/police-register/lines';
import { paidByNames } from '@consign/domain/police-register/words';

import {
  AmountField,
  PickerField,
  TextField,
} from '@app/components/Fields/Fields';
import { optionsOf } from '@app/components/Picker/option';
import { i18n } from '@app/language/i18n';

import type { EntryValues } from '../entry-form';

import { IdentityFields } from './IdentityFields';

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
          label={i18n.t('Seller’s name')}
          kind="name"
        />
      )}
      <PickerField
        control={control}
        name="entry.paidBy"
        label={i18n.t('Paid by')}
        noneLabel={i18n.t('Not known')}
        options={optionsOf(paidByNames(i18n))}
      />
      {isUnpaid(paidBy) && (
        <AmountField
          control={control}
          name="entry.estimatedValue"
          label={i18n.t('Estimated value')}
        />
      )}
      <IdentityFields
        at="entry.seller."
        open={unfolded || Boolean(errors.entry?.seller)}
      />
    </>
  );
}
