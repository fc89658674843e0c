import { badInput } from '../api/refusal';
import { readCommission } from '../consignor-import/commission';
import { amountReader } from '../csv/amounts';
import { fitting, isBlank, isTotalLabel, readCode, saysNo } from '../csv/cells';
import { readDay, shownDateOrder } from '../csv/dates';
import { type Mapping, plainWords } from '../csv/mapping';
import { columnNames, csvReasons } from '../csv/reasons';
import { quoting } from '../csv/records';
import type { CsvOptions } from '../csv/schemas';
import type { CsvTable } from '../csv/table';
import { type Item, itemFields } from '../items/schemas';

import {
  hasLeftStock,
  isOnSale,
  readCondition,
  readQuantity,
  readSize,
  withVariation,
} from './cells';
import type { StockField } from './fields';
import { stockImportReasons as reasons } from './reasons';

export interface StockRow extends Pick<
  Item,
  | 'title'
  | 'brand'
  | 'size'
  | 'condition'
  | 'purchasePrice'
  | 'salePrice'
  | 'consignorId'
  | 'code'
  | 'depositedOn'
  | 'commissionPct'
> {
  row: number;
  quantity: number;
  sellerName: string;
}

export interface RowOptions extends CsvOptions {
  today: string;
  /** Takes a status that is not known for one in stock. */
  anyStatus?: boolean;
}

type Cells = Record<StockField, string>;

const LEAVING = ['sold', 'givenBack', 'paidOut', 'archived'] as const;
const FRENCH_DATE_HEADING = /depo(t|se)e?\b|entre|rec(u|eption)/;

/** Reads a row's piece, as the shop's own. It throws a `Refusal` for one that makes none. */
export async function pieceReader(
  table: CsvTable,
  mapping: Mapping<StockField>,
  { today, anyStatus, decimalMark, dateOrder }: RowOptions,
): Promise<(cells: Cells, row: number) => StockRow> {
  const headingOf = (field: StockField) =>
    table.headings[mapping[field] ?? -1]?.slice(0, 60) ?? '';
  const amountIn = await amountReader(
    table,
    [mapping.salePrice, mapping.regularPrice, mapping.purchasePrice],
    decimalMark,
  );
  const isFrench = FRENCH_DATE_HEADING.test(
    plainWords(headingOf('depositedOn')),
  );
  const order =
    dateOrder ??
    (await shownDateOrder(
      table,
      mapping.depositedOn,
      day => isFrench || day <= today,
    )) ??
    (isFrench ? 'day-first' : undefined);

  function assertForSale(cells: Cells) {
    // “État” heads a status as often as a condition.
    const status = [cells.status, cells.condition].find(hasLeftStock);
    if (status) throw badInput(reasons.hasLeft(quoting(status)));
    // Such a column holds a tick, a yes, a date or a price: anything but a no.
    const field =
      LEAVING.find(name => !isBlank(cells[name]) && !saysNo(cells[name])) ??
      ((saysNo(cells.available) || hasLeftStock(cells.available)) &&
        'available');
    if (field) {
      const marked = { heading: headingOf(field), ...quoting(cells[field]) };
      throw badInput(reasons.markedAsLeft(marked));
    }
    if (!anyStatus && !isOnSale(cells.status))
      throw badInput(reasons.unknownStatus(quoting(cells.status)));
  }

  function priceIn(cell: string) {
    const cents = isBlank(cell) ? null : amountIn(cell);
    if (cents && cents < 0) throw badInput(reasons.negativePrice());
    return cents;
  }

  function dayIn(cell: string) {
    const day = isBlank(cell) ? null : readDay(cell, order);
    if (day && day > today)
      throw badInput(reasons.depositToCome(quoting(cell)));
    return day;
  }

  const { shape } = itemFields;
  let lastTitle = '';
  return (cells, row) => {
    // Some tills name an article only on the row above its variations.
    const name = cells.title || (cells.variation && lastTitle);
    lastTitle = name;
    if (isTotalLabel(name)) throw badInput(csvReasons.total());
    if (!name) throw badInput(reasons.noTitle());
    assertForSale(cells);
    const salePrice = priceIn(cells.salePrice) ?? priceIn(cells.regularPrice);
    if (salePrice === null) throw badInput(reasons.noPrice());
    const { title, size } = withVariation(
      name,
      readSize(cells.size),
      cells.variation,
    );
    const code = readCode(
      [cells.code, cells.reference].find(cell => !isBlank(cell)) ?? '',
    );
    return {
      row,
      quantity: readQuantity(cells.quantity),
      title: fitting(title, shape.title, columnNames.title()),
      brand: fitting(cells.brand, shape.brand, columnNames.brand()),
      size: fitting(size, shape.size, columnNames.size()),
      condition: readCondition(cells.condition),
      purchasePrice: priceIn(cells.purchasePrice),
      salePrice,
      consignorId: null,
      code: fitting(code, shape.code.unwrap(), columnNames.code()) || null,
      depositedOn: dayIn(cells.depositedOn),
      commissionPct: readCommission(cells),
      sellerName: cells.seller.slice(0, 120),
    };
  };
}
