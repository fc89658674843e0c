import { formatMoney } from '@consign/domain/money/format';

import type { Letterhead } from '../letterhead';

import { centred, line, pair, rule, shopSlip, type Slip } from './slip';

/** Shows at a glance whether a printer has the right width and characters. */
export const testSlip = (shop: Letterhead): Slip =>
  shopSlip(shop, 'Printer test', [
    rule,
    pair('This fits on one line', formatMoney(123_450, shop.language)),
    line('Accents: é è à ç ô ü ñ œ'),
    rule,
    { kind: 'barcode', code: '0000000000000000' },
    centred(
      'If the rules above spill onto a second line, choose narrower paper.',
    ),
  ]);
