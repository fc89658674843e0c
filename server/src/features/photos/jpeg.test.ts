import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isRefusal } from '@consign/domain/api/refusal';

import { jpeg, segment } from '../../../test/jpeg';

import { withoutMetadata } from './jpeg';

const hex = digits => Buffer.from(digits.replaceAll(' ', ''), 'hex');
const exif = (tiff, rest = '') =>
  segment(
    0xe1,
    Buffer.concat([Buffer.from('Exif\0\0'), hex(tiff), Buffer.from(rest)]),
  );
/** Little-endian: a pointer to the GPS position, then the orientation. */
const fromCamera = orientation =>
  exif(
    `49492a0008000000 0200 2588040001000000 26000000 1201030001000000 0${orientation}000000 00000000`,
    '45.76 N',
  );

test('only the picture and its colours are kept, between scans and after the end too', () => {
  const colours = [segment(0xe0, 'JFIF\0'), segment(0xe2, 'ICC_PROFILE\0x')];
  const scans = (...between) =>
    Buffer.concat([hex('01ff00 02ffd3 03'), ...between, segment(0xda, 'more')]);
  const sent = jpeg(
    scans(segment(0xfe, 'At home')),
    fromCamera(1),
    segment(0xe1, 'http://ns.adobe.com/xap/1.0/\0GPSLatitude'),
    segment(0xe2, 'MPF\0'),
    ...colours,
    segment(0xed, 'Photoshop 3.0\0Lyon'),
  );
  expect(withoutMetadata(Buffer.concat([sent, Buffer.from('film')]))).toEqual(
    jpeg(scans(), ...colours),
  );
});

test('a photo taken sideways still shows upright', () => {
  expect(withoutMetadata(jpeg('coat', fromCamera(6)))).toEqual(
    jpeg(
      'coat',
      exif('4d4d002a00000008 0001 0112000300000001 00060000 00000000'),
    ),
  );
});

test('a damaged file is refused, or comes out clean', () => {
  const whole = jpeg('coat', fromCamera(6), segment(0xdb, 'table'));
  const place = fc.nat(whole.length - 1);
  fc.assert(
    fc.property(place, fc.nat(255), fc.nat(3), (at, byte, cut) => {
      const file = Buffer.from(whole.subarray(0, whole.length - cut));
      file[at] = byte;
      try {
        const clean = withoutMetadata(file);
        expect(withoutMetadata(clean)).toEqual(clean);
      } catch (error) {
        if (!isRefusal(error, 'bad_input')) throw error;
      }
    }),
    { numRuns: 3000 },
  );
});
