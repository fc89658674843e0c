import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';

import { reduceText } from '../font/measure';

import type { Slip, SlipBlock } from './slip';

export interface EscPosOptions {
  /** Characters on a line: 48 or 42 on 80 mm paper, 32 on 58 mm. */
  columns: number;
}

const lookalikes: Record<string, string> = {
  '−': '-',
  '–': '-',
  '—': '-',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '…': '...',
  '•': '*',
  ș: 'ş',
  Ș: 'Ş',
  ț: 'ţ',
  Ț: 'Ţ',
};

/** What the code pages below hold. Nothing here is a printer command. */
const PRINTABLE =
  /[ -~\u00a1-\u00ff€œŒŸĂăĄąĆćČčĎďĐđĘęĚěĹĺĽľŁłŃńŇňŐőŔŕŘřŚśŞşŠšŢţŤťŮůŰűŹźŻżŽžА-яЁёЄєЇїЎў]/;

const printable = (text: string) =>
  reduceText(
    text.replace(/[^ -~]/g, letter => lookalikes[letter] ?? letter),
    letter => PRINTABLE.test(letter),
  );

const newEncoder = (columns: number) =>
  new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns,
    newline: '\n',
    feedBeforeCut: 4,
    codepageMapping: 'epson',
    // 858 comes first: it has the euro sign, and nearly every printer has it.
    codepageCandidates: ['cp858', 'windows1252', 'cp852', 'cp866'],
  }).initialize();

/** Code 128's set C takes two digits a byte, which halves the barcode's width. */
const packedDigits = (code: string) =>
  /^(\d\d)+$/.test(code)
    ? `{C${code.replace(/\d\d/g, two => String.fromCharCode(Number(two)))}`
    : code;

function write(printer: ReceiptPrinterEncoder, block: SlipBlock): void {
  const { columns } = printer;
  switch (block.kind) {
    case 'space':
      printer.newline();
      return;
    case 'rule':
      printer.line('-'.repeat(columns));
      return;
    case 'barcode':
      printer
        .align('center')
        .barcode(packedDigits(block.code), 'code128', {
          height: 80,
          width: columns < 42 ? 1 : 2,
        })
        .line(block.code)
        .align('left');
      return;
  }
  printer.bold(block.bold ?? false).height(block.large ? 2 : 1);
  if (block.kind === 'text') {
    printer.align(block.centred ? 'center' : 'left');
    for (const text of block.text.split('\n')) printer.line(printable(text));
    printer.align('left');
  } else {
    const right = printable(block.right);
    const width = Math.min(Math.max(right.length, 1), columns - 9);
    printer.table(
      [
        { width: columns - width - 1, marginRight: 1 },
        { width, align: 'right' },
      ],
      [[printable(block.left), right]],
    );
  }
  printer.bold(false).height(1);
}

export function slipEscPos(slip: Slip, { columns }: EscPosOptions): Uint8Array {
  const printer = newEncoder(columns).codepage('auto');
  for (const block of slip.blocks) write(printer, block);
  return printer.cut('partial').encode();
}
