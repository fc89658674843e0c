import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { makeSku } from '../items/sku';
import { receiptCode } from '../sales/codes';

import {
  codeReadings,
  createScanReader,
  looksLikeCode,
  QUIET,
} from './scanner';

const digits = fc.stringMatching(/^[0-9]{4,20}$/);
const typedOn = (row: string, code: string) =>
  [...code].map(digit => row['1234567890'.indexOf(digit)]).join('');

function press(keys: [key: string, code: string][], gap: number) {
  const read = createScanReader();
  return keys
    .map(([key, code], index) =>
      read({ key, code, shift: /^[A-Z]$/.test(key), at: index * gap }),
    )
    .pop();
}
const digitKeys = (code: string, typed = code): [string, string][] =>
  [...code].map((digit, index) => [typed[index]!, `Digit${digit}`]);

describe('codeReadings', () => {
  it('reads letters through AZERTY from text alone, and drops a symbology prefix', () => {
    expect(codeReadings(`QB)&à'é`)).toContain('AB-1042');
    expect(codeReadings(`$Cà&é"'`)).toContain('1234');
    expect(codeReadings(']C0010000004123')).toEqual(['010000004123']);
    expect(codeReadings('A17')).toEqual(['A17']);
  });

  it('reads digits typed on an AZERTY keyboard', () => {
    expect(codeReadings(`&é"'(-è_çà`)).toContain('1234567890');
  });

  it.each([`&é"'(-è_çà`, `&é"'(§è!çà`, '+ěščřžýáíé', '!@#$%^&*()'])(
    'finds any code typed on the row %s',
    row => {
      fc.assert(
        fc.property(digits, code =>
          codeReadings(typedOn(row, code)).includes(code),
        ),
      );
    },
  );

  it('leaves words alone', () => {
    expect(codeReadings(' wool coat ')).toEqual(['wool coat']);
    expect(looksLikeCode('sézane')).toBe(false);
    expect(looksLikeCode('&àà&')).toBe(true);
    expect(codeReadings('  ')).toEqual([]);
  });
});

describe('createScanReader', () => {
  it('reads by the place of each key, on a layout it has never met', () => {
    fc.assert(
      fc.property(digits, code => {
        const keys = digitKeys(code, typedOn('ๅ/-ภถุึคตจ', code));
        expect(press([...keys, ['Enter', 'Enter']], 8)?.readings[0]).toBe(code);
      }),
    );
  });

  it('reads the letters of an older label through AZERTY', () => {
    const scan = press(
      [
        ['Q', 'KeyA'],
        ['Shift', 'ShiftLeft'],
        ['Z', 'KeyW'],
        [')', 'Minus'],
        ['é', 'Digit2'],
        ['Tab', 'Tab'],
      ],
      8,
    );
    expect(scan).toEqual({ typed: 'QZ)é', readings: ['AW-2', 'QZ)é'] });
  });

  it('takes neither a lone Enter nor a word and Tab for a scan', () => {
    const coat = [...'coat'].map((key): [string, string] => [key, '']);
    expect(press([...coat, ['Tab', 'Tab']], 8)).toBeNull();
    expect(press([['Enter', 'Enter']], 8)).toBeNull();
  });

  it('finds the code whether a pause is a stall or the end of some typing', () => {
    fc.assert(
      fc.property(digits, fc.nat(), fc.boolean(), (code, cut, typedFirst) => {
        const read = createScanReader();
        const keys = digitKeys(code);
        if (typedFirst) keys.unshift(['s', 'KeyS']);
        keys.push(['Enter', 'Enter']);
        const pauseAt = typedFirst ? 1 : cut % keys.length;
        const scans = keys.map(([key, place], index) =>
          read({
            key,
            code: place,
            shift: false,
            at: index < pauseAt ? 0 : 600,
          }),
        );
        expect(scans.pop()?.readings).toContain(code);
      }),
    );
  });
});

it('needs no Enter after a whole code of ours, and only then', () => {
  const ended = (code: string) => {
    const read = createScanReader();
    [...code].forEach((key, at) => read({ key, code: '', shift: false, at }));
    return read({ key: QUIET, code: '', shift: false, at: code.length })?.typed;
  };
  const [sku, receipt] = [makeSku(1001, 42), receiptCode(7)];
  expect(
    [sku, receipt, sku.slice(0, -1), '3017620422003', 'levis501'].map(ended),
  ).toEqual([sku, receipt, undefined, undefined, undefined]);
});
