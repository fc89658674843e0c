import type { JSX } from 'react';

import { getCreditNote } from '@consign/domain/sales/routes';

import { useApi } from '@app/api/hooks';
import { CreditNoteBanner } from '@app/features/receipts/components/CreditNoteBanner';

interface Props {
  code: string;
  /** The hold that the sale collected, whose own papers cover its deposits. */
  holdId: string | null;
}

/** After an exchange for something cheaper, the customer needs the note's paper. */
export function CreditLeft({ code, holdId }: Props): JSX.Element | null {
  const { data: note, isFetchedAfterMount } = useApi(getCreditNote, {
    params: { code },
  });
  if (!note || !isFetchedAfterMount || note.balance === 0) return null;
  if (holdId && note.holdId === holdId) return null;
  return <CreditNoteBanner note={note} />;
}
