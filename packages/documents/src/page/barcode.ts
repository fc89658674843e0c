import JsBarcode from 'jsbarcode';

import { type BoxMark, MM } from './page';

/** A dot of a 203 dpi thermal head. Bars of whole dots print with sharp edges. */
const DOT = MM / 8;
/** The blank that Code 128 asks for on each side, in narrow bars. */
const QUIET_ZONE = 10;

/** Code 128 holds printable ASCII only. */
export const canEncode = (code: string): boolean => /^[ -~]+$/.test(code);

function modulesOf(code: string): string {
  const result: { encodings?: { data: string }[] } = {};
  JsBarcode(result, code, { format: 'CODE128' });
  return (result.encodings ?? []).map(part => part.data).join('');
}

/** The bars of a Code 128, centred in an area that includes its quiet zones. */
export function barcodeMarks(
  code: string,
  area: Omit<BoxMark, 'kind'>,
): BoxMark[] {
  const modules = modulesOf(code);
  const widest = area.width / (modules.length + 2 * QUIET_ZONE);
  const dots = Math.min(Math.floor(widest / DOT), 3);
  const unit = dots >= 2 ? dots * DOT : widest;
  const left = area.x + (area.width - modules.length * unit) / 2;
  const start = Math.round(left / DOT) * DOT;
  return [...modules.matchAll(/1+/g)].map(bar => ({
    kind: 'box',
    x: start + bar.index * unit,
    y: area.y,
    width: bar[0].length * unit,
    height: area.height,
  }));
}
