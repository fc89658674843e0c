import type { Clues } from '../language/clues';
import type { Measure } from '../query';
import type { Concept } from '../vocabulary/concepts';

import { mentions, saysMoney, twoSubjects } from './signs';

const bare: Concept[] = [
  'consignor',
  'howMany',
  'total',
  'list',
  'show',
  'who',
  'which',
];

function balanceMeasure(clues: Clues): Measure {
  clues.take('owe', 'payout', 'payment', 'pay', 'pending');
  // In "left to pay" and "money owed", these words say nothing more.
  if (!clues.says('stock|inventory')) clues.take('stock');
  if (saysMoney(clues)) clues.take('earn');

  const [now, later] = [clues.take('toPay'), clues.take('dueLater')];
  if (now && later && clues.says('and|et|plus')) return 'owed';
  if (now && later && clues.has('compare')) throw twoSubjects();
  if (later) return 'dueLater';
  const onlyOwed =
    clues.says('due to') && !clues.says('now|today|currently|pay|paid');
  return (now && !onlyOwed) || clues.says('owe .*payable|maintenant.* payer')
    ? 'toPay'
    : 'owed';
}

/** How many consignors there are, what they are owed, and what they were paid. */
export function consignorMeasure(clues: Clues): Measure | null {
  if (
    clues.has('consignor') &&
    clues.concepts.every(concept => bare.includes(concept))
  ) {
    clues.take('consignor', 'who');
    return 'consignorCount';
  }
  if (clues.has('vat')) return null;
  if (clues.has('owe', 'toPay', 'dueLater')) return balanceMeasure(clues);

  const paidToOne =
    mentions(clues, 'consignor') &&
    clues.has('pay', 'payment') &&
    !clues.has('sale', 'sell', 'piece');
  if (!clues.has('payout') && !paidToOne) return null;
  clues.take('payout', 'pay', 'payment', 'earn', 'value');
  return clues.has('howMany') && !clues.follows('howMany', 'consignor')
    ? 'payoutCount'
    : 'payoutTotal';
}
