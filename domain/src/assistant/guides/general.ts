import type { Guide } from './particular';

const ADD =
  'add|adding|create|new|enter|register|ajoute\\w*|cree\\w*|saisi\\w*|enregistre\\w*|nouve\\w+';
const PIECE = 'items?|pieces?|products?|stock|articles?|produits?|clothes';

/** Tasks named by everyday words, so they are tried after the particular ones. */
export const generalGuides: Guide[] = [
  {
    about: [
      'marketplace|receive|orders?|invoices?|reception\\w*|recevoir|commandes?|factures?',
    ],
    text: i18n => ({
      title: i18n.t('Receive a marketplace order'),
      steps: [
        i18n.t('Open To receive and pick the order.'),
        i18n.t(
          'Choose Check, set the sale price and save: the piece enters stock.',
        ),
        i18n.t('Choose Received to confirm the order.'),
      ],
      next: i18n.t('If the seller is a professional, ask for the invoice.'),
    }),
    link: 'to-receive',
  },
  {
    about: [
      'pop ?ups?|(?:another|second|other) shop|shops|lend|preter|autre boutique',
    ],
    text: i18n => ({
      title: i18n.t('Lend pieces to a pop-up'),
      steps: [
        i18n.t('Open Shops and pop-ups. This needs the Pro plan.'),
        i18n.t('Choose the other shop, the dates and the pieces.'),
      ],
      next: i18n.t('Take back what is left when it ends.'),
    }),
    link: 'shops',
  },
  {
    about: [
      'staff|users?|employees?|invit\\w+|team|vendeu\\w+|employee?s?|utilisateurs?|equipe',
    ],
    text: i18n => ({
      title: i18n.t('Add or remove staff'),
      steps: [
        i18n.t('Open Settings, then Users.'),
        i18n.t('Invite someone by e-mail, or remove them.'),
      ],
      next: i18n.t('Your plan sets how many users you can have.'),
    }),
    link: 'settings/users',
  },
  {
    about: ['plans?|upgrade|subscription|limit|abonnement|forfait|formule'],
    text: i18n => ({
      title: i18n.t('Change the plan'),
      steps: [
        i18n.t('Open Settings, then Plan.'),
        i18n.t(
          'Pick the plan whose limits fit. Every feature is in every plan.',
        ),
      ],
      next: i18n.t('Starter is included while you take card payments.'),
    }),
    link: 'settings/plan',
  },
  {
    about: ['receipts?|tickets?|recu'],
    text: i18n => ({
      title: i18n.t('Print or e-mail a receipt'),
      steps: [
        i18n.t('After a sale, choose Print or E-mail.'),
        i18n.t('For an earlier sale, open it in Sales.'),
      ],
      next: i18n.t('Set up a receipt printer in Settings.'),
    }),
    link: 'sales',
  },
  {
    about: ['prices?|prix|mark ?down'],
    text: i18n => ({
      title: i18n.t('Change a price'),
      steps: [
        i18n.t('Open the piece in Stock, edit it and save.'),
        i18n.t('Or ask me, such as “Lower pieces older than 90 days by 20%”.'),
      ],
      next: i18n.t('Reprint the labels whose price changed.'),
    }),
    link: 'stock',
  },
  {
    about: [
      'find|search|look|photo|cherche\\w*|trouve\\w*|recherche\\w*',
      `${PIECE}|photo`,
    ],
    text: i18n => ({
      title: i18n.t('Find a piece'),
      steps: [
        i18n.t(
          'Open Find and type a few words, scan the label, or take a photo.',
        ),
        i18n.t('Or filter the list in Stock.'),
      ],
      next: i18n.t('Searching also works offline.'),
    }),
    link: 'stock',
  },
  {
    about: [`${ADD}|batch`, `${PIECE}|batch`],
    text: i18n => ({
      title: i18n.t('Enter pieces'),
      steps: [
        i18n.t('Open Stock and add a piece.'),
        i18n.t(
          'Give it a photo, a title and a price, and say whether it is yours or consigned.',
        ),
        i18n.t(
          'For many, save and add another: brand, size and condition are kept.',
        ),
      ],
      next: i18n.t('Print its label.'),
    }),
    link: 'stock',
  },
  {
    about: [
      'sell|sale|payments?|charge|ring|till|checkout|scan\\w*|cards?|cash|vendre|vente|encaisse\\w*|paiement|caisse',
    ],
    text: i18n => ({
      title: i18n.t('Make a sale'),
      steps: [
        i18n.t('At the till, scan the label or search for the piece.'),
        i18n.t('Choose cash, tap to pay, terminal or reader.'),
        i18n.t('Press Pay, then print or e-mail the receipt.'),
      ],
      next: i18n.t('Close the register at the end of the day.'),
    }),
    link: 'till',
  },
  {
    about: ['offline|internet|connection|sync\\w*|hors ligne|connexion'],
    text: i18n => ({
      title: i18n.t('Work offline'),
      steps: [
        i18n.t('Stock, labels, search and the police register keep working.'),
        i18n.t(
          'Changes are sent when the connection returns. Payments need a connection.',
        ),
      ],
      next: i18n.t('Check in Sync that nothing is left to send.'),
    }),
    link: 'sync',
  },
  {
    about: [
      'settings?|support|contact\\w*|password|reglages|parametres|mot de passe|assistance',
    ],
    text: i18n => ({
      title: i18n.t('Settings and support'),
      steps: [
        i18n.t(
          'Open Settings for the shop’s details, users, plan and devices.',
        ),
        i18n.t('Support, there, writes to the maker.'),
      ],
      next: i18n.t('Fill in the shop’s address: it goes on receipts.'),
    }),
    link: 'settings',
  },
];
