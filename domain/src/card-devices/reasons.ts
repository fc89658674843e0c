import { defineReasons } from '../language/reason';

type Named = { name: string };

export const cardDevicesReasons = defineReasons('cardDevices', {
  deviceNotFound: i18n => i18n.t('This card device was not found.'),
  paymentNotFound: i18n => i18n.t('This payment was not found.'),
  realDeviceInPractice: i18n =>
    i18n.t('A practice shop cannot reach a real device.'),
  pretendInRealShop: i18n =>
    i18n.t('Pretend devices exist only in a practice shop.'),
  wrongLink: i18n => i18n.t('This kind of device cannot be linked this way.'),
  hostMissing: i18n => i18n.t('Enter the address that the terminal shows'),
  templateMissing: i18n => i18n.t('Enter a link for iPhone or Android'),
  notBridged: (i18n, p: Named) => i18n.t('{name} does not use the bridge.', p),
  tooMany: (i18n, p: { most: number }) =>
    i18n.t('A shop can have {most} card devices at most.', p),
  idTaken: i18n => i18n.t('This id belongs to a printer or a removed device.'),
  busy: (i18n, p: Named & { amount: number }) =>
    i18n.t(
      '{name} may still be showing {amount}. Press its red key, then clear it.',
      { name: p.name, amount: i18n.money(p.amount) },
    ),
  oldAddress: (i18n, p: Named & { address: string }) =>
    i18n.t(
      'The bridge for {name} still uses {address}. Start it again with a new command, from Settings, Card devices.',
      p,
    ),
  wrongMethod: (i18n, p: Named) =>
    i18n.t('{name} does not take this kind of payment.', p),
  alreadySent: i18n =>
    i18n.t('This payment can no longer be sent to the payment app.'),
  noTemplate: (i18n, p: Named) =>
    i18n.t('{name} has no link for this kind of phone.', p),
});
