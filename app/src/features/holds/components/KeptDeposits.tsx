import type { JSX } from 'react';

import { keptDeposits } from '@consign/domain/holds/rules';
import type { Hold } from '@consign/domain/holds/schemas';
import { formatCode } from '@consign/domain/sales/codes';
import { isUnspent } from '@consign/domain/sales/transfers';

import { Banner } from '@app/components/Banner/Banner';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { usePrintCreditNote } from '@app/features/receipts/hooks/usePrintCreditNote';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

/** What a closed hold still owes its customer, until each note is spent or refunded. */
export function KeptDeposits({ hold }: { hold: Hold }): JSX.Element | null {
  const print = usePrintCreditNote();
  const notes = keptDeposits(hold);
  if (notes.length === 0) return null;
  return (
    <>
      <Banner
        icon="creditNote"
        message={i18n.t('The customer still has {amount} in credit.', {
          amount: i18n.money(hold.deposited),
        })}
      />
      {notes.map(note => (
        <Group
          key={note.id}
          footer={
            isUnspent(note)
              ? undefined
              : i18n.t('A partly spent deposit cannot be refunded.')
          }
        >
          <Row
            label={i18n.t('Credit note')}
            detail={formatCode(note.code)}
            value={i18n.money(note.balance)}
          />
          <Row
            label={i18n.t('Print the note')}
            tone="tint"
            onPress={() => print(note)}
          />
          {isUnspent(note) && (
            <Row
              label={i18n.t('Refund this deposit')}
              tone="tint"
              onPress={() => go('Refund', { id: note.saleId })}
            />
          )}
        </Group>
      ))}
    </>
  );
}
