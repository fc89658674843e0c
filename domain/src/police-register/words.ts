import type { Language } from '../money/format';

const en = {
  title: 'Police register',
  number: 'No.',
  entered: 'Entered',
  sku: 'SKU',
  description: 'Description',
  seller: 'Seller’s name',
  address: 'Address',
  document: 'Identity document',
  price: 'Price paid',
  paidBy: 'Payment method',
  value: 'Estimated value',
  remarks: 'Remarks',
  hash: 'Hash',
  pending: 'Not numbered yet',
  corrects: 'Corrects line',
  correctedBy: 'Corrected by line',
  missing: 'Missing',
  methods: {
    cash: 'Cash',
    card: 'Card',
    transfer: 'Transfer',
    cheque: 'Cheque',
    gift: 'Gift',
    deposit: 'Deposit',
  },
};

const fr: typeof en = {
  title: 'Livre de police',
  number: 'N°',
  entered: 'Entrée',
  sku: 'Référence',
  description: 'Description',
  seller: 'Nom du vendeur',
  address: 'Adresse',
  document: 'Pièce d’identité',
  price: 'Prix d’achat',
  paidBy: 'Mode de règlement',
  value: 'Valeur estimée',
  remarks: 'Observations',
  hash: 'Empreinte',
  pending: 'Pas encore numérotée',
  corrects: 'Rectifie la ligne',
  correctedBy: 'Rectifiée par la ligne',
  missing: 'Manque',
  methods: {
    cash: 'Espèces',
    card: 'Carte',
    transfer: 'Virement',
    cheque: 'Chèque',
    gift: 'Don',
    deposit: 'Dépôt',
  },
};

export const registerWords: Record<Language, typeof en> = { en, fr };
