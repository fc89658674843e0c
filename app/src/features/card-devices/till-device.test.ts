import { defaultDeviceSettings } from '@consign/domain/card-devices/schemas';

import { deviceForm, draftOf } from './device-form';
import { tillDevice } from './till-device';

const device = (id, fields = {}) => ({
  ...defaultDeviceSettings,
  id,
  name: id,
  method: 'terminal',
  link: 'bridge',
  online: true,
  paired: true,
  codeUnused: false,
  busyWith: null,
  ...fields,
});

const devices = [
  device('reader', { method: 'reader' }),
  device('unpaired', { paired: false }),
  device('front', { online: false }),
  device('back'),
];

test.each([
  ['nothing chosen: the first that can work, even offline', undefined, 'front'],
  ['a chosen device', 'back', 'back'],
  ['a chosen device that was removed', 'gone', 'front'],
  ['no device, by choice', null, undefined],
])('a till with %s', (_, chosen, expected) => {
  expect(tillDevice(devices, 'terminal', chosen)?.id).toBe(expected);
});

test('the form drops what was typed for another kind of link', () => {
  const draft = draftOf(
    device('Counter', { link: 'keyed', host: 'not an address', port: NaN }),
  );
  draft.handOff.ios = { ...draft.handOff.ios, link: 'not a link' };
  expect(deviceForm.parse(draft)).toEqual({
    ...defaultDeviceSettings,
    name: 'Counter',
    link: 'keyed',
  });
});
