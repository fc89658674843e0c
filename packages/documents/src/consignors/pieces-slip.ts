import {
  type ConsignorSlip,
  slipTitle,
} from '@consign/domain/consignors/slips';
import { translatorFor } from '@consign/domain/language/translators';
import { percentOf, sum } from '@consign/domain/money/arithmetic';

import { documentDay, type Letterhead } from '../letterhead';
import type { Sheet, SheetBlock } from '../sheet/sheet';

import { type CoverNote, coverNote } from './cover-note';

export interface SlipFacts extends Omit<ConsignorSlip, 'mail'> {
  consignorName: string;
  consignorNumber: string;
}

type Piece = SlipFacts['pieces'][number];

const shareOf = ({ price, commissionPct }: Piece) =>
  price - percentOf(price, commissionPct);

/** A deposit slip or a return slip. Only the first says what a sale would bring. */
export function slipSheet(slip: SlipFacts, shop: Letterhead): Sheet {
  const i18n = translatorFor(shop.language);
  const { pieces, undoneAt } = slip;
  const isDeposit = slip.kind === 'deposit';
  const ifDeposit = <T>(...cells: T[]) => (isDeposit ? cells : []);
  const paragraph = (text: string): SheetBlock => ({ kind: 'paragraph', text });
  const table: SheetBlock = {
    kind: 'table',
    columns: [
      { heading: i18n.t('Deposited'), weight: 2.4 },
      { heading: i18n.t('SKU'), weight: 2.8 },
      { heading: i18n.t('Piece'), weight: 5.5 },
      { heading: i18n.t('Price'), weight: 2.2, align: 'right' },
      ...ifDeposit(
        { heading: i18n.t('Commission'), weight: 2.3, align: 'right' as const },
        { heading: i18n.t('Your share'), weight: 2.2, align: 'right' as const },
      ),
    ],
    rows: pieces.map(piece => [
      documentDay(piece.depositedOn, { ...shop, timeZone: 'UTC' }),
      piece.sku,
      [piece.title, piece.brand, piece.size].filter(Boolean).join(', '),
      i18n.money(piece.price),
      ...ifDeposit(
        i18n.percent(piece.commissionPct),
        i18n.money(shareOf(piece)),
      ),
    ]),
    total: [
      i18n.t('Total'),
      '',
      i18n.t('{count, plural, one {# piece} other {# pieces}}', {
        count: pieces.length,
      }),
      i18n.money(sum(pieces.map(piece => piece.price))),
      ...ifDeposit('', i18n.money(sum(pieces.map(shareOf)))),
    ],
  };
  const closing = isDeposit
    ? [
        i18n.t(
          'The shop has received these pieces, to sell for the consignor. Each share is what a sale at this price would bring.',
        ),
      ]
    : [
        i18n.t('The consignor has taken these pieces back.'),
        i18n.t('Consignor’s signature:'),
      ];
  return {
    shop,
    title: slipTitle(i18n, slip),
    subtitle: i18n.t('{name}, consignor no. {number}, {day}', {
      name: slip.consignorName,
      number: slip.consignorNumber,
      day: documentDay(slip.createdAt, shop),
    }),
    blocks: undoneAt
      ? [
          paragraph(
            i18n.t('Cancelled on {day}: these pieces went back on sale.', {
              day: documentDay(undoneAt, shop),
            }),
          ),
          table,
        ]
      : [table, ...closing.map(paragraph)],
  };
}

export function slipNote(slip: SlipFacts, shop: Letterhead): CoverNote {
  const i18n = translatorFor(shop.language);
  return coverNote(
    slipSheet(slip, shop),
    slip.consignorName,
    i18n.t('The attached slip lists your pieces.'),
  );
}
