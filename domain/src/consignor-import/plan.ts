import type { ConsignorChanges } from '../consignors/routes';
import { nameKey, usualCommission } from '../consignors/rules';
import { blankContact } from '../consignors/schemas';
import type { Pause } from '../csv/rows';

import { numberKey } from './cells';
import {
  type ConsignorFile,
  type ConsignorRow,
  detailNames,
} from './consignor-file';
import {
  type KnownConsignor,
  matchRows,
  ROWS_BETWEEN_PAUSES,
} from './match-rows';
import { consignorImportReasons as reasons } from './reasons';
import type { ImportedConsignor } from './routes';

export interface ConsignorPlan {
  added: ImportedConsignor[];
  completed: {
    id: string;
    changes: ConsignorChanges;
    openingBalance: number;
  }[];
  unchanged: number;
}

/** An id that depends on nothing but the name and what tells namesakes apart. */
export type IdMaker = (name: string, mark: string) => string;

/** Works out who is new. A known consignor only gains what their record lacks. */
export async function planConsignors(
  { rows, problems, notes }: ConsignorFile,
  known: readonly KnownConsignor[],
  makeId: IdMaker,
  pause?: Pause,
): Promise<ConsignorPlan> {
  const plan: ConsignorPlan = { added: [], completed: [], unchanged: 0 };
  const idOf = ({ name, number, email }: ConsignorRow) =>
    makeId(name, numberKey(number) || email);
  const matches = await matchRows(rows, known, idOf, pause);
  const holders = new Map<string, { name: string; number: string }>(
    known.map(person => [numberKey(person.number), person]),
  );
  const names = new Set(known.map(({ name }) => nameKey(name)));
  const sharers = new Map(
    known.flatMap(({ name, email, iban }) =>
      [email, iban].filter(Boolean).map(detail => [detail, name] as const),
    ),
  );
  const rowsById = new Map<string, number>();
  const usualHere = usualCommission(known);
  const usual = usualCommission([
    ...known,
    ...rows.flatMap(({ commissionPct }) =>
      commissionPct === null ? [] : { commissionPct },
    ),
  ]);
  const givesRates = rows.some(({ commissionPct }) => commissionPct !== null);

  function complete(given: ConsignorRow, person: KnownConsignor) {
    const { row, number, commissionPct, balance } = given;
    const { id, name, openingBalance: amount } = person;
    const changes: ConsignorChanges = {};
    if (nameKey(given.name) !== nameKey(name))
      notes.add(row, reasons.takenFor({ name }));
    const differing = detailNames.filter(
      detail => given[detail] && given[detail] !== person[detail],
    );
    for (const detail of differing)
      if (!person[detail]) changes[detail] = given[detail];
    if (differing.some(detail => person[detail]))
      notes.add(row, reasons.keepsDetails({ name }));

    // What a stock file gave them was a guess.
    const isGuess = person.isFromStockFile && !person.contractSignedAt;
    if (number && numberKey(number) !== numberKey(person.number)) {
      if (isGuess && !holders.has(numberKey(number))) {
        changes.number = number;
        holders.set(numberKey(number), given);
      } else
        notes.add(row, reasons.keepsNumber({ name, number: person.number }));
    }
    if (commissionPct !== null && commissionPct !== person.commissionPct) {
      const kept = { name, commissionPct: person.commissionPct };
      if (isGuess && kept.commissionPct === usualHere)
        changes.commissionPct = commissionPct;
      else notes.add(row, reasons.keepsCommission(kept));
    }
    if (amount !== null && balance !== 0 && balance !== amount)
      notes.add(row, reasons.keepsBalance({ name, amount }));

    const openingBalance = amount === null ? balance : 0;
    if (openingBalance !== 0 || Object.keys(changes).length > 0)
      plan.completed.push({ id, changes, openingBalance });
    else plan.unchanged += 1;
  }

  function add(given: ConsignorRow, id: string) {
    const { row, balance, commissionPct, iban, ...details } = given;
    const { name, number } = details;
    const holder = number && holders.get(numberKey(number));
    if (holder) {
      problems.add(row, reasons.numberTaken({ number, name: holder.name }));
      return;
    }
    if (number) holders.set(numberKey(number), given);
    const relative = sharers.get(details.email) ?? sharers.get(iban);
    if (names.has(nameKey(name))) notes.add(row, reasons.namesake({ name }));
    else if (relative) notes.add(row, reasons.relative({ name: relative }));
    names.add(nameKey(name));
    if (commissionPct === null && (givesRates || !plan.added[0])) {
      notes.add(row, reasons.usualCommission({ commissionPct: usual }));
    }
    plan.added.push({
      ...blankContact,
      ...details,
      id,
      iban: iban || null,
      commissionPct: commissionPct ?? usual,
      openingBalance: balance,
    });
  }

  for (const [index, given] of rows.entries()) {
    if (index % ROWS_BETWEEN_PAUSES === 0) await pause?.();
    const id = idOf(given);
    const twin = rowsById.get(id);
    const match = matches.get(given);
    if (twin) problems.add(given.row, reasons.listedTwice({ row: twin }));
    else if (!match) add(given, id);
    else if (match.isSure) complete(given, match.person);
    else {
      const { name, number } = match.person;
      problems.add(given.row, reasons.mayBe({ name, number }));
    }
    rowsById.set(id, twin ?? given.row);
  }
  return plan;
}
