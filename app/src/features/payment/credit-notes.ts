import { readSaleCode } from '@consign/domain/sales/codes';
import { getCreditNote } from '@consign/domain/sales/routes';
import type { CreditNote } from '@consign/domain/sales/schemas';
import { codeReadings } from '@consign/domain/till/scanner';

import { call } from '@app/api/client';
import { i18n } from '@app/language/i18n';

/** The credit note's code in some text, typed or scanned on any layout. */
export function creditNoteIn(typed: string): string | undefined {
  return codeReadings(typed)
    .map(readSaleCode)
    .find(code => code?.kind === 'credit_note')?.code;
}

/** Throws a message for the cashier if it is unknown or used up. */
export async function spendableCreditNote(code: string): Promise<CreditNote> {
  const note = await call(getCreditNote, { params: { code } });
  if (note.balance <= 0)
    throw new Error(i18n.t('This credit note is used up.'));
  return note;
}
