import type { Language } from '@consign/domain/money/format';
import { methodLabels } from '@consign/domain/sales/methods';

const en = {
  dayReport: 'Day report',
  runningReport: 'Running report',
  opened: 'Opened',
  closed: 'Closed',
  printed: 'Printed',
  closedBy: 'Closed by',
  salesCount: 'Number of sales',
  sales: 'Sales',
  refunds: 'Refunds',
  net: 'Sales, less refunds',
  vat: 'VAT',
  byMethod: 'By method, less money given back',
  methods: methodLabels,
  cash: {
    float: 'Opening float',
    taken: 'Cash taken',
    givenBack: 'Cash given back',
    payout: 'Paid to consignors',
    in: 'Cash in',
    out: 'Cash out',
  },
  expected: 'Expected cash',
  counted: 'Counted cash',
  difference: 'Difference',
  floatLeft: 'Left as float',
  unsettled: 'Unsettled sales',
  grandTotal: 'Grand total',
};

const fr: typeof en = {
  dayReport: 'Clôture de caisse',
  runningReport: 'Rapport intermédiaire',
  opened: 'Ouverture',
  closed: 'Clôture',
  printed: 'Imprimé le',
  closedBy: 'Clôturée par',
  salesCount: 'Nombre de ventes',
  sales: 'Ventes',
  refunds: 'Remboursements',
  net: 'Ventes nettes',
  vat: 'TVA',
  byMethod: 'Par moyen de paiement, net',
  methods: {
    cash: 'Espèces',
    tap: 'Sans contact',
    terminal: 'Terminal',
    reader: 'Lecteur',
    cheque: 'Chèque',
    transfer: 'Virement',
    consignor_balance: 'Solde déposant',
    credit_note: 'Avoir',
  },
  cash: {
    float: 'Fond de caisse',
    taken: 'Espèces encaissées',
    givenBack: 'Espèces remboursées',
    payout: 'Versé aux déposants',
    in: 'Entrées de caisse',
    out: 'Sorties de caisse',
  },
  expected: 'Espèces attendues',
  counted: 'Espèces comptées',
  difference: 'Écart',
  floatLeft: 'Fond de caisse laissé',
  unsettled: 'Ventes non soldées',
  grandTotal: 'Grand total perpétuel',
};

export const drawerWords = (language: Language): typeof en =>
  language === 'fr' ? fr : en;
