import { type Mapping, plainWords } from '../csv/mapping';
import { cellAt } from '../csv/records';
import type { CsvTable } from '../csv/table';
import { readAmount } from '../money/read-amount';

import {
  type Meaning,
  type Meanings,
  type StatementWord,
  type WordColumn,
  wordColumn,
} from './schemas';
import type { StatementField } from './statement-fields';

// Tried in order, on a cell's plain words. A word that none fits is the owner's to class.
const known: Record<WordColumn, [Meaning, RegExp][]> = {
  status: [
    [
      'ignored',
      /fail|declin|denied|refus|reject|rejet|cancel|annul|echec|echou|abandon|expir|void|error|erreur|pending|attente|unsuccess|unpaid|incomplet|reversed|^(not|non|pas|ko)\b/,
    ],
    [
      'paid',
      /^((payment|paiement|transaction) )?(ok|success|successful|succeeded|succes|paid|paid out|complete|completed|approved|accepted|captured|settled|cleared|(reussi|accepte|approuve|paye|termine|effectue|valide|abouti|encaisse|regle|capture|debite|finalise)e?s?)$/,
    ],
  ],
  type: [
    [
      'ignored',
      /payout|transfer|virement|versement|withdrawal|^(cash|especes?|(\w+ )?fees?|frais|commissions?)$/,
    ],
    [
      'refund',
      /refund|rembours|charge ?back|dispute|impaye|annulation|reversal|^(retour|return|void)$/,
    ],
    [
      'paid',
      /^(|debit|((card|pos|mobile) )?(payment|sale|purchase|charge)s?|(paiement|vente|achat|encaissement|transaction|debit)s?( (par )?(carte( bancaire)?|cb|sans contact))?|card|carte( bancaire)?|cb|visa|mastercard|amex|sans contact|contactless)$/,
    ],
  ],
  method: [
    [
      'ignored',
      /cash|espece|liquide|cheque|^check$|virement|transfer|gift|cadeau|voucher|^avoir$|store credit/,
    ],
    [
      'paid',
      /^$|card|carte|visa|maestro|amex|american express|v ?pay|apple ?pay|google ?pay|sans contact|contactless|tap to pay|\b(cb|pos|tpe|nfc|emv|chip|puce|ecom|terminal|jcb|discover|diners|union ?pay|bancontact|debit)\b/,
    ],
  ],
};

/** What a file shows as a whole, which settles words that have two meanings. */
interface FileSigns {
  /** To a terminal a debit takes money and a credit gives it back. To a bank, a credit is money in. */
  credit: Meaning | null;
  /** A refund is told apart in some other way, so “Refunded” marks the payment that it undid. */
  listsRefunds: boolean;
}

const wordKey = (column: WordColumn, cell: string): string =>
  `${column}:${plainWords(cell.slice(0, 60))}`;

function knownMeaning(
  column: WordColumn,
  cell: string,
  { credit, listsRefunds }: FileSigns,
): Meaning | null {
  const words = plainWords(cell.slice(0, 60));
  if (column === 'type' && words === 'credit') return credit;
  const wasRefunded =
    /^(partially |partiellement )?(refunded|remboursee?)( partiellement)?$/;
  if (column === 'status' && wasRefunded.test(words))
    return listsRefunds ? 'paid' : null;
  return known[column].find(([, fits]) => fits.test(words))?.[0] ?? null;
}

/** A bare “non” answers any question. */
export function isKnownStatus(cell: string): boolean {
  const words = plainWords(cell.slice(0, 60));
  return words !== 'non' && known.status.some(([, fits]) => fits.test(words));
}

type Columns = Mapping<StatementField>;
type Cells = Record<StatementField, string>;

/** For a first look at a cell, where an unreadable amount is no fault. */
export const roughAmount = (cell: string): number =>
  readAmount(cell, { rounds: true }).cents ?? 0;

async function signsOf(table: CsvTable, mapping: Columns): Promise<FileSigns> {
  const signs: FileSigns = {
    credit: 'paid',
    listsRefunds: mapping.refunded !== null,
  };
  if (mapping.type === null && mapping.status === null) return signs;
  await table.eachRow(row => {
    const type = cellAt(row, mapping.type);
    const amount = roughAmount(cellAt(row, mapping.amount));
    const words = plainWords(type);
    const takesMoney =
      amount > 0 && knownMeaning('type', type, signs) === 'paid';
    if (takesMoney && words.startsWith('debit')) signs.credit = 'refund';
    else if (
      takesMoney &&
      words &&
      words !== 'credit' &&
      signs.credit === 'paid'
    )
      signs.credit = null;
    signs.listsRefunds ||=
      amount < 0 || knownMeaning('type', type, signs) === 'refund';
  });
  return signs;
}

export interface WordJudge {
  /** What a row is, by its status, type and method. A word that is not known makes it `ignored`. */
  judge(cells: Cells): Meaning;
  /** The words that kept a row from counting, those that the owner has classed, and “credit”. */
  words: Map<string, StatementWord>;
}

export async function wordJudge(
  table: CsvTable,
  mapping: Columns,
  meanings: Meanings = {},
): Promise<WordJudge> {
  const signs = await signsOf(table, mapping);
  // A column that is empty throughout says nothing.
  const columns = wordColumn.options.filter(
    name => table.samples[mapping[name] ?? -1],
  );
  const words = new Map<string, StatementWord>();
  function judge(cells: Cells): Meaning {
    const found = columns.map(column => {
      const key = wordKey(column, cells[column]);
      const own = meanings[key];
      const meaning = own ?? knownMeaning(column, cells[column], signs);
      return { key, column, own, meaning };
    });
    const deciding =
      found.find(({ meaning }) => meaning === 'ignored') ??
      found.find(({ meaning }) => meaning === null);
    const listed = deciding
      ? [deciding]
      : found.filter(({ key, own }) => own || key === 'type:credit');
    for (const { key, column, meaning } of listed) {
      const word = cells[column].slice(0, 60);
      const tally = words.get(key) ?? { key, word, rows: 0, total: 0 };
      words.set(key, {
        ...tally,
        column,
        meaning,
        rows: tally.rows + 1,
        total: tally.total + roughAmount(cells.amount),
      });
    }
    if (deciding) return 'ignored';
    return found.some(({ meaning }) => meaning === 'refund')
      ? 'refund'
      : 'paid';
  }
  return { judge, words };
}
