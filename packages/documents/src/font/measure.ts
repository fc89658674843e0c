import { widths } from './widths';

export interface TextStyle {
  /** In points. */
  size: number;
  bold?: boolean;
}

function widthTable(list: string): Map<string, number> {
  const values = list.split(' ');
  return new Map(
    [...widths.characters].map((letter, i) => [letter, Number(values[i])]),
  );
}

const regularWidths = widthTable(widths.regular);
const boldWidths = widthTable(widths.bold);

const NO_BREAK_SPACE = '\u00a0';

/**
 * Text reduced to the characters that `isKnown` accepts, on one line. Another
 * letter loses its accents, or else becomes `?`. No control character is left.
 */
export function reduceText(
  text: string,
  isKnown: (letter: string) => boolean,
): string {
  let result = '';
  for (const letter of text.normalize('NFC')) {
    if (isKnown(letter)) result += letter;
    else if (/[\s\p{Cc}]/u.test(letter)) result += ' ';
    else if (!/[\p{M}\p{Cf}]/u.test(letter)) {
      const plain = letter.normalize('NFKD').replace(/\p{M}/gu, '');
      result += [...plain].every(isKnown) ? plain : '?';
    }
  }
  return result;
}

export const inInter = (letter: string): boolean =>
  regularWidths.has(letter) || letter === NO_BREAK_SPACE;

/** Text as a page can draw it. Letters that Inter lacks come from other fonts. */
export const drawable = (text: string): string =>
  reduceText(
    text,
    letter =>
      inInter(letter) ||
      /(?![\u0300-\u036f\ufe00-\ufe0f])[\p{L}\p{M}]/u.test(letter),
  );

/** The other fonts are not at hand while laying out, so this errs on the wide side. */
const otherWidth = (letter: string) => (letter < '\u0900' ? 700 : 1000);

/** The width in points of text that is already `drawable`. */
export function textWidth(text: string, { size, bold }: TextStyle): number {
  const table = bold ? boldWidths : regularWidths;
  let total = 0;
  for (const letter of text)
    total +=
      table.get(letter === NO_BREAK_SPACE ? ' ' : letter) ?? otherWidth(letter);
  return (total * size) / 1000;
}

/** How many of a text's first characters fit in a width; at least one. */
function fittingLength(text: string, width: number, style: TextStyle): number {
  let used = 0;
  for (let i = 0; i < text.length; i++) {
    used += textWidth(text.charAt(i), style);
    if (used > width) return Math.max(i, 1);
  }
  return text.length;
}

/** Drawable lines no wider than `width`, broken between words where possible. */
export function wrap(text: string, width: number, style: TextStyle): string[] {
  return text.split(/\r?\n/).flatMap(paragraph => {
    const lines: string[] = [];
    let rest = drawable(paragraph).trim();
    do {
      const fits = fittingLength(rest, width, style);
      const space = fits < rest.length ? rest.lastIndexOf(' ', fits) : -1;
      const end = space > 0 ? space : fits;
      lines.push(rest.slice(0, end).trimEnd());
      rest = rest.slice(end).trimStart();
    } while (rest);
    return lines;
  });
}

/** One drawable line, ending in `…` if it was too long. */
export function shorten(text: string, width: number, style: TextStyle): string {
  const line = drawable(text).trim();
  if (textWidth(line, style) <= width) return line;
  const room = width - textWidth('…', style);
  return `${line.slice(0, fittingLength(line, room, style)).trimEnd()}…`;
}
