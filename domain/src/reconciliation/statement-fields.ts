import { columnNames } from '../csv/reasons';
import type { CsvFields } from '../csv/schemas';

/** The columns of a card provider's statement, under the headings of their exports. */
export const statementFields = {
  date: {
    label: columnNames.date(),
    required: true,
    headings: `transaction date, date de transaction, date de la transaction,
      date du paiement, date de paiement, payment date, date d’opération,
      date opération, date de l’opération, date, date and time, date time,
      date et heure, date heure, horodatage, timestamp, created, created at,
      created date, creation date, date de création, créé le, day, jour`,
  },
  time: {
    label: columnNames.time(),
    headings: `time, heure, transaction time, heure de transaction,
      heure de la transaction, heure du paiement`,
  },
  timeZone: {
    label: columnNames.timeZone(),
    headings: 'time zone, fuseau horaire',
  },
  amount: {
    label: columnNames.amount(),
    required: true,
    headings: `gross amount, gross, montant brut, brut, avant commission,
      transaction amount, montant de la transaction, montant du paiement,
      amount incl. VAT, montant TVA incluse, total collected, total encaissé,
      total perçu, amount, montant, total amount, montant total, total,
      prix (TTC), price (gross)`,
  },
  reference: {
    label: columnNames.reference(),
    headings: `authorisation number, authorization number, authorisation code,
      authorization code, auth code, authorisation, authorization,
      numéro d’autorisation, n° d’autorisation, n° autorisation,
      code d’autorisation, autorisation, transaction code, code de transaction,
      code de la transaction, transaction id, id de transaction,
      id de la transaction, id transaction, identifiant de la transaction,
      numéro de transaction, n° de transaction, réf. transaction, reference,
      ref, receipt number, numéro de reçu, numéro de ticket, id, order`,
  },
  type: {
    label: columnNames.type(),
    headings: `transaction type, type de transaction, type d’opération, type,
      event type, type d’événement, reporting category, nature, opération,
      sens, débit/crédit`,
  },
  status: {
    label: columnNames.status(),
    headings: `transaction status, statut de la transaction,
      état de la transaction, payment status, statut du paiement,
      état du paiement, status, statut, état, state, result, résultat`,
  },
  method: {
    label: columnNames.method(),
    headings: `payment method, moyen de paiement, mode de paiement,
      méthode de paiement, mode de règlement, payment type, type de paiement,
      payment method name, tender`,
  },
  fee: {
    label: columnNames.fee(),
    headings: `fee, fees, fee amount, transaction fee, frais, montant des frais,
      frais de transaction, commission, commissions, montant de la commission`,
  },
  refunded: {
    label: columnNames.refunded(),
    headings: 'amount refunded, refunded amount, montant remboursé',
  },
  refundedOn: {
    label: columnNames.refundedOn(),
    headings: 'refunded date, date de remboursement, date du remboursement',
  },
  currency: { label: columnNames.currency(), headings: 'currency, devise' },
} satisfies CsvFields<string>;

export type StatementField = keyof typeof statementFields;
