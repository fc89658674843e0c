import { type Measure, Unclear } from '../query';

import type { Clues } from './clues';

const NO_SUBJECT = 'I could not tell which figure you want.';

/** A kind of piece stands for "pieces": "how many coats", "how many Sézane". */
const aboutPieces = (clues: Clues) =>
  clues.has('piece') || clues.hasFilter('title', 'sku');

const counting = (clues: Clues) => clues.has('howMany');

/** Whether a ranking is by how many rather than how much: "most pieces", "busiest". */
const ranksByCount = (clues: Clues, noun: 'piece' | 'sale') =>
  new RegExp(
    `(?:most|fewest|least|plus de?|moins de?) (?:\\S+ )?(?:${noun === 'piece' ? 'items|pieces|articles|things' : 'sales|transactions|ventes'})`,
  ).test(clues.text);

function shopMeasure(clues: Clues): Measure | null {
  if (clues.take('parcel')) {
    clues.take('ready', 'pending', 'earn');
    return 'parcelsReady';
  }
  if (clues.take('toReceive')) {
    clues.take('piece', 'sale', 'buy', 'pending', 'stock');
    delete clues.filters.marketplace;
    return 'ordersToReceive';
  }
  if (clues.take('reprint')) {
    clues.take('piece');
    if (!/re(?:print|label|imprimer)/.test(clues.text))
      throw new Unclear(NO_SUBJECT);
    return 'labelsToReprint';
  }
  if (clues.take('drawer')) {
    clues.take('earn');
    if (clues.filters.method?.join() === 'cash') delete clues.filters.method;
    return 'drawerCash';
  }
  if (clues.has('pending') && clues.has('sale') && !clues.has('consignor')) {
    clues.take('pending', 'sale', 'payment');
    return 'pendingSales';
  }
  if (clues.take('lot')) {
    if (aboutPieces(clues)) throw new Unclear(NO_SUBJECT);
    clues.take('buy', 'spend', 'cost', 'pay', 'value', 'enter');
    return counting(clues) ? 'lotCount' : 'lotTotal';
  }
  return null;
}

function consignorMeasure(clues: Clues): Measure | null {
  if (clues.has('vat')) return null;
  if (clues.has('owe', 'toPay', 'dueLater')) {
    clues.take('owe', 'payout', 'payment', 'pay', 'pending');
    // "Left to pay" and "money owed".
    if (!/stock|inventory/.test(clues.text)) clues.take('stock');
    if (/money|argent/.test(clues.text)) clues.take('earn');
    if (
      clues.has('toPay') &&
      /(?:to pay|due|a payer).* (?:and|et|plus) |(?: and| et) .*(?:to pay|a payer)/.test(
        clues.text,
      ) &&
      clues.has('dueLater')
    ) {
      throw new Unclear(
        'Ask what is owed in all, what is to pay now, or what is due later.',
      );
    }
    if (clues.take('dueLater')) {
      clues.take('toPay');
      return 'dueLater';
    }
    return clues.take('toPay') ? 'toPay' : 'owed';
  }
  const toConsignor = clues.has('consignor') || clues.hasFilter('consignor');
  if (
    clues.has('payout') ||
    (toConsignor &&
      clues.has('pay', 'payment') &&
      !clues.has('sale', 'sell', 'piece'))
  ) {
    clues.take('payout', 'pay', 'payment', 'earn', 'value');
    return counting(clues) && !clues.follows('howMany', 'consignor')
      ? 'payoutCount'
      : 'payoutTotal';
  }
  return null;
}

function purchaseMeasure(clues: Clues): Measure | null {
  const byCustomer = clues.has('customer') || clues.hasFilter('customer');
  if (byCustomer || clues.has('sell', 'sale', 'revenue', 'margin', 'refund'))
    return null;
  const ofStock =
    clues.has('stock', 'value') &&
    clues.periods.length === 0 &&
    !clues.has('buy', 'spend');
  const paidFor =
    clues.has('pay') &&
    (aboutPieces(clues) ||
      clues.has('supplier') ||
      clues.hasFilter('supplier'));
  if (
    clues.has('buy', 'spend') ||
    paidFor ||
    (!ofStock &&
      (clues.has('supplier') ||
        clues.hasFilter('supplier') ||
        (clues.has('cost') && /purchase|buying|achat/.test(clues.text))))
  ) {
    if (
      clues.has('who') &&
      !clues.has('supplier') &&
      !/from|chez/.test(clues.text)
    )
      return null;
    if (
      /unsold|still|left|in stock|invendu|encore|en stock|reste/.test(
        clues.text,
      )
    )
      throw new Unclear(NO_SUBJECT);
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
    if (
      clues.has('average') &&
      !clues.has('day', 'week', 'month') &&
      clues.take('average')
    )
      return 'averagePurchase';
    return counting(clues) || ranksByCount(clues, 'piece')
      ? 'piecesBought'
      : 'purchases';
  }
  const broughtIn =
    aboutPieces(clues) &&
    /(?:came|come|bring|brought) in|rentre/.test(clues.text) &&
    !clues.has('howMuch');
  if (
    (clues.has('enter') &&
      (aboutPieces(clues) ||
        clues.has('stock', 'howMany', 'what', 'list', 'show')) &&
      !clues.hasFilter('method') &&
      !clues.has('payment')) ||
    broughtIn
  ) {
    if (/unsold|still|left|invendu|encore|reste/.test(clues.text))
      throw new Unclear(NO_SUBJECT);
    clues.take('enter', 'piece', 'stock', 'earn');
    return 'piecesEntered';
  }
  return null;
}

function stockMeasure(clues: Clues): Measure | null {
  if (
    clues.has(
      'sell',
      'sale',
      'revenue',
      'refund',
      'returned',
      'vat',
      'margin',
      'commission',
      'discount',
      'bestSeller',
      'customer',
      'spend',
      'buy',
    )
  )
    return null;
  const implied =
    !clues.has('earn', 'pay', 'payment') &&
    !clues.hasFilter('method', 'staff', 'customer') &&
    clues.periods.length === 0 &&
    (aboutPieces(clues) ||
      clues.has('price', 'retail', 'cost') ||
      (clues.has('howMany', 'value') &&
        (clues.has('brand', 'size') ||
          clues.hasFilter('brand', 'size', 'condition', 'ownership'))) ||
      (/(?:do|have) (?:i|we) (?:have|got)|ai je|j ai|avons/.test(clues.text) &&
        (clues.has('brand', 'size') ||
          clues.hasFilter('brand', 'size', 'condition', 'ownership'))));
  if (!clues.has('stock') && !clues.hasFilter('age') && !implied) return null;

  clues.take('stock', 'piece');
  const inMoney =
    /money|argent|€/.test(clues.text) && clues.take('earn', 'howMuch');
  if (clues.take('howLong')) {
    clues.take('average');
    return 'stockAge';
  }
  const priced = clues.take('price', 'retail', 'value');
  if (clues.has('cost')) {
    if (clues.has('retail') || clues.hasFilter('title', 'sku'))
      throw new Unclear('Ask for its price, or for its value at cost.');
    clues.take('cost');
    return 'stockCost';
  }
  if (priced && clues.take('average')) return 'stockAveragePrice';
  if (counting(clues) && !inMoney) {
    if (priced && !clues.hasFilter('price'))
      throw new Unclear('Please ask for one figure at a time.');
    return 'stockCount';
  }
  return priced ||
    inMoney ||
    (/montant|how much (?:is|are) /.test(clues.text) &&
      !/how much is (?:in|left|there)/.test(clues.text))
    ? 'stockValue'
    : 'stockCount';
}

function refundMeasure(clues: Clues): Measure {
  clues.take('refund', 'returned', 'value', 'earn', 'sale');
  if (aboutPieces(clues) && !clues.has('howMuch', 'value'))
    return 'piecesRefunded';
  return counting(clues) ? 'refundCount' : 'refundTotal';
}

function salesMeasure(clues: Clues): Measure | null {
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
  const valued = clues.take('value', 'price', 'retail');
  clues.take('piece');
  if (clues.has('customer', 'who') || clues.hasFilter('customer'))
    clues.take('buy');
  // "Consigned stock sold", but not "stock left".
  if (
    !/left|unsold|remain|in stock|reste|invendu|en stock/.test(clues.text) &&
    selling
  )
    clues.take('stock');
  if (clues.hasFilter('method') || clues.has('commission')) clues.take('enter');

  if (clues.has('refund', 'returned')) return refundMeasure(clues);
  const ofPrice = (
    ['vat', 'margin', 'commission', 'consignorShare', 'discount'] as const
  ).find(concept => clues.has(concept));
  if (ofPrice) {
    const countsSomething =
      counting(clues) &&
      (ofPrice === 'discount'
        ? /how many|nombre|number/.test(clues.text)
        : clues.has('sale', 'piece'));
    if (countsSomething) throw new Unclear(NO_SUBJECT);
    clues.take(ofPrice);
    if (ofPrice === 'vat') clues.take('owe', 'toPay');
    if (ofPrice === 'margin' && clues.take('share')) {
      clues.take('average');
      return 'marginRate';
    }
    return ofPrice === 'discount' ? 'discounts' : ofPrice;
  }
  if (clues.take('beforeRefunds')) return 'grossRevenue';
  if (clues.take('withoutVat')) return 'revenueWithoutVat';
  if (
    clues.hasFilter('consignor') &&
    /\b(?:_ (?:earn|earned|make|made)|_ a (?:t \w+ )?gagne|a gagne _)(?! (?:me|us|for))/.test(
      clues.text,
    )
  )
    return 'consignorShare';

  const perSale =
    clues.follows('per', 'sale') || clues.follows('per', 'customer');
  const overTime =
    clues.follows('per', 'day') ||
    clues.follows('per', 'week') ||
    clues.follows('per', 'month');
  const basket =
    /basket|panier|ticket|transaction|order|spend|depense|(?:average|typical) sale(?!s)|vente moyenne|d une vente/.test(
      clues.text,
    );
  if (perSale && (clues.has('average') || aboutPieces(clues))) {
    if (clues.follows('per', 'customer'))
      throw new Unclear(
        'I can give the average per sale, but not per customer.',
      );
    clues.take('average', 'per');
    return aboutPieces(clues) ? 'piecesPerSale' : 'averageSale';
  }
  if (clues.has('average') && (!overTime || (basket && !counting(clues)))) {
    if (counting(clues))
      throw new Unclear('An average over what? Try “per day” or “per sale”.');
    clues.take('average');
    if (clues.follows('per', 'piece')) clues.take('per');
    if (
      /basket size|size of (?:a|the|my) (?:basket|sale)|(?:sale|order|transaction) size/.test(
        clues.text,
      )
    )
      clues.take('size');
    if (basket) {
      clues.take('customer');
      return 'averageSale';
    }
    if (
      aboutPieces(clues) ||
      clues.has('price', 'retail') ||
      clues.hasFilter('brand')
    )
      return 'averagePiece';
    if (clues.has('sale') && valued) return 'averageSale';
    throw new Unclear('An average over what? Try “per day” or “per sale”.');
  }

  const inMoney =
    clues.has('revenue') || valued || /money|argent|€/.test(clues.text);
  if (ranksByCount(clues, 'piece')) return 'piecesSold';
  if (ranksByCount(clues, 'sale')) return 'saleCount';
  if (clues.has('popular', 'unpopular') && !inMoney) {
    return clues.has('brand', 'size', 'condition', 'piece', 'consignor')
      ? 'piecesSold'
      : 'saleCount';
  }
  if (
    counting(clues) &&
    !clues.has('revenue') &&
    !/combien d(?:e)? .*(?:argent|€)/.test(clues.text)
  ) {
    if (clues.has('howMuch') || valued)
      throw new Unclear('Please ask for one figure at a time.');
    if (clues.follows('howMany', 'sale') || clues.follows('howMany', 'payment'))
      return 'saleCount';
    if (aboutPieces(clues))
      return clues.has('sell', 'sale', 'buy') ? 'piecesSold' : null;
    if (clues.has('sale', 'payment', 'customer')) return 'saleCount';
    return clues.has('sell') ? 'piecesSold' : null;
  }
  if (counting(clues) && clues.has('sale', 'piece'))
    throw new Unclear('Please ask for one figure at a time.');
  if (
    aboutPieces(clues) &&
    clues.has('sell') &&
    !inMoney &&
    !clues.has('howMuch', 'top', 'bottom', 'dearest', 'cheapest', 'sale')
  )
    return 'piecesSold';
  const implied =
    clues.periods.length > 0 &&
    !aboutPieces(clues) &&
    clues.has('howMuch', 'total', 'compare');
  const ranked =
    clues.has('top', 'bottom', 'customer', 'method', 'staff') ||
    clues.hasFilter('method');
  return selling || implied || ranked ? 'revenue' : null;
}

/** Which figure a question asks for. The more particular subjects are tried first. */
export function chooseMeasure(clues: Clues): Measure {
  const onlyConsignors =
    clues.has('consignor') &&
    clues.concepts.every(
      concept =>
        [
          'consignor',
          'howMany',
          'total',
          'list',
          'show',
          'who',
          'which',
        ].includes(concept) ||
        (concept === 'enter' && /regist/.test(clues.text)),
    );
  if (onlyConsignors) {
    clues.take('consignor', 'enter', 'who');
    return 'consignorCount';
  }
  const measure =
    shopMeasure(clues) ??
    consignorMeasure(clues) ??
    purchaseMeasure(clues) ??
    stockMeasure(clues) ??
    salesMeasure(clues);
  if (!measure) throw new Unclear(NO_SUBJECT);
  return measure;
}
