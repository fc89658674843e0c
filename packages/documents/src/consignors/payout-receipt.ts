import { sum } from '@consign/domain/money/arithmetic';
import { formatMoney } from '@consign/domain/money/format';
import { payoutReference } from '@consign/domain/payouts/rules';
import type { Payout, PayoutLine } from '@consign/domain/payouts/schemas';

import { documentDay, type Letterhead } from '../letterhead';
import type { Sheet, SheetBlock } from '../sheet/sheet';

import { type CoverNote, coverNote } from './cover-note';
import { consignorWords } from './words';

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
  const words = consignorWords(shop.language);
  if (payout.method === 'cash') return words.cash;
  return payout.accountEnding
    ? `${words.transfer} ${words.account} ${payout.accountEnding}`
    : words.transfer;
}

const weights = [2.2, 6.5, 2.2, 2.3, 2.2];

export function payoutSheet(payout: PayoutFacts, shop: Letterhead): Sheet {
  const words = consignorWords(shop.language);
  const amounts = (price: number, share: number) =>
    [price, price - share, share].map(cents =>
      formatMoney(cents, shop.language),
    );
  const notice: SheetBlock[] = payout.reopenedAt
    ? [
        {
          kind: 'paragraph',
          text: words.reopened(documentDay(payout.reopenedAt, shop)),
        },
      ]
    : [];
  const prices = sum(payout.lines.map(entry => entry.price));
  return {
    shop,
    title: `${words.payout} ${payoutReference(payout.number)}`,
    subtitle: `${words.paidTo(payout.consignorName)} ${howPaid(payout, shop)}, ${documentDay(payout.createdAt, shop)}`,
    blocks: [
      ...notice,
      {
        kind: 'table',
        columns: words.columns.map((heading, i) => ({
          heading,
          weight: weights[i] ?? 1,
          align: i > 1 ? 'right' : undefined,
        })),
        rows: payout.lines.map(entry => [
          documentDay(entry.createdAt, shop),
          `${entry.amount < 0 ? `${words.refunded}: ` : ''}${entry.title} (${entry.sku})`,
          ...amounts(entry.price, entry.amount),
        ]),
        total: [words.total, '', ...amounts(prices, payout.amount)],
      },
    ],
  };
}

export const payoutNote = (payout: PayoutFacts, shop: Letterhead): CoverNote =>
  coverNote(
    payoutSheet(payout, shop),
    payout.consignorName,
    consignorWords(shop.language).payoutMail(
      formatMoney(payout.amount, shop.language),
      howPaid(payout, shop),
    ),
  );
