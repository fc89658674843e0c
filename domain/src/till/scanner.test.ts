import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { codeReadings, createScanReader, looksLikeCode } from './scanner';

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

  it('takes neither slow typing nor a lone Enter for a scan', () => {
    expect(press([...digitKeys('100100'), ['Enter', 'Enter']], 200)).toBeNull();
    expect(press([['Enter', 'Enter']], 8)).toBeNull();
  });

  it('leaves out what a person typed before the scan', () => {
    const read = createScanReader();
    read({ key: 's', code: 'KeyS', shift: false, at: 0 });
    for (const [key, code] of digitKeys('4321')) {
      read({ key, code, shift: false, at: 900 });
    }
    expect(
      read({ key: 'Enter', code: 'Enter', shift: false, at: 905 })?.typed,
    ).toBe('4321');
  });
});
