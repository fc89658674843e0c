import type { CsvFields } from '../csv/schemas';

type Name =
  | 'date'
  | 'time'
  | 'amount'
  | 'reference'
  | 'type'
  | 'status'
  | 'fee'
  | 'currency';

/** The columns of a card provider's statement, under their usual English and French headings. */
export const statementFields: CsvFields<Name> = {
  date: {
    label: 'Date',
    required: true,
    headings: [
      'transaction date',
      'date de transaction',
      'date de la transaction',
      'date d’opération',
      'date opération',
      'date',
      'date and time',
      'date time',
      'date et heure',
      'date heure',
      'horodatage',
      'timestamp',
      'created',
      'created at',
      'creation date',
      'day',
      'jour',
    ],
  },
  time: {
    label: 'Time',
    headings: ['time', 'heure', 'transaction time', 'heure de transaction'],
  },
  amount: {
    label: 'Amount before fees',
    required: true,
    headings: [
      'gross amount',
      'gross',
      'montant brut',
      'brut',
      'transaction amount',
      'montant de la transaction',
      'total collected',
      'amount',
      'montant',
      'total amount',
      'montant total',
      'total',
    ],
  },
  reference: {
    label: 'Reference',
    headings: [
      'authorisation number',
      'authorization number',
      'authorisation code',
      'authorization code',
      'auth code',
      'authorisation',
      'authorization',
      'numéro d’autorisation',
      'n° d’autorisation',
      'n° autorisation',
      'autorisation',
      'reference',
      'ref',
      'transaction code',
      'transaction id',
      'id de transaction',
      'receipt number',
      'numéro de ticket',
      'id',
    ],
  },
  type: {
    label: 'Payment or refund',
    headings: [
      'transaction type',
      'type de transaction',
      'type d’opération',
      'type',
      'event type',
      'nature',
      'opération',
    ],
  },
  status: {
    label: 'Status',
    headings: ['status', 'statut', 'état', 'result', 'résultat'],
  },
  fee: {
    label: 'Fee',
    headings: [
      'fee',
      'fees',
      'fee amount',
      'frais',
      'commission',
      'commissions',
    ],
  },
  currency: { label: 'Currency', headings: ['currency', 'devise'] },
};
