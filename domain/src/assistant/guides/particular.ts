import type { Translator } from '../../language/translator';

export interface Guide {
  /** Patterns that must all be found in the normalized question. */
  about: string[];
  text(i18n: Translator): { title: string; steps: string[]; next: string };
  link: string;
}

const CONSIGNOR = 'consignors?|deposante?s?';

/** Tasks that one telling word points to. The first guide that fits is given. */
export const particularGuides: Guide[] = [
  {
    about: [
      'refund\\w*|return|exchange|credit note|rembours\\w+|echange\\w*|un avoir|retour',
    ],
    text: i18n => ({
      title: i18n.t('Refund or exchange'),
      steps: [
        i18n.t('Open Sales and pick the sale, or scan its receipt in Find.'),
        i18n.t('Choose Refund and tick the pieces that come back.'),
        i18n.t(
          'Give the money back the way it was paid, or as a credit note for an exchange.',
        ),
      ],
      next: i18n.t(
        'The piece is back in stock: check that its label is still on.',
      ),
    }),
    link: 'sales',
  },
  {
    about: ['reprint\\w*|reimprim\\w+'],
    text: i18n => ({
      title: i18n.t('Reprint labels after a price change'),
      steps: [
        i18n.t(
          'Open Labels. It lists each piece whose price differs from its label.',
        ),
        i18n.t('Print them all in one step.'),
      ],
      next: i18n.t('Swap the old labels on the rail.'),
    }),
    link: 'labels',
  },
  {
    about: ['labels?|tags?|barcodes?|etiquet\\w+'],
    text: i18n => ({
      title: i18n.t('Print labels'),
      steps: [
        i18n.t('Open a piece in Stock, or open Labels for many at once.'),
        i18n.t('Choose a roll or an A4 sheet, check the preview and print.'),
      ],
      next: i18n.t('Scan one label at the till to check it.'),
    }),
    link: 'labels',
  },
  {
    about: [
      `pay ?outs?|sepa|(?:re)?versements?|(?:pay|paying|payer?|regler) .*(?:${CONSIGNOR})`,
    ],
    text: i18n => ({
      title: i18n.t('Pay a consignor'),
      steps: [
        i18n.t('Open Consignors and pick someone with an amount to pay.'),
        i18n.t('Start a payout and choose cash, transfer or SEPA file.'),
        i18n.t(
          'Confirm. The receipt goes by e-mail. Only the owner can do this.',
        ),
      ],
      next: i18n.t('For a SEPA file, upload it on your bank’s site.'),
    }),
    link: 'consignors?due=now',
  },
  {
    about: [`${CONSIGNOR}|contracts?|contrats?|commission|consignment|depot`],
    text: i18n => ({
      title: i18n.t('Add a consignor and sign the contract'),
      steps: [
        i18n.t(
          'Open Consignors and add one, with their contact details and your commission.',
        ),
        i18n.t(
          'On their record, open the contract and let them sign with a finger.',
        ),
      ],
      next: i18n.t('Enter their pieces in Stock as consigned.'),
    }),
    link: 'consignors',
  },
  {
    about: ['police|registre|legal'],
    text: i18n => ({
      title: i18n.t('Police register'),
      steps: [
        i18n.t('Each piece gets its line when you enter it.'),
        i18n.t('A line can never be edited: open it and add a correction.'),
        i18n.t('Export the register from its screen.'),
      ],
      next: i18n.t('Look for lines flagged as missing the seller’s details.'),
    }),
    link: 'police-register',
  },
  {
    about: [
      'clos\\w+|cash(?:ing)? up|count|end|clotur\\w+|ferme\\w*|compte\\w*|float|fai\\w+ (?:la|ma) caisse',
      'register|till|drawer|day|cash|float|caisse|journee',
    ],
    text: i18n => ({
      title: i18n.t('Close the register'),
      steps: [
        i18n.t('Open Close register.'),
        i18n.t('Count the cash in the drawer and type the amount.'),
        i18n.t('Save. The difference from what was expected is kept.'),
      ],
      next: i18n.t('Leave tomorrow’s float in the drawer.'),
    }),
    link: 'close-register',
  },
  {
    about: ['reconcil\\w+|rapproch\\w+|statement|releve'],
    text: i18n => ({
      title: i18n.t('Check card payments against the provider'),
      steps: [
        i18n.t(
          'Open Accounting, then the card reconciliation, and pick the month.',
        ),
        i18n.t('Load the provider’s statement to match it row by row.'),
      ],
      next: i18n.t('Settle any payment that shows on one side only.'),
    }),
    link: 'accounting/cards',
  },
  {
    about: [
      'accountant|accounting|accounts|vat|comptab\\w+|compta|tva|export\\w*',
    ],
    text: i18n => ({
      title: i18n.t('VAT and the accountant’s file'),
      steps: [
        i18n.t('Open Accounting and pick the period to see its VAT.'),
        i18n.t('Add any notes for the accountant.'),
        i18n.t(
          'Export the file and send it. The VAT mode and rate are in Settings.',
        ),
      ],
      next: i18n.t('Check the month’s card payments too.'),
    }),
    link: 'accounting',
  },
  {
    about: [
      'set ?up|connect\\w*|pair|add|link|install\\w*|configur\\w+|ajoute\\w*|branche\\w*|devices',
      'cards?|terminal|reader|tap|tpe|lecteur|carte',
    ],
    text: i18n => ({
      title: i18n.t('Set up a card device'),
      steps: [
        i18n.t('Open Settings, then Card devices.'),
        i18n.t('Add the device and follow the steps for its kind.'),
        i18n.t(
          'Until then, type the amount on the device and tell the till what it shows.',
        ),
      ],
      next: i18n.t('Test the device before the first customer.'),
    }),
    link: 'settings/card-devices',
  },
  {
    about: ['discounts?|remises?|reductions?'],
    text: i18n => ({
      title: i18n.t('Give a discount'),
      steps: [
        i18n.t('At the till, put the pieces in the cart.'),
        i18n.t('Choose Add discount, and type an amount or a percentage.'),
      ],
      next: i18n.t(
        'Above the staff ceiling, the owner approves it on that till.',
      ),
    }),
    link: 'till',
  },
  {
    about: ['merg\\w+|duplicates?|fusion\\w*|doublons?'],
    text: i18n => ({
      title: i18n.t('Merge two records of one piece'),
      steps: [
        i18n.t('Open one of the two pieces in Stock and choose Merge.'),
        i18n.t('Pick the other, choose the fields to keep, and save.'),
      ],
      next: i18n.t('Either label now finds the kept piece.'),
    }),
    link: 'stock',
  },
  {
    about: ['import\\w*|csv|spreadsheet|excel|shopify|tableur'],
    text: i18n => ({
      title: i18n.t('Import stock from a file'),
      steps: [
        i18n.t('Open Import stock and choose your spreadsheet or CSV file.'),
        i18n.t('Check the preview, correct the columns if needed, and import.'),
      ],
      next: i18n.t('Print labels for the new pieces.'),
    }),
    link: 'import',
  },
  {
    about: ['lots?|bulk|suppliers?|fournisseurs?'],
    text: i18n => ({
      title: i18n.t('Enter a purchase lot'),
      steps: [
        i18n.t('Open Purchase lots and add one.'),
        i18n.t('Type the supplier, the total and the pieces.'),
        i18n.t('Split the cost equally or by hand, and save.'),
      ],
      next: i18n.t('Print labels for the new pieces.'),
    }),
    link: 'lots',
  },
  {
    about: ['parcels?|packages?|mailbox|gmail|outlook|colis|boite mail'],
    text: i18n => ({
      title: i18n.t('Follow parcels'),
      steps: [
        i18n.t('Link your Gmail or Outlook mailbox in Settings.'),
        i18n.t(
          'My parcels then lists carriers’ notices, with the pickup point.',
        ),
      ],
      next: i18n.t('Home tells you when a parcel is ready.'),
    }),
    link: 'parcels',
  },
  {
    about: ['messages?|offers?|offres?|reply|repondre'],
    text: i18n => ({
      title: i18n.t('Answer a marketplace seller'),
      steps: [
        i18n.t('Open Messages and pick the conversation.'),
        i18n.t('Reply, or accept or decline the offer.'),
      ],
      next: i18n.t('An accepted offer shows in To receive.'),
    }),
    link: 'messages',
  },
];
