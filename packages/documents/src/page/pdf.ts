import * as fontkit from '@cantoo/fontkit';
import {
  PDFDocument,
  type PDFFont,
  PDFName,
  PrintScaling,
} from '@cantoo/pdf-lib';

import { inter } from '../font/inter';
import { textWidth } from '../font/measure';

import type { Mark, Page } from './page';

/** A long document lets other work run after this many marks. */
const MARKS_PER_TURN = 2000;

const number = (value: number) => String(Math.round(value * 100) / 100);

/** The font has no ligatures or kerning, so each letter is looked up once. */
function glyphEncoder(font: PDFFont): (text: string) => string {
  const codes = new Map<string, string>();
  return text => {
    let hex = '';
    for (const letter of text.replace(/\u00a0/g, ' ')) {
      const code = codes.get(letter) ?? font.encodeText(letter).asString();
      codes.set(letter, code);
      hex += code;
    }
    return hex;
  };
}

type Encoders = Record<'Regular' | 'Bold', (text: string) => string>;

/** Text enters the page as glyph numbers, so it can never act as a command. */
function operators(mark: Mark, height: number, encoders: Encoders): string {
  const at = (x: number, y: number) => `${number(x)} ${number(height - y)}`;
  switch (mark.kind) {
    case 'box':
      return `${at(mark.x, mark.y + mark.height)} ${number(mark.width)} ${number(mark.height)} re f`;
    case 'stroke': {
      const steps = [];
      for (let i = 0; i + 1 < mark.points.length; i += 2) {
        steps.push(at(mark.points[i] ?? 0, mark.points[i + 1] ?? 0));
      }
      return `1.2 w 1 J 1 j ${steps[0]} m ${steps.join(' l ')} l S`;
    }
    case 'text': {
      const font = mark.bold ? 'Bold' : 'Regular';
      const shift = { start: 0, middle: 0.5, end: 1 }[mark.anchor];
      const x = mark.x - (shift && shift * textWidth(mark.text, mark));
      return `BT /${font} ${number(mark.size)} Tf ${at(x, mark.y)} Td <${encoders[font](mark.text)}> Tj ET`;
    }
  }
}

/** Draws pages as they are laid out, with the font embedded. */
export async function renderPdf(
  title: string,
  pages: Iterable<Page>,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.registerFontkit(fontkit);
  pdf.setTitle(title);
  // Labels drift off their stickers if the reader shrinks the page to fit.
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const regular = await pdf.embedFont(inter.regular, { subset: true });
  const bold = await pdf.embedFont(inter.bold, { subset: true });
  const encoders = { Regular: glyphEncoder(regular), Bold: glyphEncoder(bold) };
  const resources = pdf.context.register(
    pdf.context.obj({ Font: { Regular: regular.ref, Bold: bold.ref } }),
  );

  let drawn = 0;
  for (const { width, height, marks } of pages) {
    const content = marks.map(mark => operators(mark, height, encoders));
    const stream = pdf.context.flateStream(content.join('\n'));
    const { node } = pdf.addPage([width, height]);
    node.set(PDFName.of('Resources'), resources);
    node.set(PDFName.of('Contents'), pdf.context.register(stream));
    drawn += marks.length;
    if (drawn >= MARKS_PER_TURN) {
      drawn = 0;
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
  }
  return pdf.save({ objectsPerTick: 200 });
}
