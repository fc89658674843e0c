import { drawable, textWidth, wrap } from '../font/measure';
import { barcodeMarks } from '../page/barcode';
import { type Mark, MM, type Page, ruleMark, textMark } from '../page/page';
import { renderPdf } from '../page/pdf';

import type { Slip, SlipBlock } from './slip';

const WIDTH = 80 * MM;
/** An 80 mm printer reaches 72 mm of its paper. */
const MARGIN = 5 * MM;
const INNER = WIDTH - 2 * MARGIN;
/** Longer slips go on, as a printer's driver would shrink one endless page. */
const MAX_HEIGHT = 297 * MM;
const BARS_HEIGHT = 12 * MM;

interface Strip {
  height: number;
  marks: (top: number) => Mark[];
}

function strip(block: SlipBlock): Strip {
  if (block.kind === 'space') return { height: 7, marks: () => [] };
  if (block.kind === 'rule') {
    return { height: 9, marks: top => [ruleMark(MARGIN, top + 4.5, INNER)] };
  }
  if (block.kind === 'barcode') {
    const area = { x: MARGIN, width: INNER, height: BARS_HEIGHT };
    return {
      height: BARS_HEIGHT + 15,
      marks: top => [
        ...barcodeMarks(block.code, { ...area, y: top + 2 }),
        textMark(
          block.code,
          WIDTH / 2,
          top + BARS_HEIGHT + 12,
          { size: 8 },
          'middle',
        ),
      ],
    };
  }
  const style = { size: block.large ? 12.5 : 8.5, bold: block.bold };
  const leading = style.size * 1.35;
  const isPair = block.kind === 'pair';
  const right = isPair ? drawable(block.right) : '';
  const room = Math.max(INNER - (isPair ? textWidth(right, style) + 8 : 0), 40);
  const lines = wrap(isPair ? block.left : block.text, room, style);
  const middle = !isPair && block.centred;
  return {
    height: lines.length * leading,
    marks: top => [
      ...lines.map((text, i) =>
        textMark(
          text,
          middle ? WIDTH / 2 : MARGIN,
          top + style.size + i * leading,
          style,
          middle ? 'middle' : 'start',
        ),
      ),
      ...(right
        ? [textMark(right, WIDTH - MARGIN, top + style.size, style, 'end')]
        : []),
    ],
  };
}

function* slipPages({ blocks }: Slip): Generator<Page> {
  let marks: Mark[] = [];
  let top = MARGIN;
  // A page wider than it is long would be turned sideways when printed.
  const page = () => ({
    width: WIDTH,
    height: Math.max(top + MARGIN, WIDTH + 1),
    marks,
  });
  for (const next of blocks.map(strip)) {
    if (top + next.height + MARGIN > MAX_HEIGHT && marks.length > 0) {
      yield page();
      marks = [];
      top = MARGIN;
    }
    marks.push(...next.marks(top));
    top += next.height;
  }
  yield page();
}

/** The slip on 80 mm paper. */
export const slipPdf = (slip: Slip): Promise<Uint8Array> =>
  renderPdf(slip.title, slipPages(slip));
