import type { Clues } from '../language/clues';
import type { Measure } from '../query';

import { aboutPieces, noSubject } from './signs';

/** Parcels, labels, lots, the register and other things that stand by themselves. */
export function shopMeasure(clues: Clues): Measure | null {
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
    clues.take('piece', 'label');
    return 'labelsToReprint';
  }
  if (clues.take('reserved')) {
    clues.take('piece');
    return clues.says('reserved') ? 'piecesReserved' : 'piecesHeld';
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
    if (aboutPieces(clues)) throw noSubject();
    clues.take('buy', 'spend', 'cost', 'pay', 'value', 'enter');
    return clues.has('howMany') ? 'lotCount' : 'lotTotal';
  }
  return null;
}
