import { checkDoubts } from '../doubts/check-doubts';
import { chooseMeasure } from '../measures/choose-measure';
import {
  hasPeriod,
  type Measure,
  measures,
  type Query,
  Unclear,
} from '../query';
import { unclear } from '../unclear';

import { checkQuery } from './check-query';
import { chooseShape } from './choose-shape';
import type { Clues } from './clues';

/** "Best item" and "what did I sell" list pieces, while "best sale" lists receipts. */
function listedMeasure(clues: Clues, measure: Measure): Measure {
  if (measure !== 'revenue') return measure;
  const ofPieces =
    clues.has('piece', 'bestSeller', 'dearest', 'cheapest') ||
    clues.hasFilter(
      'title',
      'sku',
      'brand',
      'size',
      'condition',
      'consignor',
      'ownership',
    );
  return (ofPieces && !clues.follows('dearest', 'sale')) ||
    !(clues.has('sale', 'payment') || clues.says('purchases?|achats?'))
    ? 'piecesSold'
    : 'revenue';
}

/** The figure that a question asks for. Every word must be accounted for. */
export function readQuery(clues: Clues, today: string): Query {
  if (clues.unknown.length > 0) {
    throw new Unclear(
      unclear.unknownWords({ words: clues.unknown.slice(0, 3) }),
    );
  }
  let measure = chooseMeasure(clues);
  const shape = chooseShape(clues, measure);
  if (shape.kind === 'records') measure = listedMeasure(clues, measure);

  clues.take('howMuch', 'howMany', 'total', 'list', 'show', 'which', 'what');
  if (
    measures[measure].source !== 'shop' &&
    clues.hasFilter(
      'consignor',
      'staff',
      'customer',
      'supplier',
      'brand',
      'method',
    )
  )
    clues.take('per');
  if (clues.unused.length > 0 || clues.numbers.length > 0) {
    throw new Unclear(unclear.wordsDoNotFit());
  }

  const [said] = clues.periods;
  const meansNow =
    said?.from === today &&
    !said.hours &&
    !hasPeriod(measure) &&
    shape.kind !== 'comparison';
  const query = {
    measure,
    period: meansNow ? null : (said ?? null),
    filters: clues.filters,
    shape,
  };
  checkQuery(query);
  checkDoubts(clues, query);
  const isByMethod =
    query.filters.method || ('by' in shape && shape.by === 'method');
  const asksForMoney =
    measure === 'revenue' &&
    isByMethod &&
    shape.kind !== 'records' &&
    shape.kind !== 'share' &&
    !clues.says(
      'sales?|sell|sold|revenue|turnover|ventes?|vendue?s?|ca|affaires',
    );
  return asksForMoney ? { ...query, measure: 'moneyTaken' } : query;
}
