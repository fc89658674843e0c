import { translatorFor } from '@consign/domain/language/translators';

import { A4, MM, type Page } from '../page/page';
import { renderPdf } from '../page/pdf';

import { type LabelFormat, labelFormats } from './formats';
import { type LabelItem, type LabelOptions, layoutLabel } from './layout';

interface PrintOptions extends LabelOptions {
  /** How many labels of the first sheet are already used. */
  skip?: number;
}

function* labelPages(
  items: readonly LabelItem[],
  options: PrintOptions,
): Generator<Page> {
  const { sheet, width, height }: LabelFormat = labelFormats[options.format];
  if (!sheet) {
    for (const item of items) yield layoutLabel(item, options);
    return;
  }
  const { columns, rows, columnGap } = sheet;
  const perPage = columns * rows;
  const step = (width + columnGap) * MM;
  const left = (A4.width - columns * step + columnGap * MM) / 2;
  const top = (A4.height - rows * height * MM) / 2;
  const skip = (options.skip ?? 0) % perPage;

  for (let first = -skip; first < items.length; first += perPage) {
    const marks = Array.from({ length: perPage }).flatMap((_, place) => {
      const item = items[first + place];
      if (!item) return [];
      const x = left + (place % columns) * step;
      const y = top + Math.floor(place / columns) * height * MM;
      return layoutLabel(item, options).marks.map(mark => ({
        ...mark,
        x: mark.x + x,
        y: mark.y + y,
      }));
    });
    yield { ...A4, marks };
  }
}

export function labelsPdf(
  items: readonly LabelItem[],
  options: PrintOptions,
): Promise<Uint8Array> {
  const i18n = translatorFor(options.shop.language);
  return renderPdf(i18n.t('Labels'), labelPages(items, options));
}
