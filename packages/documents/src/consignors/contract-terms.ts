import type { Shop } from '@consign/domain/accounts/schemas';
import {
  consignorShare,
  type ContractTerms,
} from '@consign/domain/consignors/contract';
import type { Consignor } from '@consign/domain/consignors/schemas';
import { translatorFor } from '@consign/domain/language/translators';

import type { Letterhead } from '../letterhead';

const party = ({ name, address }: { name: string; address: string }) =>
  [name, ...address.split('\n')].filter(Boolean).join(', ');

/** The text to sign. It says only what the ledger really does. */
export function contractTermsFor(
  shop: Letterhead & Pick<Shop, 'payoutDelayDays'>,
  consignor: Pick<Consignor, 'name' | 'address' | 'commissionPct'>,
): ContractTerms {
  const i18n = translatorFor(shop.language);
  return {
    title: i18n.t('Consignment contract'),
    clauses: [
      {
        heading: i18n.t('Parties'),
        text: i18n.t(
          'This contract is between {shop} (the shop) and {consignor} (the consignor).',
          { shop: party(shop), consignor: party(consignor) },
        ),
      },
      {
        heading: i18n.t('Pieces'),
        text: i18n.t(
          'The consignor leaves pieces with the shop, for it to sell on the consignor’s behalf. The consignor declares that they own them and that they are genuine. Each piece stays theirs until it is sold.',
        ),
      },
      {
        heading: i18n.t('Commission'),
        text: i18n.t(
          'The shop keeps {keeps} of the price that a piece sells for, VAT included. The consignor gets {gets}. Where another rate was agreed for a piece, that rate applies, and its deposit slip shows it. A discount is shared in the same proportions, unless the shop chooses to bear it.',
          {
            keeps: i18n.percent(consignor.commissionPct),
            gets: i18n.percent(consignorShare(consignor.commissionPct)),
          },
        ),
      },
      {
        heading: i18n.t({ id: 'Payment (contract)', message: 'Payment' }),
        text: i18n.t(
          'The consignor’s share is due {days, plural, =0 {on the day of the sale} one {# day after the sale} other {# days after the sale}}, in cash or by bank transfer. If a sale is refunded, the piece goes back on sale and its share is cancelled, or taken from the next payout if it was already paid.',
          { days: shop.payoutDelayDays },
        ),
      },
      {
        heading: i18n.t('Unsold pieces'),
        text: i18n.t(
          'Either party may ask at any time for unsold pieces to go back to the consignor. What is owed for pieces already sold stays owed.',
        ),
      },
      {
        heading: i18n.t('Personal details'),
        text: i18n.t(
          'The shop keeps the consignor’s details to pay them, to keep its accounts and to fill in its police register.',
        ),
      },
    ],
  };
}
