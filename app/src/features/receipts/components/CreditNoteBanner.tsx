import type { JSX } from 'react';

import { formatCode } from '@consign/domain/sales/codes';
import type { HeldCreditNote } from '@consign/domain/till/cart';

import { Banner } from '@app/components/Banner/Banner';
import { i18n } from '@app/language/i18n';

import { usePrintCreditNote } from '../hooks/usePrintCreditNote';

export function CreditNoteBanner({
  note,
}: {
  note: HeldCreditNote;
}): JSX.Element {
  const print = usePrintCreditNote();
  return (
    <Banner
      tone="tint"
      icon="creditNote"
      message={i18n.t('{amount} stays on credit note {code}', {
        amount: i18n.money(note.balance),
        code: formatCode(note.code),
      })}
      action={{ label: i18n.t('Print the note'), onPress: () => print(note) }}
    />
  );
}
