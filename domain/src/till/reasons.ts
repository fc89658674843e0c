import { defineReasons } from '../language/reason';

type Piece = { title: string };
type Code = { code: string };

export const tillReasons = defineReasons('till', {
  soldOn: (i18n, p: Piece & { at: string; timeZone: string }) =>
    i18n.t('“{title}” was sold on {date}', {
      title: p.title,
      date: i18n.instant(p.at, p.timeZone),
    }),
  sold: (i18n, p: Piece) => i18n.t('“{title}” is already sold', p),
  lent: (i18n, p: Piece) => i18n.t('“{title}” is lent to a pop-up', p),
  beingPaid: (i18n, p: Piece) =>
    i18n.t('“{title}” is held by a sale that is not finished', p),
  onHold: (i18n, p: Piece) => i18n.t('“{title}” is on hold for a customer', p),
  notReceived: (i18n, p: Piece) =>
    i18n.t('“{title}” has not been checked into stock yet', p),
  backWithLender: (i18n, p: Piece) =>
    i18n.t('“{title}” went back to the shop that lent it', p),
  givenBack: (i18n, p: Piece) =>
    i18n.t('“{title}” was given back to its consignor', p),
  merged: (i18n, p: Piece) =>
    i18n.t('“{title}” was merged into another piece', p),
  writtenOff: (i18n, p: Piece) => i18n.t('“{title}” was written off', p),

  unknownCode: (i18n, p: Code) =>
    i18n.t('No piece has the code {code}. Try its name.', p),
  unknownReceipt: i18n => i18n.t('This receipt is not from this shop.'),
  scannedDuringPayment: (i18n, p: Code) =>
    i18n.t(
      '{code} was scanned during a payment, and not added. Scan it again.',
      p,
    ),
  cartFull: (i18n, p: { most: number }) =>
    i18n.t('A sale holds at most {most} pieces', p),
  alreadyInCart: (i18n, p: Piece) =>
    i18n.t('“{title}” is already in the cart', p),
  alsoParked: (i18n, p: Piece & { name: string }) =>
    i18n.t('“{title}” is also in the parked cart “{name}”', p),
  justRemoved: (i18n, p: Piece) =>
    i18n.t('“{title}” was just removed, so the camera leaves it out', p),

  pieceRemoved: (i18n, p: Piece) => i18n.t('{title} removed', p),
  piecesRemoved: i18n => i18n.t('Pieces removed'),
  removedWithDiscount: (i18n, p: { amount: number }) =>
    i18n.t('Removed, with the cart’s discount of {amount}', {
      amount: i18n.money(p.amount),
    }),
  cartCleared: i18n => i18n.t('Cart cleared'),
  parked: (i18n, p: { name: string }) => i18n.t('Parked as “{name}”', p),
  creditNoteUsedUp: i18n => i18n.t('This credit note is used up.'),
  exchangeStarted: (i18n, p: { amount: number }) =>
    i18n.t('{amount} of credit. Scan the new pieces.', {
      amount: i18n.money(p.amount),
    }),
  notInEarlierSale: i18n =>
    i18n.t(
      'What is still in the cart was added after that payment, and is not paid.',
    ),
  openCartParked: i18n => i18n.t('The cart that was open is parked.'),
  tooManyVouchers: (i18n, p: { most: number }) =>
    i18n.t('A sale holds at most {most} gift cards', p),

  holdMade: (i18n, p: { name: string; until: string }) =>
    i18n.t('On hold for {name} until {day}', {
      name: p.name,
      day: i18n.day(p.until),
    }),
  holdReleased: (i18n, p: { name: string }) =>
    i18n.t('The hold for {name} is released. Its pieces are on sale again.', p),
  releaseNotKnown: i18n =>
    i18n.t(
      'No reply came, so the hold may not be released. Scan the piece again to see.',
    ),
  holdNotSynced: i18n =>
    i18n.t(
      'This till does not have all of the hold’s pieces yet. Try again in a moment.',
    ),
});
