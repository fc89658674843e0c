import type { Guide } from './guide';

const CONSIGNOR = 'consignors?|deposante?s?';

/** Tasks that one telling word points to. The first guide that fits is given. */
export const particularGuides: Guide[] = [
  {
    title: 'Refund or exchange',
    about: [
      'refund\\w*|return|exchange|credit note|rembours\\w+|echange\\w*|un avoir|retour',
    ],
    steps: [
      'Open Sales and pick the sale, or scan its receipt in Find.',
      'Choose Refund and tick the pieces that come back.',
      'Give the money back the way it was paid, or as a credit note for an exchange.',
    ],
    next: 'The piece is back in stock: check that its label is still on.',
    link: 'sales',
  },
  {
    title: 'Reprint labels after a price change',
    about: ['reprint\\w*|reimprim\\w+'],
    steps: [
      'Open Labels. It lists each piece whose price differs from its label.',
      'Print them all in one step.',
    ],
    next: 'Swap the old labels on the rail.',
    link: 'labels',
  },
  {
    title: 'Print labels',
    about: ['labels?|tags?|barcodes?|etiquet\\w+'],
    steps: [
      'Open a piece in Stock, or open Labels for many at once.',
      'Choose a roll or an A4 sheet, check the preview and print.',
    ],
    next: 'Scan one label at the till to check it.',
    link: 'labels',
  },
  {
    title: 'Pay a consignor',
    about: [
      `pay ?outs?|sepa|(?:re)?versements?|(?:pay|paying|payer?|regler) .*(?:${CONSIGNOR})`,
    ],
    steps: [
      'Open Consignors and pick someone with an amount to pay.',
      'Start a payout and choose cash, transfer or SEPA file.',
      'Confirm. The receipt goes by e-mail. Only the owner can do this.',
    ],
    next: 'For a SEPA file, upload it on your bank’s site.',
    link: 'consignors?due=now',
  },
  {
    title: 'Add a consignor and sign the contract',
    about: [`${CONSIGNOR}|contracts?|contrats?|commission|consignment|depot`],
    steps: [
      'Open Consignors and add one, with their contact details and your commission.',
      'On their record, open the contract and let them sign with a finger.',
    ],
    next: 'Enter their pieces in Stock as consigned.',
    link: 'consignors',
  },
  {
    title: 'Police register',
    about: ['police|registre|legal'],
    steps: [
      'Each piece gets its line when you enter it.',
      'A line can never be edited: open it and add a correction.',
      'Export the register from its screen.',
    ],
    next: 'Look for lines flagged as missing the seller’s details.',
    link: 'police-register',
  },
  {
    title: 'Close the register',
    about: [
      'clos\\w+|cash(?:ing)? up|count|end|clotur\\w+|ferme\\w*|compte\\w*|float|fai\\w+ (?:la|ma) caisse',
      'register|till|drawer|day|cash|float|caisse|journee',
    ],
    steps: [
      'Open Close register.',
      'Count the cash in the drawer and type the amount.',
      'Save. The difference from what was expected is kept.',
    ],
    next: 'Leave tomorrow’s float in the drawer.',
    link: 'close-register',
  },
  {
    title: 'Check card payments against the provider',
    about: ['reconcil\\w+|rapproch\\w+|statement|releve'],
    steps: [
      'Open Accounting, then the card reconciliation, and pick the month.',
      'Load the provider’s statement to match it row by row.',
    ],
    next: 'Settle any payment that shows on one side only.',
    link: 'accounting/cards',
  },
  {
    title: 'VAT and the accountant’s file',
    about: [
      'accountant|accounting|accounts|vat|comptab\\w+|compta|tva|export\\w*',
    ],
    steps: [
      'Open Accounting and pick the period to see its VAT.',
      'Add any notes for the accountant.',
      'Export the file and send it. The VAT mode and rate are in Settings.',
    ],
    next: 'Check the month’s card payments too.',
    link: 'accounting',
  },
  {
    title: 'Set up a card device',
    about: [
      'set ?up|connect\\w*|pair|add|link|install\\w*|configur\\w+|ajoute\\w*|branche\\w*|devices',
      'cards?|terminal|reader|tap|tpe|lecteur|carte',
    ],
    steps: [
      'Open Settings, then Card devices.',
      'Add the device and follow the steps for its kind.',
      'Until then, type the amount on the device and tell the till what it shows.',
    ],
    next: 'Test the device before the first customer.',
    link: 'settings/card-devices',
  },
  {
    title: 'Give a discount',
    about: ['discounts?|remises?|reductions?'],
    steps: [
      'At the till, put the pieces in the cart.',
      'Choose Add discount, and type an amount or a percentage.',
    ],
    next: 'Above the staff ceiling, the owner approves it on that till.',
    link: 'till',
  },
  {
    title: 'Merge two records of one piece',
    about: ['merg\\w+|duplicates?|fusion\\w*|doublons?'],
    steps: [
      'Open one of the two pieces in Stock and choose Merge.',
      'Pick the other, choose the fields to keep, and save.',
    ],
    next: 'Either label now finds the kept piece.',
    link: 'stock',
  },
  {
    title: 'Import stock from a file',
    about: ['import\\w*|csv|spreadsheet|excel|shopify|tableur'],
    steps: [
      'Save your list as CSV and open Import stock.',
      'Check the preview, correct the columns if needed, and import.',
    ],
    next: 'Print labels for the new pieces.',
    link: 'import',
  },
  {
    title: 'Enter a purchase lot',
    about: ['lots?|bulk|suppliers?|fournisseurs?'],
    steps: [
      'Open Purchase lots and add one.',
      'Type the supplier, the total and the pieces.',
      'Split the cost equally or by hand, and save.',
    ],
    next: 'Print labels for the new pieces.',
    link: 'lots',
  },
  {
    title: 'Follow parcels',
    about: ['parcels?|packages?|mailbox|gmail|outlook|colis|boite mail'],
    steps: [
      'Link your Gmail or Outlook mailbox in Settings.',
      'My parcels then lists carriers’ notices, with the pickup point.',
    ],
    next: 'Home tells you when a parcel is ready.',
    link: 'parcels',
  },
  {
    title: 'Answer a marketplace seller',
    about: ['messages?|offers?|offres?|reply|repondre'],
    steps: [
      'Open Messages and pick the conversation.',
      'Reply, or accept or decline the offer.',
    ],
    next: 'An accepted offer shows in To receive.',
    link: 'messages',
  },
];
