import {
  guessMapping,
  headingKey,
  type Mapping,
  plainWords,
} from '../csv/mapping';
import { cellAt } from '../csv/records';
import type { CsvTable } from '../csv/table';

import { type StatementField, statementFields } from './statement-fields';
import { isKnownStatus, roughAmount } from './statement-words';

type Columns = Mapping<StatementField>;

function columnOf(
  { headings }: CsvTable,
  fits: (heading: string, column: number) => boolean,
) {
  const column = headings.findIndex(fits);
  return column < 0 ? null : column;
}

const named = (known: RegExp) => (heading: string) =>
  known.test(headingKey(heading));

const FILLER =
  '(montant|amount|total|paiements?|payments?|paye|paid|encaisse|collected|par|by)*';
const partPaidBy = (method: string) =>
  named(new RegExp(`^${FILLER}(${method})${FILLER}$`));
const isCashPart = partPaidBy('cash|especes?');
const isCardPart = partPaidBy(
  '(credit)?cards?|cartes?(bancaires?|bleues?|decredit)?|cb',
);

/** Beside a column of cash, the total is not card money, and “Card” may be the card's part or its number. */
function amountColumn(table: CsvTable, { amount, method }: Columns) {
  if (columnOf(table, isCashPart) === null) return amount;
  const isWithinTotal = (column: number) =>
    amount === null ||
    table.firstRows.every(row => {
      const size = (at: number) => Math.abs(roughAmount(cellAt(row, at)));
      return (
        !/[*•xX]/.test(cellAt(row, column)) &&
        size(column) <= (size(amount) || Infinity)
      );
    });
  const card = columnOf(
    table,
    (heading, column) => isCardPart(heading) && isWithinTotal(column),
  );
  return card ?? (method === null ? null : amount);
}

const OF_A_STATUS =
  /\b(status|statut|etat|state|result|resultat|outcome|situation)\b/;
const OF_SOMETHING_ELSE =
  /payout|deposit|transfer|settlement|versement|virement|remise|dispute|litige|address|rapproch|reconcil|pointage|refund|rembours/;

/** Left unread, a status under an unlisted heading would let failed payments count. */
function statusColumn(table: CsvTable, guess: Columns) {
  const taken = Object.values(guess);
  const { firstRows } = table;
  return columnOf(table, (heading, column) => {
    const words = plainWords(heading.slice(0, 100));
    if (taken.includes(column) || OF_SOMETHING_ELSE.test(words)) return false;
    const known = firstRows.filter(row => isKnownStatus(cellAt(row, column)));
    return OF_A_STATUS.test(words) || known.length > firstRows.length / 2;
  });
}

export function guessStatementMapping(table: CsvTable): Columns {
  const guess = guessMapping(table.headings, statementFields);
  return {
    ...guess,
    amount: amountColumn(table, guess),
    status: guess.status ?? statusColumn(table, guess),
  };
}

/** A report of sales has a row for each article, which share their payment's reference. */
export const listsArticles = (table: CsvTable): boolean =>
  columnOf(table, named(/^(quantity|quantite|qty|qte)$/)) !== null;
