import { defineReasons } from '../language/reason';
import { descriptionIn } from '../police-register/words';

type Piece = { title: string };

export const syncReasons = defineReasons('sync', {
  restored: i18n =>
    i18n.t('The server was restored from a backup. Sync again from 0.'),
  signInFirst: i18n => i18n.t('Sign in first.'),
  connectFirst: i18n =>
    i18n.t('Connect to the server once before adding pieces.'),
  notSaved: i18n => i18n.t('The change could not be saved on this device.'),
  onlineOnly: i18n =>
    i18n.t(
      'This browser keeps nothing offline, and the server did not confirm the change. Try again once connected.',
    ),
  newerData: i18n =>
    i18n.t('This device’s data comes from a newer version. Update the app.'),
  tooManyShops: (i18n, p: { count: number }) =>
    i18n.t(
      'This device holds unsent changes for {count} other shops. Open one of them online first.',
      p,
    ),
  filesRemoved: i18n =>
    i18n.t(
      'The browser removed the shop’s files, so this was not saved. Try again.',
    ),
  databaseNotLoaded: i18n =>
    i18n.t('Part of the app did not load. Check the network, then try again.'),
  notDownloadedYet: (i18n, p: { code: string }) =>
    i18n.t(
      'This device has not received every piece yet. Scan {code} again in a moment.',
      p,
    ),
  filesHeld: i18n =>
    i18n.t(
      'The shop’s files are still in use, and nothing was lost. Close the app’s other windows, then try again.',
    ),
});

/** How the Sync screen names each write in the outbox. */
export const writeLabels = defineReasons('write', {
  add: (i18n, p: Piece) => i18n.t('Add {title}', p),
  edit: (i18n, p: Piece) => i18n.t('Edit {title}', p),
  merge: (i18n, p: { kept: string; other: string }) =>
    i18n.t('Merge {other} into {kept}', p),
  giveBack: (i18n, p: Piece) => i18n.t('Give back {title}', p),
  writeOff: (i18n, p: Piece) => i18n.t('Write off {title}', p),
  putBack: (i18n, p: Piece) => i18n.t('Put {title} back in stock', p),
  addLot: (i18n, p: { supplier: string }) =>
    i18n.t('Add the lot from {supplier}', p),
  addConsignor: (i18n, p: { name: string }) =>
    i18n.t('Add the consignor {name}', p),
  addPromotion: (i18n, p: { name: string }) =>
    i18n.t('Add the promotion {name}', p),
  addHold: (i18n, { name, deposited }: { name: string; deposited: number }) =>
    deposited > 0
      ? i18n.t(
          'Add the hold for {name}. Its deposit of {amount} must be entered again',
          { name, amount: i18n.money(deposited) },
        )
      : i18n.t('Add the hold for {name}', { name }),
  correctLine: (i18n, p: { description: string }) =>
    i18n.t('Correct the register line of {description}', {
      description: descriptionIn(i18n, p.description),
    }),
  thumbnail: i18n => i18n.t('Send a photo’s thumbnail'),
  photo: i18n => i18n.t('Send a photo'),
  printedReceipt: i18n => i18n.t('Printed receipt'),
});
