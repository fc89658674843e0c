import type { Clues } from '../language/clues';
import type { Measure } from '../query';

import { consignorMeasure } from './consignors';
import { entryMeasure, purchaseMeasure, stockMeasure } from './pieces';
import { salesMeasure } from './sales';
import { shopMeasure } from './shop';
import { noSubject } from './signs';

/**
 * Each gives its measure and takes the clues that this explains, or gives null.
 * The more particular subjects come first: "sales waiting for payment" is not about takings.
 */
const readers = [
  shopMeasure,
  consignorMeasure,
  purchaseMeasure,
  entryMeasure,
  stockMeasure,
  salesMeasure,
];

export function chooseMeasure(clues: Clues): Measure {
  for (const read of readers) {
    const measure = read(clues);
    if (measure) return measure;
  }
  throw noSubject();
}
