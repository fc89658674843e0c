import { translatorFor } from '@consign/domain/language/translators';

import type { Letterhead } from '../letterhead';

import { centred, line, pair, rule, shopSlip, type Slip } from './slip';

/** Shows at a glance whether a printer has the right width and characters. */
export function testSlip(shop: Letterhead): Slip {
  const i18n = translatorFor(shop.language);
  return shopSlip(shop, i18n.t('Printer test'), [
    rule,
    pair(i18n.t('This fits on one line'), i18n.money(123_450)),
    line(i18n.t('Accents: é è à ç ô ü ñ œ')),
    rule,
    { kind: 'barcode', code: '0000000000000000' },
    centred(
      i18n.t(
        'If the rules above spill onto a second line, choose narrower paper.',
      ),
    ),
  ]);
}
