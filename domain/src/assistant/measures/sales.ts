import type { Clues } from '../language/clues';
import { type Measure, Unclear } from '../query';
import { unclear } from '../unclear';

import {
  aboutPieces,
  mentions,
  noSubject,
  ranksByCount,
  saysMoney,
  saysUnsold,
  twoSubjects,
} from './signs';

function refundMeasure(clues: Clues): Measure | null {
  if (!clues.take('refund', 'returned')) return null;
  if (clues.has('sell')) throw twoSubjects();
  if (aboutPieces(clues) && !clues.has('howMuch', 'value'))
    return 'piecesRefunded';
  return clues.has('howMany') || ranksByCount(clues, 'refund')
    ? 'refundCount'
    : 'refundTotal';
}

const partsOfPrice = [
  'vat',
  'margin',
  'commission',
  'consignorShare',
  'costOfSales',
  'discount',
] as const;

/** VAT, margin and the other parts into which a price is divided. */
function partMeasure(clues: Clues): Measure | null {
  const part = partsOfPrice.find(concept => clues.has(concept));
  if (!part) {
    if (clues.has('sell') && clues.says('cost (?:me|us)') && clues.take('cost'))
      return 'costOfSales';
    if (clues.take('beforeRefunds')) return 'grossRevenue';
    return clues.take('withoutVat') ? 'revenueWithoutVat' : null;
  }
  // "Combien de TVA" asks for an amount, but "how many discounts" does not.
  if (
    clues.says('how many|number|nombre') ||
    (clues.has('howMany') && clues.has('piece'))
  )
    throw noSubject();
  clues.take(part, 'enter');
  if (part === 'vat') clues.take('owe', 'toPay');
  if (part === 'margin' && clues.take('share')) {
    clues.take('average');
    return 'marginRate';
  }
  return part === 'discount' ? 'discounts' : part;
}

/** On a consigned piece, what the consignor earns and what the shop earns are not its price. */
function earningsMeasure(clues: Clues): Measure | null {
  const consigned =
    mentions(clues, 'consignor') ||
    clues.filters.ownership?.join() === 'consigned';
  if (!consigned || clues.has('howMany', 'revenue')) return null;
  if (
    clues.says(
      '(?:i|we) (?:have )?earn(?:ed)?|earn(?:ed|s)? (?:me|us)|(?:ai je|j ai|avons nous) gagne',
    )
  )
    return 'commission';
  if (
    clues.says('(?:i|we) (?:have )?(?:make|made) (?:from|on|off)') &&
    !clues.has('sale')
  ) {
    throw new Unclear(unclear.salesOrCommission());
  }
  return clues.says(
    'earn|earned|earns|gagne|touche|(?:_|consignors?) (?:make|made)(?! (?:me|us|for|in sales))',
  )
    ? 'consignorShare'
    : null;
}

const averageOverWhat = () => new Unclear(unclear.averageOverWhat());

/** An average per sale or per piece. One per day is a shape of any measure. */
function averageMeasure(clues: Clues): Measure | null {
  const perSale =
    clues.follows('per', 'sale') ||
    (clues.follows('per', 'customer') && clues.has('average'));
  if (perSale && (clues.has('average') || aboutPieces(clues))) {
    clues.take('average', 'per', 'customer');
    return aboutPieces(clues) ? 'piecesPerSale' : 'averageSale';
  }
  if (!clues.has('average')) return null;
  const ofSale = clues.says(
    'baskets?|paniers?|ticket|receipt|transaction|order|spends?|depensent|depense|sale(?! price)|vente(?<!de vente)',
  );
  const overTime = (['day', 'week', 'month'] as const).some(
    unit => clues.follows('per', unit) || clues.follows('average', unit),
  );
  if (overTime && (!ofSale || clues.has('howMany'))) return null;

  clues.take('average');
  if (ofSale && aboutPieces(clues) && clues.has('howMany'))
    return 'piecesPerSale';
  if (clues.has('howMany')) throw averageOverWhat();
  if (ofSale) {
    if (clues.says('(?:basket|sale|order|transaction) size|size of'))
      clues.take('size');
    return 'averageSale';
  }
  if (clues.follows('per', 'piece')) clues.take('per');
  if (
    aboutPieces(clues) ||
    clues.has('price', 'retail') ||
    clues.hasFilter('brand')
  )
    return 'averagePiece';
  if (clues.has('sale') && clues.has('value', 'howMuch')) return 'averageSale';
  throw averageOverWhat();
}

function countMeasure(clues: Clues): Measure | null {
  const inMoney =
    clues.has('revenue', 'value', 'price', 'retail') || saysMoney(clues);
  if (ranksByCount(clues, 'piece')) return 'piecesSold';
  if (ranksByCount(clues, 'sale')) return 'saleCount';
  if (
    clues.has('share') &&
    clues.says(
      'of (?:\\w+ )?(?:transactions|receipts|customers)|des (?:transactions|tickets|cliente?s)',
    )
  )
    return 'saleCount';
  if (clues.has('popular', 'unpopular') && !inMoney) {
    return clues.has('brand', 'size', 'condition', 'piece', 'consignor')
      ? 'piecesSold'
      : 'saleCount';
  }
  if (!clues.has('howMany')) {
    const piecesSold =
      aboutPieces(clues) &&
      clues.has('sell') &&
      !clues.has('howMuch', 'top', 'bottom', 'dearest', 'cheapest', 'sale');
    return piecesSold && !inMoney ? 'piecesSold' : null;
  }
  // "Combien de chiffre d'affaires" counts nothing.
  if (
    clues.follows('howMany', 'revenue') ||
    (saysMoney(clues) && !clues.has('sale', 'piece'))
  )
    return null;
  if (clues.says('combien de? (?:liquide|cash|especes|cb)')) return null;
  if (clues.has('howMuch') || (inMoney && !clues.hasFilter('price')))
    throw twoSubjects();
  if (clues.follows('howMany', 'sale') || clues.follows('howMany', 'payment'))
    return 'saleCount';
  if (aboutPieces(clues) && clues.has('sell', 'sale', 'buy'))
    return 'piecesSold';
  if (
    !aboutPieces(clues) &&
    clues.has('sale', 'payment', 'customer', 'pay', 'buy')
  )
    return 'saleCount';
  if (clues.has('sell'))
    return clues.says('times|fois') ? 'saleCount' : 'piecesSold';
  throw noSubject();
}

export function salesMeasure(clues: Clues): Measure | null {
  const selling = clues.take(
    'sell',
    'sale',
    'revenue',
    'earn',
    'bestSeller',
    'payment',
    'pay',
    'spend',
  );
  clues.take('value', 'price', 'retail', 'piece');
  if (clues.has('who') || mentions(clues, 'customer')) clues.take('buy');
  if (clues.hasFilter('method')) clues.take('enter');
  // "Consigned stock sold", but not "stock left".
  if (
    !saysUnsold(clues) &&
    !clues.says('(?:in|en) stock') &&
    (selling || clues.hasFilter('ownership'))
  )
    clues.take('stock');

  const measure =
    refundMeasure(clues) ??
    partMeasure(clues) ??
    earningsMeasure(clues) ??
    averageMeasure(clues) ??
    countMeasure(clues);
  if (measure) return measure;
  // Credit notes that were given out are no part of what was paid with them.
  if (
    clues.filters.method?.join() === 'credit_note' &&
    clues.has('pay', 'payment', 'sale')
  )
    return 'grossRevenue';
  const implied =
    clues.periods.length > 0 &&
    !aboutPieces(clues) &&
    clues.has('howMuch', 'total', 'compare');
  const ranked =
    clues.has('top', 'bottom', 'method') ||
    clues.hasFilter('method') ||
    mentions(clues, 'customer') ||
    clues.has('staff');
  return selling || implied || ranked ? 'revenue' : null;
}
