import { defaultDeviceSettings } from '@consign/domain/card-devices/schemas';

import { deviceForm, draftOf } from './device-form';
import { deviceThatTook, tillDevice } from './till-device';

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
  ['two devices and no choice', undefined, 'undecided'],
  ['a chosen device, even offline', 'front', 'front'],
  ['no device, by choice', null, null],
])('a till with %s', (_, chosen, expected) => {
  const used = tillDevice(devices, 'terminal', chosen);
  expect(used?.id ?? used).toBe(expected);
});

test('a till takes the only device, unless its own was removed', () => {
  expect(tillDevice(devices, 'reader', undefined).id).toBe('reader');
  expect(tillDevice(devices, 'reader', 'gone')).toBe('undecided');
  expect(tillDevice(devices, 'tap', 'gone')).toBeNull();
});

test('a linked terminal beside a typed one is a choice, not a silent loser', () => {
  const both = [device('typed', { link: 'keyed' }), device('linked')];
  expect(tillDevice(both, 'terminal', undefined)).toBe('undecided');
});

test('a till whose bridge is on an old address never moves to another counter', () => {
  const both = [
    device('own', { staleAddress: '10.0.0.9:8888' }),
    device('other'),
  ];
  expect(tillDevice(both, 'terminal', 'own').id).toBe('own');
  expect(tillDevice(both, 'terminal', undefined)).toBe('undecided');
});

test('money goes back through the device that took it', () => {
  const paid = { status: 'paid', method: 'terminal', amount: 2500 };
  const payments = [
    { ...paid, deviceId: 'front', applied: 0 },
    { ...paid, deviceId: 'back', applied: 2500 },
  ];
  const took = unneeded =>
    deviceThatTook(devices, { payments }, { method: 'terminal', unneeded }).id;
  expect([took(false), took(true)]).toEqual(['back', 'front']);
});

test('the form drops what was typed for another kind of link', () => {
  const draft = draftOf(
    device('Counter', { link: 'keyed', host: 'not an address', port: NaN }),
  );
  draft.handOff.line = 'not a line';
  expect(deviceForm.parse(draft)).toEqual({
    ...defaultDeviceSettings,
    name: 'Counter',
    link: 'keyed',
  });
});
