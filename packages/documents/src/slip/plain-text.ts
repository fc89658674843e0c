import type { Slip, SlipBlock } from './slip';

function textOf(block: SlipBlock): string {
  switch (block.kind) {
    case 'text':
      return block.text;
    case 'pair':
      return `${block.left}: ${block.right}`;
    case 'barcode':
      return block.code;
    case 'rule':
    case 'space':
      return '';
  }
}

/** The slip as the body of an e-mail. */
export const slipText = (slip: Slip): string =>
  slip.blocks
    .map(textOf)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
