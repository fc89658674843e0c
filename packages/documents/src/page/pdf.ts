import * as fontkit from '@cantoo/fontkit';
import {
  PDFDocument,
  type PDFFont,
  PDFName,
  PrintScaling,
} from '@cantoo/pdf-lib';

import { sum } from '@consign/domain/money/arithmetic';

import { inter } from '../font/inter';
import {
  inInter,
  reduceText,
  type TextStyle,
  textWidth,
} from '../font/measure';

import {
  isAllInter,
  otherLetters,
  type Run,
  stretchesOf,
} from './other-letters';
import type { BoxMark, Page, StrokeMark, TextMark } from './page';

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

const at = (x: number, y: number, height: number) =>
  `${number(x)} ${number(height - y)}`;

function shapeOperators(mark: BoxMark | StrokeMark, height: number): string {
  if (mark.kind === 'box')
    return `${at(mark.x, mark.y + mark.height, height)} ${number(mark.width)} ${number(mark.height)} re f`;
  const steps = [];
  for (let i = 0; i + 1 < mark.points.length; i += 2) {
    steps.push(at(mark.points[i] ?? 0, mark.points[i + 1] ?? 0, height));
  }
  return `1.2 w 1 J 1 j ${steps[0]} m ${steps.join(' l ')} l S`;
}

/** Text enters the page as glyph numbers, so it can never act as a command. */
function textOperators(mark: TextMark, runs: Run[], height: number): string {
  const { size, anchor } = mark;
  const shift = { start: 0, middle: 0.5, end: 1 }[anchor];
  let left = mark.x - shift * size * sum(runs.map(run => run.width));
  const drawn = runs.map(run => {
    const operators = run.draw(
      number(size),
      (x, y) => `1 0 0 1 ${at(left + x * size, mark.y - y * size, height)} Tm`,
    );
    left += run.width * size;
    return operators;
  });
  return `BT ${drawn.join(' ')} ET`;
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
  const fonts = pdf.context.obj({ Regular: regular.ref, Bold: bold.ref });
  const resources = pdf.context.register(pdf.context.obj({ Font: fonts }));
  const otherRun = otherLetters(pdf, (name, font) =>
    fonts.set(PDFName.of(name), font),
  );

  function interRun(text: string, style: TextStyle): Run {
    const font = style.bold ? 'Bold' : 'Regular';
    return {
      width: textWidth(text, { size: 1, bold: style.bold }),
      draw: (size, moveTo) =>
        `/${font} ${size} Tf ${moveTo(0, 0)} <${encoders[font](text)}> Tj`,
    };
  }

  async function mixedRuns(mark: TextMark): Promise<Run[]> {
    const runs: Run[] = [];
    for (const text of stretchesOf(mark.text)) {
      const other = isAllInter(text) ? null : await otherRun(text);
      runs.push(other ?? interRun(reduceText(text, inInter), mark));
    }
    return runs;
  }

  let drawn = 0;
  for (const { width, height, marks } of pages) {
    const content: string[] = [];
    for (const mark of marks) {
      if (mark.kind !== 'text') {
        content.push(shapeOperators(mark, height));
        continue;
      }
      const runs = isAllInter(mark.text)
        ? [interRun(mark.text, mark)]
        : await mixedRuns(mark);
      content.push(textOperators(mark, runs, height));
    }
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
