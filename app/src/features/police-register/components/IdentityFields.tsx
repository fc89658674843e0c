import type { JSX } from 'react';
import { useFormContext } from 'react-hook-form';

import { DateField, TextField } from '@app/components/Fields/Fields';
import { Fold } from '@app/components/Row/Fold';
import { i18n } from '@app/language/i18n';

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
    <Fold label={i18n.t('Address and identity document')} open={open}>
      <TextField
        {...field('address')}
        label={i18n.t('Address')}
        multiline
        autoComplete="off"
      />
      <TextField
        {...field('documentType')}
        label={i18n.t('Document type')}
        placeholder={i18n.t('Identity card, passport…')}
      />
      <TextField
        {...field('documentNumber')}
        label={i18n.t('Document number')}
        kind="code"
        autoComplete="off"
      />
      <DateField {...field('documentDate')} label={i18n.t('Issued on')} />
      <TextField {...field('documentIssuer')} label={i18n.t('Issued by')} />
      <TextField
        {...field('capacity')}
        label={i18n.t('Capacity')}
        placeholder={i18n.t('Private seller, dealer, manager…')}
      />
      <TextField
        {...field('company')}
        label={i18n.t('Company')}
        kind="name"
        autoComplete="off"
        placeholder={i18n.t('If this person sells for a company')}
      />
      <TextField
        {...field('companyAddress')}
        label={i18n.t('Registered office')}
        multiline
        autoComplete="off"
      />
    </Fold>
  );
}
