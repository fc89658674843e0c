import * as fontkit from '@cantoo/fontkit';
import { type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';

import { inInter } from '../font/measure';
import { type OtherFont, readOtherFont } from '../font/other-scripts';

/** A stretch of a line in one font. Lengths are in ems. */
export interface Run {
  width: number;
  /** The operators that draw it, given those that move to a point of the run. */
  draw(size: string, moveTo: (x: number, y: number) => string): string;
}

/** Words that read from right to left stay together, so that they keep their order. */
const STRETCH =
  /[\u0590-\u08ff]+(?: [\u0590-\u08ff]+)*|[\u0080-\u{10ffff}]|[ -~]+/gu;

export const stretchesOf = (text: string): string[] =>
  text.match(STRETCH) ?? [];

export const isAllInter = (text: string): boolean => [...text].every(inInter);

/**
 * Lays out text that Inter cannot draw, embedding each font when it is first
 * needed. Gives null if no font has the letters.
 */
export function otherLetters(
  pdf: PDFDocument,
  register: (name: OtherFont, font: PDFRef) => void,
): (text: string) => Promise<Run | null> {
  async function open(name: OtherFont) {
    const bytes = await readOtherFont(name);
    if (!bytes) return null;
    const embedded = await pdf.embedFont(bytes, { subset: true });
    register(name, embedded.ref);
    return { embedded, font: fontkit.create(bytes) as fontkit.Font };
  }
  const opened = new Map<OtherFont, ReturnType<typeof open>>();

  return async letters => {
    const name = /[\u0600-\u08ff]/.test(letters) ? 'arabic' : 'unicode';
    // Only a font with shaping rules turns its text round by itself.
    const text = name === 'arabic' ? letters : [...letters].reverse().join('');
    if (!opened.has(name)) opened.set(name, open(name));
    const found = await opened.get(name);
    if (!found) return null;
    const { font, embedded } = found;
    const { glyphs, positions, advanceWidth } = font.layout(text);
    if (!positions || glyphs.some(glyph => glyph.id === 0)) return null;
    const codes = embedded.encodeText(text).asString().match(/.{4}/g) ?? [];
    const em = font.unitsPerEm;
    return {
      width: advanceWidth / em,
      draw(size, moveTo) {
        let x = 0;
        // Each glyph is placed alone: Arabic's dots hang off their letters.
        const placed = positions.map(({ xAdvance, xOffset, yOffset }, i) => {
          const move = moveTo((x + xOffset) / em, yOffset / em);
          x += xAdvance;
          return `${move} <${codes[i]}> Tj`;
        });
        return `/${name} ${size} Tf ${placed.join(' ')}`;
      },
    };
  };
}
