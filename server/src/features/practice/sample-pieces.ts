import { randomUUID } from 'node:crypto';

import { condition, type ItemDraft } from '@consign/domain/items/schemas';
import { english, type Translator } from '@consign/domain/language/translator';
import type { Garment } from '@consign/domain/photos/garments/draw';
import type { Seller } from '@consign/domain/police-register/schemas';

import type { Dice } from './dice';
import {
  type ColourName,
  type GarmentName,
  sampleTitle,
} from './sample-titles';

const clothes = ['XS', 'S', 'M', 'M', 'L', '36', '38', '40', '42'];
const waists = ['W27', 'W28', 'W29', 'W30', 'W32'];
const feet = ['36', '37', '38', '39', '40', '41'];
const french = [
  'Sézane',
  'Sézane',
  'Maje',
  'Sandro',
  'A.P.C.',
  'Agnès b.',
  'COS',
  'Zara',
  '',
];

type Range = [
  kind: Garment['kind'],
  euros: number,
  titles: GarmentName[],
  sizes: string[],
  brands: string[],
];

const ranges: Range[] = [
  [
    'coat',
    110,
    ['wool coat', 'trench coat', 'duffle coat'],
    clothes,
    [...french, 'Burberry'],
  ],
  [
    'jacket',
    70,
    ['denim jacket', 'tweed jacket', 'linen blazer'],
    clothes,
    [...french, 'Levi’s'],
  ],
  [
    'shirt',
    32,
    ['silk blouse', 'poplin shirt', 'lace blouse'],
    clothes,
    french,
  ],
  [
    'tshirt',
    15,
    ['cotton T-shirt', 'linen top'],
    clothes,
    ['Petit Bateau', 'Saint James', 'COS'],
  ],
  [
    'sweater',
    48,
    ['mohair cardigan', 'cashmere jumper', 'merino roll neck'],
    clothes,
    french,
  ],
  ['dress', 58, ['wrap dress', 'midi dress', 'tea dress'], clothes, french],
  ['skirt', 30, ['pleated skirt', 'corduroy skirt'], clothes, french],
  [
    'trousers',
    38,
    ['501 jeans', 'straight jeans', 'cord trousers'],
    waists,
    ['Levi’s'],
  ],
  [
    'bag',
    95,
    ['leather bag', 'suede shoulder bag'],
    [''],
    ['Longchamp', 'Polène', 'Sézane'],
  ],
  [
    'shoes',
    55,
    ['loafers', 'ballet flats'],
    feet,
    ['Repetto', 'Jonak', 'Sézane'],
  ],
  [
    'boots',
    80,
    ['ankle boots', 'riding boots'],
    feet,
    ['Jonak', 'Dr. Martens', 'Sézane'],
  ],
  ['scarf', 22, ['silk scarf', 'wool scarf'], [''], ['', '', 'Agnès b.']],
];

const colors = Object.entries({
  Camel: '#b08a5a',
  Navy: '#27385f',
  Black: '#2b2b2e',
  Burgundy: '#7d2638',
  Sage: '#86a383',
  Cream: '#e3d5b8',
  Rust: '#b4552d',
  Blue: '#4f7cb3',
  Mustard: '#d1a02f',
  Pink: '#d98c9f',
  Green: '#2f6147',
  Grey: '#8b8d93',
}) as [ColourName, string][];

const patterned = new Set([
  'shirt',
  'tshirt',
  'sweater',
  'dress',
  'skirt',
  'scarf',
]);

export const sampleSeller = (i18n: Translator): Seller => ({
  name: 'Odile Garnier',
  address: '4 rue des Tanneurs, 69005 Lyon',
  documentType: i18n.t('Identity card'),
  documentNumber: 'SAMPLE-0000',
  documentDate: '2022-03-14',
  documentIssuer: 'Préfecture du Rhône',
});

/** A believable piece, consigned about half of the time, and how to draw it. */
export function samplePiece(
  dice: Dice,
  consignorIds: readonly string[],
  i18n = english,
): { draft: ItemDraft; garment: Garment } {
  const [kind, euros, titles, sizes, brands] = dice.pick(ranges);
  const [colorName, color] = dice.pick(colors);
  const salePrice = Math.round((euros * dice.between(60, 150)) / 100) * 100;
  const draft: ItemDraft = {
    id: randomUUID(),
    title: sampleTitle(i18n.language, colorName, dice.pick(titles)),
    brand: dice.pick(brands),
    size: dice.pick(sizes),
    condition: dice.pick([
      ...condition.options,
      'very_good',
      'very_good',
      'good',
    ]),
    salePrice,
    labelPrintedPrice: salePrice,
    ...(dice.chance(0.5)
      ? { consignorId: dice.pick(consignorIds) }
      : {
          purchasePrice:
            Math.round((salePrice * dice.between(25, 45)) / 5000) * 50,
          vatScheme: dice.chance(0.1) ? 'standard' : null,
          entry: { seller: sampleSeller(i18n), paidBy: 'transfer' },
        }),
  };
  const pattern =
    patterned.has(kind) && dice.chance(0.45)
      ? dice.pick(['stripes', 'checks', 'dots'] as const)
      : 'plain';
  return { draft, garment: { kind, color, pattern } };
}
