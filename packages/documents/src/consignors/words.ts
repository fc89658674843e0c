import type { Language } from '@consign/domain/money/format';

const en = {
  hello: 'Hello',
  signedBy: (name: string, time: string) =>
    `Signed on screen by ${name}, ${time}`,
  contractMail: 'Here is the consignment contract that you signed.',
  payout: 'Payout receipt',
  paidTo: (name: string) => `Paid to ${name}`,
  cash: 'in cash',
  transfer: 'by bank transfer',
  account: 'to the account ending in',
  payoutMail: (amount: string, how: string) =>
    `We have paid you ${amount} ${how}. The attached receipt lists your pieces.`,
  reopened: (day: string) =>
    `This transfer did not go through. It was cancelled on ${day}, and its amount is owed again.`,
  refunded: 'Refunded',
  columns: ['Date', 'Piece', 'Price', 'Commission', 'Your share'],
  total: 'Total',
};

const fr: typeof en = {
  hello: 'Bonjour',
  signedBy: (name, time) => `Signé sur écran par ${name}, le ${time}`,
  contractMail: 'Voici le contrat de dépôt-vente que vous avez signé.',
  payout: 'Reçu de règlement',
  paidTo: name => `Réglé à ${name}`,
  cash: 'en espèces',
  transfer: 'par virement',
  account: 'sur le compte se terminant par',
  payoutMail: (amount, how) =>
    `Nous vous avons réglé ${amount} ${how}. Le reçu ci-joint détaille vos articles.`,
  reopened: day =>
    `Ce virement n’a pas abouti. Il a été annulé le ${day} et son montant est de nouveau dû.`,
  refunded: 'Remboursé',
  columns: ['Date', 'Article', 'Prix', 'Commission', 'Votre part'],
  total: 'Total',
};

export const consignorWords = (language: Language): typeof en =>
  language === 'fr' ? fr : en;
