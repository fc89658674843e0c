import { entryDay } from '../items/entry-day';
import { beforeStaffEdits, lowestPrice } from '../items/past-prices';
import type { Item } from '../items/schemas';
import { brandKey } from '../items/suggested-price';
import { percentOf } from '../money/arithmetic';
import type { Offer } from '../sales/schemas';
import { addDays, shopDay } from '../time/shop-time';

import { type Promotion, promotionStatus } from './schemas';

/** Code de la consommation, L112-1-1. */
const REFERENCE_DAYS = 30;

export type PricedPiece = Pick<
  Item,
  | 'id'
  | 'brand'
  | 'consignorId'
  | 'salePrice'
  | 'pastPrices'
  | 'createdAt'
  | 'depositedOn'
>;

interface Rule {
  promotion: Promotion;
  lastDay: string;
  covers: (piece: PricedPiece, brand: string) => boolean;
}

function ruleOf(promotion: Promotion, timeZone: string): Rule {
  const { consignorId, enteredBefore, itemIds, to, stoppedOn } = promotion;
  const wanted = promotion.brand === null ? null : brandKey(promotion.brand);
  const chosen = itemIds && new Set(itemIds);
  return {
    promotion,
    lastDay: stoppedOn && stoppedOn < to ? stoppedOn : to,
    covers: (piece, brand) =>
      (wanted === null || wanted === brand) &&
      (consignorId === null || consignorId === piece.consignorId) &&
      (chosen === null || chosen.has(piece.id)) &&
      (!enteredBefore || entryDay(piece, timeZone) < enteredBefore),
  };
}

/** The first day of a run of growing reductions, which all keep one reference price. */
function reductionStart(best: Promotion, earlier: readonly Rule[]): string {
  const before = earlier.find(
    ({ promotion, lastDay }) =>
      promotion.startsOn < best.startsOn &&
      promotion.percent <= best.percent &&
      lastDay >= addDays(best.startsOn, -1),
  );
  return before ? reductionStart(before.promotion, earlier) : best.startsOn;
}

/** What a piece costs today. Make it once, and ask it about any number of pieces. */
export type PriceList = (piece: PricedPiece) => Offer;

/** The till and the server both apply promotions with this. */
export function priceList(
  promotions: readonly Promotion[],
  today: string,
  timeZone: string,
): PriceList {
  const begun = promotions
    .filter(each => each.startsOn <= today)
    .map(each => ruleOf(each, timeZone))
    .filter(rule => rule.promotion.startsOn <= rule.lastDay)
    .sort(
      ({ promotion: a }, { promotion: b }) =>
        b.percent - a.percent ||
        (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1),
    );
  const running = begun.filter(
    rule => promotionStatus(rule.promotion, today) === 'running',
  );

  /** The lowest that the piece was offered at, from 30 days before the reduction. */
  function referencePrice(piece: PricedPiece, brand: string, best: Promotion) {
    const earlier = begun.filter(
      rule =>
        rule.promotion.startsOn <= best.startsOn &&
        rule.promotion !== best &&
        rule.covers(piece, brand),
    );
    const start = reductionStart(best, earlier);
    const since = addDays(start, -REFERENCE_DAYS);
    let lowest = lowestPrice(piece, since, today);
    for (const { promotion, lastDay } of earlier) {
      if (promotion.startsOn >= start || lastDay < since) continue;
      if (shopDay(piece.createdAt, timeZone) > lastDay) continue;
      const from = promotion.startsOn > since ? promotion.startsOn : since;
      const price = lowestPrice(piece, from, lastDay);
      lowest = Math.min(lowest, price - percentOf(price, promotion.percent));
    }
    return lowest;
  }

  const brandOf = (piece: PricedPiece) =>
    running.length > 0 ? brandKey(piece.brand) : '';
  const bestFor = (piece: PricedPiece, brand: string) =>
    running.find(rule => rule.covers(piece, brand))?.promotion;

  /** What staff took off the promoted price, by a lower price or by editing the piece into a promotion. */
  function staffMarkdown(piece: PricedPiece, best: Promotion | undefined) {
    const before = beforeStaffEdits(piece, today);
    if (before === piece) return 0;
    const percent = best?.percent ?? 0;
    // The part of today's promotion that the piece would have had anyway.
    const had = Math.min(
      percent,
      bestFor(before, brandOf(before))?.percent ?? 0,
    );
    const lowered = before.salePrice - piece.salePrice;
    const gained =
      percentOf(piece.salePrice, percent) - percentOf(piece.salePrice, had);
    return lowered - percentOf(lowered, had) + gained;
  }

  return piece => {
    const brand = brandOf(piece);
    const best = bestFor(piece, brand);
    return {
      listPrice: piece.salePrice,
      staffMarkdown: staffMarkdown(piece, best),
      promotion: best
        ? {
            id: best.id,
            name: best.name,
            percent: best.percent,
            borneBy: best.borneBy,
            referencePrice: referencePrice(piece, brand, best),
          }
        : null,
    };
  };
}
