import { defineReasons } from '../language/reason';

export const bridgeReasons = defineReasons('bridge', {
  revoked: i18n =>
    i18n.t(
      'This bridge was removed or replaced. Make a new pairing code in Settings.',
    ),
  badCode: (i18n, p: { minutes: number }) =>
    i18n.t(
      'This pairing code is wrong, used, or more than {minutes} minutes old. Make a new one in Settings.',
      p,
    ),
  midPayment: (i18n, p: { name: string }) =>
    i18n.t(
      '{name} is in the middle of a payment. Finish it, or clear the device in Settings, then run this command again.',
      p,
    ),
  printerCode: i18n =>
    i18n.t(
      'This code is for a printer alone. For a terminal, take the code in Settings, Card devices.',
    ),
  terminalCode: i18n =>
    i18n.t('This code is for a card terminal. Add --terminal HOST:PORT.'),
  offline: i18n =>
    i18n.t('The bridge is not running. Start it on the shop’s computer.'),
  overloaded: i18n =>
    i18n.t('The bridge has too much waiting. Try again in a moment.'),
  printerNotFound: i18n => i18n.t('This printer was not found.'),
  deviceNotFound: i18n => i18n.t('This bridged device was not found.'),
  jobNotFound: i18n => i18n.t('This job was not found.'),
  idOfDevice: i18n => i18n.t('This id belongs to a card device.'),
  tooManyPrinters: (i18n, p: { most: number }) =>
    i18n.t('A shop can have {most} bridged printers at most.', p),
});
