import type { JSX } from 'react';

import { formatCode } from '@consign/domain/sales/codes';
import { getCreditNote } from '@consign/domain/sales/routes';

import { useApi } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { usePrintCreditNote } from '@app/features/receipts/hooks/usePrintCreditNote';
import { i18n } from '@app/language/i18n';

/** After an exchange for something cheaper, the customer needs the note's paper. */
export function CreditLeft({ code }: { code: string }): JSX.Element | null {
  const { data: note, isFetchedAfterMount } = useApi(getCreditNote, {
    params: { code },
  });
  const print = usePrintCreditNote();
  if (!note || !isFetchedAfterMount || note.balance === 0) return null;
  return (
    <Banner
      tone="tint"
      icon="creditNote"
      message={i18n.t('{amount} stays on credit note {code}', {
        amount: i18n.money(note.balance),
        code: formatCode(code),
      })}
      action={{ label: i18n.t('Print the note'), onPress: () => print(note) }}
    />
  );
}
