import { z } from 'zod';

import type { Translator } from '../language/translator';

/** The signing pad, in its own units. Screens and documents scale it. */
export const SIGNATURE_PAD = { width: 600, height: 260 };
const MAX_SIGNATURE_POINTS = 10_000;
/** Less ink than this is a slip of the finger, not a signature. */
const MIN_INK = 80;

function inkLength(strokes: readonly number[][]): number {
  let length = 0;
  for (const stroke of strokes) {
    for (let i = 2; i + 1 < stroke.length; i += 2) {
      const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = stroke.slice(i - 2, i + 2);
      length += Math.hypot(x2 - x1, y2 - y1);
    }
  }
  return length;
}

const stroke = z
  .array(z.int().min(0).max(SIGNATURE_PAD.width))
  .min(2)
  .refine(
    points =>
      points.length % 2 === 0 &&
      points.every((value, i) => i % 2 === 0 || value <= SIGNATURE_PAD.height),
    /* i18n */ 'A stroke is pairs of x and y within the pad',
  );

/** Strokes of `x, y, x, y, …`. Being numbers, they can carry no markup. */
export const signature = z
  .array(stroke)
  .refine(
    strokes => strokes.flat().length <= 2 * MAX_SIGNATURE_POINTS,
    /* i18n */ 'This signature is too long. Clear it and sign again.',
  )
  .refine(
    strokes => inkLength(strokes) >= MIN_INK,
    /* i18n */ 'Sign in the box first.',
  );
export type Signature = z.infer<typeof signature>;

/** The strokes as an SVG path. A lone point becomes a dot. */
export const signaturePath = (strokes: Signature): string =>
  strokes
    .map(points => `M${points.slice(0, 2).join(' ')}L${points.join(' ')}`)
    .join('');

export function signatureImage(strokes: Signature): string {
  const { width, height } = SIGNATURE_PAD;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"><path d="${signaturePath(strokes)}" fill="none" stroke="currentColor" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export const contractTerms = z.object({
  title: z.string().max(200),
  clauses: z
    .array(
      z.object({ heading: z.string().max(200), text: z.string().max(4000) }),
    )
    .max(30),
});
export type ContractTerms = z.infer<typeof contractTerms>;

export const consignorShare = (commissionPct: number): number =>
  Math.round((100 - commissionPct) * 100) / 100;

/** `Shop keeps 40%, consignor gets 60%` */
export const describeCommission = (
  i18n: Translator,
  commissionPct: number,
): string =>
  i18n.t('Shop keeps {keeps}, consignor gets {gets}', {
    keeps: i18n.percent(commissionPct),
    gets: i18n.percent(consignorShare(commissionPct)),
  });
