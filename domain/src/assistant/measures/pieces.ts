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

const aboutSelling = (clues: Clues) =>
  mentions(clues, 'customer') ||
  clues.has(
    'sell',
    'sale',
    'revenue',
    'bestSeller',
    'refund',
    'returned',
    'vat',
    'margin',
    'commission',
    'discount',
    'costOfSales',
  );

/** What the shop bought for itself. Customers buy too, and that is a sale. */
export function purchaseMeasure(clues: Clues): Measure | null {
  if (aboutSelling(clues)) return null;
  const fromSupplier = mentions(clues, 'supplier');
  const isBalance = clues.has('stock', 'value') && clues.periods.length === 0;
  const bought =
    clues.has('buy', 'spend') ||
    (!isBalance &&
      (fromSupplier ||
        (clues.has('pay') &&
          (aboutPieces(clues) ||
            clues.has('stock') ||
            clues.hasFilter('brand'))) ||
        (clues.has('cost') && clues.says('purchase|buying|achat'))));
  const whoBought =
    clues.has('who') && !fromSupplier && !clues.says('from|chez');
  if (!bought || whoBought) return null;
  if (saysUnsold(clues) || clues.says('(?:in|en|current) stock'))
    throw noSubject();

  clues.take(
    'buy',
    'spend',
    'pay',
    'cost',
    'piece',
    'stock',
    'value',
    'price',
    'earn',
    'enter',
  );
  if (!clues.has('day', 'week', 'month') && clues.take('average')) {
    if (clues.follows('per', 'piece')) clues.take('per');
    return 'averagePurchase';
  }
  return clues.has('howMany') || ranksByCount(clues, 'piece')
    ? 'piecesBought'
    : 'purchases';
}

/** Pieces that came into stock, bought or consigned. */
export function entryMeasure(clues: Clues): Measure | null {
  if (aboutSelling(clues) || clues.hasFilter('method') || clues.has('payment'))
    return null;
  const cameIn =
    aboutPieces(clues) &&
    clues.says('(?:came|come|bring|brought|got|get) in|rentree?s?') &&
    !clues.has('howMuch');
  const entered =
    clues.has('enter') &&
    (aboutPieces(clues) ||
      clues.has('stock', 'howMany', 'what', 'list', 'show'));
  if (!cameIn && !entered) return null;
  if (saysUnsold(clues)) throw noSubject();
  clues.take('enter', 'piece', 'stock', 'earn');
  return 'piecesEntered';
}

/** "How many coats do I have" is about stock without saying so. */
function impliesStock(clues: Clues, today: boolean): boolean {
  if (clues.has('earn', 'pay', 'payment') || clues.hasFilter('method', 'staff'))
    return false;
  const saysHave = clues.says(
    '(?:do|have) (?:i|we) (?:still )?(?:have|got)|(?:are|is) there|ai je|j ai|avons|on a|a t on|y a|(?:has|have|with|a|ont|avec) (?:the |le )?(?:most|fewest|least|plus|moins)',
  );
  if (clues.periods.length > 0 && !(today && clues.says('do (?:i|we) have')))
    return false;
  // "Top items" and "average selling price" are about what was sold.
  const isRanked =
    clues.has('top', 'bottom', 'popular', 'unpopular') &&
    !clues.has('price', 'value', 'cost');
  if (!saysHave && (isRanked || (clues.has('average') && clues.has('retail'))))
    return false;
  if (aboutPieces(clues) || clues.has('price', 'retail', 'cost')) return true;
  const ofKind =
    clues.has('brand', 'size') ||
    clues.hasFilter('brand', 'size', 'condition', 'ownership');
  return ofKind && (saysHave || clues.has('howMany', 'value'));
}

/** What is on sale now. */
export function stockMeasure(clues: Clues): Measure | null {
  if (aboutSelling(clues)) return null;
  if (
    !clues.has('stock') &&
    !clues.hasFilter('age') &&
    !impliesStock(clues, clues.says('today'))
  )
    return null;

  clues.take('stock', 'piece');
  if (clues.take('howLong')) {
    clues.take('average');
    return 'stockAge';
  }
  const inMoney = saysMoney(clues);
  if (inMoney) clues.take('earn');
  const priced = clues.take('price', 'retail', 'value');
  if (clues.take('cost', 'pay')) {
    if (clues.has('retail', 'howMany') || clues.hasFilter('title', 'sku')) {
      throw new Unclear(unclear.priceOrCost());
    }
    return 'stockCost';
  }
  if (priced && clues.take('average')) return 'stockAveragePrice';
  if (clues.has('howMany') && !inMoney) {
    if (priced && !clues.hasFilter('price')) throw twoSubjects();
    return 'stockCount';
  }
  const asksAmount = clues.says(
    'montant|how much (?:is|are)(?! (?:in|left|there))',
  );
  return priced || inMoney || asksAmount ? 'stockValue' : 'stockCount';
}
