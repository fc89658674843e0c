import { searchWords } from '@consign/domain/text/words';

import { identityLines, type Letterhead, practiceNotice } from '../letterhead';

interface Emphasis {
  bold?: boolean;
  large?: boolean;
}

export type SlipBlock =
  | ({ kind: 'text'; text: string; centred?: boolean } & Emphasis)
  | ({ kind: 'pair'; left: string; right: string } & Emphasis)
  | { kind: 'rule' }
  | { kind: 'space' }
  | { kind: 'barcode'; code: string };

/** Anything printed on till roll. One layout serves PDF, ESC/POS and e-mail. */
export interface Slip {
  title: string;
  blocks: SlipBlock[];
}

/** `receipt-000412.pdf` */
export const slipFileName = ({ title }: Slip): string =>
  `${searchWords(title).join('-')}.pdf`;

export const line = (text: string, emphasis?: Emphasis): SlipBlock => ({
  kind: 'text',
  text,
  ...emphasis,
});

export const centred = (text: string, emphasis?: Emphasis): SlipBlock => ({
  kind: 'text',
  text,
  centred: true,
  ...emphasis,
});

/** A label on the left, which may wrap, and an amount on the right. */
export const pair = (
  left: string,
  right: string,
  emphasis?: Emphasis,
): SlipBlock => ({ kind: 'pair', left, right, ...emphasis });

export const rule: SlipBlock = { kind: 'rule' };
export const space: SlipBlock = { kind: 'space' };

/** A slip under the shop's identity, marked if the shop is for practice. */
export function shopSlip(
  shop: Letterhead,
  title: string,
  blocks: SlipBlock[],
): Slip {
  const notice = shop.practice
    ? [centred(practiceNotice(shop), { bold: true }), space]
    : [];
  return {
    title,
    blocks: [
      ...notice,
      centred(shop.name, { bold: true, large: true }),
      ...identityLines(shop).map(text => centred(text)),
      space,
      centred(title, { bold: true }),
      ...blocks,
    ],
  };
}
