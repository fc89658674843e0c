import fc from 'fast-check';
import { expect, test } from 'vitest';

import { frenchShop, sampleSale } from '../../test/samples';
import { receiptSlip } from '../receipts/receipt';

import { slipEscPos } from './esc-pos';
import { line, pair, type SlipBlock } from './slip';

const bytesOf = (blocks: SlipBlock[], columns = 42) =>
  Buffer.from(slipEscPos({ title: '', blocks }, { columns })).toString(
    'latin1',
  );

/** What is left once the commands that we mean to send are taken out. */
const withoutCommands = (sent: string) =>
  [
    '\x1b@',
    '\x1c\\.',
    '\x1b[MEta].',
    '\x1d[!Vhw].',
    '\x1dH.',
    '\x1dkI\x08.{8}',
  ].reduce(
    (rest, command) => rest.replace(new RegExp(command, 'gs'), ''),
    sent,
  );

test('accents and the euro sign go out in code page 858', () => {
  // Epson's table 19 is PC858: É 90, é 82, à 85, ç 87, € D5.
  expect(bytesOf([line('Été à ç 12 €')])).toContain(
    '\x1bt\x13\x90t\x82 \x85 \x87 12 \xd5',
  );
});

test('letters that no code page holds lose their accents, or become a question mark', () => {
  expect(withoutCommands(bytesOf([line('Nguyễn 日 l’an −5…')]))).toContain(
    "Nguyen ? l'an -5...",
  );
});

test('a receipt fits its paper, carries its barcode in set C, and ends with a cut', () => {
  const { blocks } = receiptSlip(sampleSale(), frenchShop, { copy: false });
  for (const columns of [32, 42, 48]) {
    const sent = bytesOf(blocks, columns);
    expect(sent).toContain('\x1dkI\x08{C\x01\x00\x00\x00\x29');
    expect(sent).toMatch(new RegExp(`\x1dV\x01\n?$`));
    const lines = withoutCommands(sent).split('\n');
    expect(Math.max(...lines.map(text => text.length))).toBe(columns);
    expect(lines).toContain('Total TTC'.padEnd(columns - 7) + '89,99 \xd5');
  }
});

test('no text can send a command, such as the one that opens the drawer', () => {
  const typed = fc.string({
    unit: fc.oneof(
      fc.constantFrom('\x1b', 'p', '\x1d', '\x10', '\x14', '\0'),
      fc.string({ unit: 'binary', maxLength: 1 }),
    ),
  });
  fc.assert(
    fc.property(typed, typed, (left, right) => {
      const rest = withoutCommands(bytesOf([line(left), pair(left, right)]));
      expect([...rest].filter(byte => byte < ' ' && byte !== '\n')).toEqual([]);
    }),
  );
});
