import type { Language } from '@consign/domain/money/format';

const en = {
  receipt: 'Receipt',
  refund: 'Refund',
  creditNote: 'Credit note',
  leftToSpend: 'Left to spend',
  copy: 'COPY',
  voided: 'VOIDED SALE',

  customer: 'Customer',
  discount: 'Discount',
  total: 'Total',
  cash: 'Cash',
  card: 'Card',
  change: 'Change',
  givenBack: 'Given back',
  toReturn: 'Still to give back',
  forReceipt: 'For receipt',
  vat: 'VAT',
  on: 'on',
  noVat: 'No VAT is shown on pieces marked *',
  noVatAtAll: 'Second-hand goods: no VAT is shown',
  spendIt: 'Show this code at the till. It can be spent in parts.',
  thanks: 'Thank you',
};

const fr: typeof en = {
  receipt: 'Ticket',
  refund: 'Remboursement',
  creditNote: 'Avoir',
  leftToSpend: 'Solde',
  copy: 'DUPLICATA',
  voided: 'VENTE ANNULÉE',

  customer: 'Client',
  discount: 'Remise',
  total: 'Total TTC',
  cash: 'Espèces',
  card: 'Carte',
  change: 'Monnaie rendue',
  givenBack: 'Restitué',
  toReturn: 'Reste à restituer',
  forReceipt: 'Sur le ticket',
  vat: 'TVA',
  on: 'sur',
  noVat: 'TVA non récupérable sur les articles marqués *',
  noVatAtAll: 'TVA non récupérable',
  spendIt: 'Présentez ce code en caisse. Utilisable en plusieurs fois.',
  thanks: 'Merci de votre visite',
};

/** The law's own wording, so it stays in French. */
export const MARGIN_MENTION = "Régime particulier - Biens d'occasion";

export const receiptWords = (language: Language): typeof en =>
  language === 'fr' ? fr : en;
