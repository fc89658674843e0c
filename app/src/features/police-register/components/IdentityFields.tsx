import type { JSX } from 'react';
import { useFormContext } from 'react-hook-form';

import { DateField, TextField } from '@app/components/Fields/Fields';
import { Fold } from '@app/components/Row/Fold';

interface Props {
  /** Where these fields sit in the form that is provided above. */
  at?: `${string}.`;
  open: boolean;
}

/** What the police register asks of a seller or a consignor, beside their name. */
export function IdentityFields({ at, open }: Props): JSX.Element {
  const { control } = useFormContext();
  const field = (name: string) => ({ control, name: (at ?? '') + name });
  return (
    <Fold label="Address and identity document" open={open}>
      <TextField
        {...field('address')}
        label="Address"
        multiline
        autoComplete="off"
      />
      <TextField
        {...field('documentType')}
        label="Document type"
        placeholder="Identity card, passport…"
      />
      <TextField
        {...field('documentNumber')}
        label="Document number"
        kind="code"
        autoComplete="off"
      />
      <DateField {...field('documentDate')} label="Issued on" />
      <TextField {...field('documentIssuer')} label="Issued by" />
    </Fold>
  );
}
