import { translatorFor } from '@consign/domain/language/translators';

import { shorten } from '../font/measure';
import { identityLines, practiceNotice } from '../letterhead';
import { A4, type Mark, MM, type Page, textMark } from '../page/page';
import { renderPdf } from '../page/pdf';

import type { Sheet, Table } from './sheet';
import { blockStrips, gap, type Span, type Strip, textStrips } from './strips';

function* sheetStrips(sheet: Sheet, span: Span): Generator<Strip> {
  yield* textStrips(sheet.shop.name, span, { size: 12, bold: true });
  const identity = identityLines(sheet.shop).join(' · ').replace(/\n+/g, ', ');
  yield* textStrips(identity, span, { size: 8.5 });
  yield gap(14);
  yield* textStrips(sheet.title, span, { size: 18, bold: true });
  if (sheet.subtitle) yield* textStrips(sheet.subtitle, span, { size: 10 });
  yield gap(12);
  for (const block of sheet.blocks) yield* blockStrips(block, span);
}

function* sheetPages(sheet: Sheet): Generator<Page> {
  const size = sheet.landscape ? { width: A4.height, height: A4.width } : A4;
  const margin = (sheet.landscape ? 12 : 20) * MM;
  const span = { left: margin, width: size.width - 2 * margin };
  const i18n = translatorFor(sheet.shop.language);
  const small = { size: 7.5 };
  const footer = shorten(
    `${sheet.title} · ${sheet.shop.name}`,
    span.width - 60,
    small,
  );
  const footY = size.height - 9 * MM;
  const bottom = size.height - 16 * MM;

  let pageNumber = 0;
  const frame = (): Mark[] => [
    textMark(footer, margin, footY, small),
    textMark(
      i18n.t('Page {number}', { number: ++pageNumber }),
      size.width - margin,
      footY,
      small,
      'end',
    ),
    ...(sheet.shop.practice
      ? [
          textMark(
            practiceNotice(sheet.shop),
            size.width / 2,
            9 * MM,
            { size: 9, bold: true },
            'middle',
          ),
        ]
      : []),
  ];

  let marks: Mark[] = [];
  let top = margin;
  const place = (strip: Strip) => {
    marks.push(...strip.marks(top));
    top += strip.height;
  };
  for (const strip of sheetStrips(sheet, span)) {
    if (top + strip.height + (strip.keep ?? 0) > bottom && marks.length > 0) {
      yield { ...size, marks: [...marks, ...frame()] };
      marks = [];
      top = margin;
      if (strip.repeat) place(strip.repeat);
    }
    place(strip);
  }
  if (marks.length > 0) yield { ...size, marks: [...marks, ...frame()] };
}

export const sheetPdf = (sheet: Sheet): Promise<Uint8Array> =>
  renderPdf(sheet.title, sheetPages(sheet));

/** One long table across A4 pages, with its headings on each. */
export const tablePdf = ({
  shop,
  title,
  subtitle,
  ...table
}: Pick<Sheet, 'shop' | 'title' | 'subtitle'> & Table): Promise<Uint8Array> =>
  sheetPdf({
    shop,
    title,
    subtitle,
    landscape: true,
    blocks: [{ kind: 'table', ...table }],
  });
