import type { Language } from '@consign/domain/money/format';

const words: Record<string, [english: string, french: string]> = {
  cash: ['Cash', 'Espèces'],
  tap: ['Tap to pay', 'Sans contact sur téléphone'],
  terminal: ['Terminal', 'Terminal'],
  reader: ['Reader', 'Lecteur'],
  credit_note: ['Credit note', 'Avoir'],
  transfer: ['Transfer', 'Virement'],
  sepa_file: ['SEPA file', 'Fichier SEPA'],
  margin: ['Margin', 'Marge'],
  standard: ['Standard', 'Normal'],
  commission: ['Commission', 'Commission'],
  sale: ['Sale', 'Vente'],
  payment: ['Payment', 'Paiement'],
  refund: ['Refund', 'Remboursement'],
  return: ['Money returned', 'Trop-perçu rendu'],
  void: ['Void', 'Annulation'],
  correction: ['Correction', 'Correction'],
  float: ['Opening float', 'Fond de caisse'],
  close: ['Close', 'Clôture'],
  manual: ['Single purchase', 'Achat à l’unité'],
  lot: ['Lot', 'Lot'],
  marketplace: ['Marketplace', 'Place de marché'],
  borrowed: ['Lent by another shop', 'Prêté par une autre boutique'],
  no_cost: ['Cost not known: counted as 0', 'Coût inconnu : compté pour 0'],
};

export const wordIn = (language: Language, word: string): string =>
  words[word]?.[language === 'fr' ? 1 : 0] ?? word;
