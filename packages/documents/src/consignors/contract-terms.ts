import type { Shop } from '@consign/domain/accounts/schemas';
import {
  consignorShare,
  type ContractTerms,
} from '@consign/domain/consignors/contract';
import type { Consignor } from '@consign/domain/consignors/schemas';
import { counted } from '@consign/domain/text/words';

import { documentPercent, type Letterhead } from '../letterhead';

interface Facts {
  shop: string;
  consignor: string;
  keeps: string;
  gets: string;
  days: number;
}

const english = ({
  shop,
  consignor,
  keeps,
  gets,
  days,
}: Facts): ContractTerms => ({
  title: 'Consignment contract',
  clauses: [
    {
      heading: 'Parties',
      text: `This contract is between ${shop} (the shop) and ${consignor} (the consignor).`,
    },
    {
      heading: 'Pieces',
      text: 'The consignor leaves pieces with the shop, for it to sell on the consignor’s behalf. The consignor declares that they own them and that they are genuine. Each piece stays theirs until it is sold.',
    },
    {
      heading: 'Commission',
      text: `The shop keeps ${keeps} of the price that a piece sells for, VAT included. The consignor gets ${gets}. A discount is shared in the same proportions, unless the shop chooses to bear it.`,
    },
    {
      heading: 'Payment',
      text: `The consignor’s share is due ${days === 0 ? 'on the day of' : `${counted(days, 'day')} after`} the sale, in cash or by bank transfer. If a sale is refunded, the piece goes back on sale and its share is cancelled, or taken from the next payout if it was already paid.`,
    },
    {
      heading: 'Unsold pieces',
      text: 'Either party may ask at any time for unsold pieces to go back to the consignor. What is owed for pieces already sold stays owed.',
    },
    {
      heading: 'Personal details',
      text: 'The shop keeps the consignor’s details to pay them, to keep its accounts and to fill in its police register.',
    },
  ],
});

const french = ({
  shop,
  consignor,
  keeps,
  gets,
  days,
}: Facts): ContractTerms => ({
  title: 'Contrat de dépôt-vente',
  clauses: [
    {
      heading: 'Parties',
      text: `Ce contrat est conclu entre ${shop} (la boutique) et ${consignor} (le déposant).`,
    },
    {
      heading: 'Articles',
      text: 'Le déposant confie des articles à la boutique, qui les vend pour son compte. Il déclare en être propriétaire et garantit leur authenticité. Chaque article reste sa propriété jusqu’à sa vente.',
    },
    {
      heading: 'Commission',
      text: `La boutique conserve ${keeps} du prix de vente de chaque article, TVA comprise. Le déposant reçoit ${gets}. Une remise est partagée dans les mêmes proportions, sauf si la boutique choisit de la prendre à sa charge.`,
    },
    {
      heading: 'Règlement',
      text: `La part du déposant est due ${days === 0 ? 'le jour de' : `${counted(days, 'jour')} après`} la vente, en espèces ou par virement. Si une vente est remboursée, l’article est remis en vente et sa part est annulée, ou déduite du règlement suivant si elle a déjà été versée.`,
    },
    {
      heading: 'Invendus',
      text: 'Chaque partie peut demander à tout moment que les invendus soient rendus au déposant. Les sommes dues pour les articles déjà vendus restent dues.',
    },
    {
      heading: 'Données personnelles',
      text: 'La boutique conserve les coordonnées du déposant pour le régler, tenir sa comptabilité et remplir son registre de police.',
    },
  ],
});

const party = ({ name, address }: { name: string; address: string }) =>
  [name, ...address.split('\n')].filter(Boolean).join(', ');

/** The text to sign. It says only what the ledger really does. */
export function contractTermsFor(
  shop: Letterhead & Pick<Shop, 'payoutDelayDays'>,
  consignor: Pick<Consignor, 'name' | 'address' | 'commissionPct'>,
): ContractTerms {
  return (shop.language === 'fr' ? french : english)({
    shop: party(shop),
    consignor: party(consignor),
    keeps: documentPercent(consignor.commissionPct, shop),
    gets: documentPercent(consignorShare(consignor.commissionPct), shop),
    days: shop.payoutDelayDays,
  });
}
