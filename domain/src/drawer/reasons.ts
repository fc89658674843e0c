import { defineReasons } from '../language/reason';

export const drawerReasons = defineReasons('drawer', {
  closeNotFound: i18n => i18n.t('This register close was not found.'),
  cashMoved: (i18n, p: { expected: number }) =>
    i18n.t(
      'Cash moved while you were counting. {amount} is now expected: check your count and close again.',
      { amount: i18n.money(p.expected) },
    ),
  alreadyClosed: (i18n, p: { name: string; at: string; timeZone: string }) =>
    i18n.t(
      '{name} closed the register on {time}, after this count began. There is no need to close it again.',
      { name: p.name, time: i18n.instant(p.at, p.timeZone) },
    ),
  tooLittleCash: (i18n, p: { expected: number }) =>
    i18n.t(
      'The drawer should hold only {amount}. If it holds more, first set the opening float or record a Cash in.',
      { amount: i18n.money(p.expected) },
    ),
  floatIsOwners: i18n =>
    i18n.t(
      'Cash has moved since the drawer opened, so only the owner can change the float. Use Cash in or Cash out.',
    ),
});
