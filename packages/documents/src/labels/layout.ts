import type { Shop } from '@consign/domain/accounts/schemas';
import type { Item } from '@consign/domain/items/schemas';
import { translatorFor } from '@consign/domain/language/translators';
import { facts } from '@consign/domain/text/facts';

import { shorten, textWidth } from '../font/measure';
import { barcodeMarks, canEncode } from '../page/barcode';
import {
  type BoxMark,
  MM,
  type Page,
  type TextMark,
  textMark,
} from '../page/page';

import { type LabelFormatId, labelFormats } from './formats';

export type LabelItem = Pick<
  Item,
  'sku' | 'title' | 'brand' | 'size' | 'salePrice'
> & {
  /** The number of its police register line, once it has one. */
  registerSeq?: number | null;
  consignorNumber?: string | null;
  /** The day when it entered stock. */
  enteredOn?: string;
};

export interface LabelOptions {
  format: LabelFormatId;
  shop: Pick<Shop, 'name' | 'language' | 'practice'>;
}

const MARGIN = 2 * MM;
const GAP = 1.5 * MM;

/** One label. It loads no PDF code, so a preview can draw it. */
export function layoutLabel(
  item: LabelItem,
  { format, shop }: LabelOptions,
): Page<TextMark | BoxMark> {
  const width = labelFormats[format].width * MM;
  const height = labelFormats[format].height * MM;
  const inner = width - 2 * MARGIN;
  const right = width - MARGIN;
  const scale = Math.min(height / (32 * MM), width / (50 * MM));
  const titleStyle = { size: 9 * scale, bold: true };
  const factStyle = { size: 8 * scale };
  const footStyle = { size: 6.5 * scale };

  const i18n = translatorFor(shop.language);
  const price = i18n.money(item.salePrice);
  const fittingSize = (0.7 * inner) / textWidth(price, { size: 1, bold: true });
  const priceStyle = { size: Math.min(17 * scale, fittingSize), bold: true };
  const factRoom = inner - textWidth(price, priceStyle) - GAP;
  const size = item.size && i18n.t('Size {size}', { size: item.size });

  const titleY = MARGIN + titleStyle.size * 0.85;
  const brandY = titleY + 11 * scale;
  const sizeY = brandY + 9.5 * scale;
  const { registerSeq: seq, consignorNumber: number, enteredOn } = item;
  const origin = facts(
    seq ? i18n.t('No. {seq}', { seq }) : null,
    enteredOn?.slice(2).split('-').reverse().join('/'),
    number && i18n.t('Cons. {number}', { number }),
  );
  const originY = height - MARGIN;
  const footY = originY - (origin ? 1.1 * footStyle.size : 0);
  const barsY = sizeY + 5 * scale;

  const sku = shorten(item.sku, inner, footStyle);
  const nameRoom = inner - textWidth(sku, footStyle) - GAP;
  const name = shop.practice ? i18n.t('PRACTICE') : shop.name;

  const texts = [
    textMark(
      shorten(item.title, inner, titleStyle),
      MARGIN,
      titleY,
      titleStyle,
    ),
    textMark(
      shorten(item.brand, factRoom, factStyle),
      MARGIN,
      brandY,
      factStyle,
    ),
    textMark(shorten(size, factRoom, factStyle), MARGIN, sizeY, factStyle),
    textMark(price, right, sizeY - 1.5 * scale, priceStyle, 'end'),
    textMark(sku, MARGIN, footY, footStyle),
    textMark(shorten(origin, inner, footStyle), MARGIN, originY, footStyle),
    textMark(
      nameRoom > 5 * MM ? shorten(name, nameRoom, footStyle) : '',
      right,
      footY,
      footStyle,
      'end',
    ),
  ];
  const bars = canEncode(item.sku)
    ? barcodeMarks(item.sku, {
        x: MM,
        y: barsY,
        width: width - 2 * MM,
        height: footY - footStyle.size - 1 - barsY,
      })
    : [];
  return { width, height, marks: [...texts.filter(t => t.text), ...bars] };
}
