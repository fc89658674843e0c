import { defineReasons } from '../language/reason';

export const holdsReasons = defineReasons('holds', {
  notFound: i18n => i18n.t('This hold was not found.'),
  collected: i18n => i18n.t('This hold was already collected.'),
  released: i18n => i18n.t('This hold was released.'),
  beingPaid: i18n =>
    i18n.t('This hold is being paid at a till. Settle that sale first.'),
  noPieceOfIt: i18n => i18n.t('None of these pieces is on this hold.'),
  depositTooHigh: (i18n, p: { amount: number }) =>
    i18n.t('This hold can take {amount} more in deposits, at most.', {
      amount: i18n.money(p.amount),
    }),
  depositHeld: (i18n, p: { name: string }) =>
    i18n.t(
      'This is a deposit on the hold of {name}. Collect or release that hold first.',
      p,
    ),
});
