import { entryTitle } from '@consign/domain/consignors/rules';
import { translatorFor } from '@consign/domain/language/translators';
import { sum } from '@consign/domain/money/arithmetic';
import { payoutReference } from '@consign/domain/payouts/rules';
import type { Payout, PayoutLine } from '@consign/domain/payouts/schemas';

import { documentDay, type Letterhead } from '../letterhead';
import type { Sheet, SheetBlock } from '../sheet/sheet';

import { type CoverNote, coverNote } from './cover-note';

export interface PayoutFacts extends Pick<
  Payout,
  'number' | 'amount' | 'method' | 'createdAt' | 'reopenedAt'
> {
  consignorName: string;
  /** The IBAN's last four characters: the whole of it is never e-mailed. */
  accountEnding: string | null;
  lines: PayoutLine[];
}

function howPaid(payout: PayoutFacts, shop: Letterhead): string {
  const i18n = translatorFor(shop.language);
  const { consignorName: name, accountEnding: ending } = payout;
  const day = documentDay(payout.createdAt, shop);
  if (payout.method === 'cash')
    return i18n.t('Paid to {name} in cash, {day}', { name, day });
  return ending
    ? i18n.t(
        'Paid to {name} by bank transfer to the account ending in {ending}, {day}',
        { name, ending, day },
      )
    : i18n.t('Paid to {name} by bank transfer, {day}', { name, day });
}

export function payoutSheet(payout: PayoutFacts, shop: Letterhead): Sheet {
  const i18n = translatorFor(shop.language);
  const amounts = (price: number, share: number) =>
    [price, price - share, share].map(i18n.money);
  const notice: SheetBlock[] = payout.reopenedAt
    ? [
        {
          kind: 'paragraph',
          text: i18n.t(
            'This transfer did not go through. It was cancelled on {day}, and its amount is owed again.',
            { day: documentDay(payout.reopenedAt, shop) },
          ),
        },
      ]
    : [];
  const sold = payout.lines.filter(({ kind = 'sale' }) => kind === 'sale');
  const prices = sum(sold.map(entry => entry.price));
  const commission = prices - sum(sold.map(entry => entry.amount));
  return {
    shop,
    title: i18n.t('Payout receipt {reference}', {
      reference: payoutReference(payout.number),
    }),
    subtitle: howPaid(payout, shop),
    blocks: [
      ...notice,
      {
        kind: 'table',
        columns: [
          { heading: i18n.t('Date'), weight: 2.2 },
          { heading: i18n.t('Piece'), weight: 6.5 },
          { heading: i18n.t('Price'), weight: 2.2, align: 'right' },
          { heading: i18n.t('Commission'), weight: 2.3, align: 'right' },
          { heading: i18n.t('Your share'), weight: 2.2, align: 'right' },
        ],
        rows: payout.lines.map(({ kind = 'sale', ...entry }) => {
          const day = documentDay(entry.createdAt, shop);
          if (kind !== 'sale')
            return [
              day,
              entryTitle(i18n, { ...entry, kind }),
              '',
              '',
              i18n.money(entry.amount),
            ];
          const piece = `${entry.title} (${entry.sku})`;
          return [
            day,
            entry.amount < 0 ? i18n.t('Refunded: {piece}', { piece }) : piece,
            ...amounts(entry.price, entry.amount),
          ];
        }),
        total: [
          i18n.t('Total'),
          '',
          ...[prices, commission, payout.amount].map(i18n.money),
        ],
      },
    ],
  };
}

export function payoutNote(payout: PayoutFacts, shop: Letterhead): CoverNote {
  const i18n = translatorFor(shop.language);
  const amount = i18n.money(payout.amount);
  const ending = payout.accountEnding;
  const byTransfer = ending
    ? i18n.t(
        'We have paid you {amount} by bank transfer to the account ending in {ending}.',
        { amount, ending },
      )
    : i18n.t('We have paid you {amount} by bank transfer.', { amount });
  const paid =
    payout.method === 'cash'
      ? i18n.t('We have paid you {amount} in cash.', { amount })
      : byTransfer;
  return coverNote(
    payoutSheet(payout, shop),
    payout.consignorName,
    `${paid} ${i18n.t('The attached receipt lists your pieces.')}`,
  );
}
