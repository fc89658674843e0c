import type { Guide } from './guide';

const ADD =
  'add|adding|create|new|enter|register|ajoute\\w*|cree\\w*|saisi\\w*|enregistre\\w*|nouve\\w+';
const PIECE = 'items?|pieces?|products?|stock|articles?|produits?|clothes';

/** Tasks named by everyday words, so they are tried after the particular ones. */
export const generalGuides: Guide[] = [
  {
    title: 'Receive a marketplace order',
    about: [
      'marketplace|receive|orders?|invoices?|reception\\w*|recevoir|commandes?|factures?',
    ],
    steps: [
      'Open To receive and pick the order.',
      'Choose Check, set the sale price and save: the piece enters stock.',
      'Choose Received to confirm the order.',
    ],
    next: 'If the seller is a professional, ask for the invoice.',
    link: 'to-receive',
  },
  {
    title: 'Lend pieces to a pop-up',
    about: [
      'pop ?ups?|(?:another|second|other) shop|shops|lend|preter|autre boutique',
    ],
    steps: [
      'Open Shops and pop-ups. This needs the Pro plan.',
      'Choose the other shop, the dates and the pieces.',
    ],
    next: 'Take back what is left when it ends.',
    link: 'shops',
  },
  {
    title: 'Add or remove staff',
    about: [
      'staff|users?|employees?|invit\\w+|team|vendeu\\w+|employee?s?|utilisateurs?|equipe',
    ],
    steps: [
      'Open Settings, then Users.',
      'Invite someone by e-mail, or remove them.',
    ],
    next: 'Your plan sets how many users you can have.',
    link: 'settings/users',
  },
  {
    title: 'Change the plan',
    about: ['plans?|upgrade|subscription|limit|abonnement|forfait|formule'],
    steps: [
      'Open Settings, then Plan.',
      'Pick the plan whose limits fit. Every feature is in every plan.',
    ],
    next: 'Starter is included while you take card payments.',
    link: 'settings/plan',
  },
  {
    title: 'Print or e-mail a receipt',
    about: ['receipts?|tickets?|recu'],
    steps: [
      'After a sale, choose Print or E-mail.',
      'For an earlier sale, open it in Sales.',
    ],
    next: 'Set up a receipt printer in Settings.',
    link: 'sales',
  },
  {
    title: 'Change a price',
    about: ['prices?|prix|mark ?down'],
    steps: [
      'Open the piece in Stock, edit it and save.',
      'Or ask me, such as “Lower pieces older than 90 days by 20%”.',
    ],
    next: 'Reprint the labels whose price changed.',
    link: 'stock',
  },
  {
    title: 'Find a piece',
    about: [
      'find|search|look|photo|cherche\\w*|trouve\\w*|recherche\\w*',
      `${PIECE}|photo`,
    ],
    steps: [
      'Open Find and type a few words, scan the label, or take a photo.',
      'Or filter the list in Stock.',
    ],
    next: 'Searching also works offline.',
    link: 'stock',
  },
  {
    title: 'Enter pieces',
    about: [`${ADD}|batch`, `${PIECE}|batch`],
    steps: [
      'Open Stock and add a piece.',
      'Give it a photo, a title and a price, and say whether it is yours or consigned.',
      'For many, save and add another: brand, size and condition are kept.',
    ],
    next: 'Print its label.',
    link: 'stock',
  },
  {
    title: 'Make a sale',
    about: [
      'sell|sale|payments?|charge|ring|till|checkout|scan\\w*|cards?|cash|vendre|vente|encaisse\\w*|paiement|caisse',
    ],
    steps: [
      'At the till, scan the label or search for the piece.',
      'Choose cash, tap to pay, terminal or reader.',
      'Press Pay, then print or e-mail the receipt.',
    ],
    next: 'Close the register at the end of the day.',
    link: 'till',
  },
  {
    title: 'Work offline',
    about: ['offline|internet|connection|sync\\w*|hors ligne|connexion'],
    steps: [
      'Stock, labels, search and the police register keep working.',
      'Changes are sent when the connection returns. Payments need a connection.',
    ],
    next: 'Check in Sync that nothing is left to send.',
    link: 'sync',
  },
  {
    title: 'Settings and support',
    about: [
      'settings?|support|contact\\w*|password|reglages|parametres|mot de passe|assistance',
    ],
    steps: [
      'Open Settings for the shop’s details, users, plan and devices.',
      'Support, there, writes to the maker.',
    ],
    next: 'Fill in the shop’s address: it goes on receipts.',
    link: 'settings',
  },
];
