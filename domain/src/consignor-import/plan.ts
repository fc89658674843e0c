import type { ConsignorChanges } from '../consignors/routes';
import { nameKey, usualCommission } from '../consignors/rules';
import { blankContact, type Consignor } from '../consignors/schemas';
import type { Pause } from '../csv/rows';
import { groupBy } from '../reconciliation/totals';

import { numberKey } from './cells';
import {
  type ConsignorFile,
  type ConsignorRow,
  detailNames,
} from './consignor-file';
import { consignorImportReasons as reasons } from './reasons';
import type { ImportedConsignor } from './routes';

export interface KnownConsignor extends Consignor {
  iban: string | null;
  openingBalance: number | null;
  /** A stock file added them, knowing no more than their name. */
  isFromStockFile: boolean;
}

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

const ROWS_BETWEEN_PAUSES = 100;

const markOf = ({ number, email }: ConsignorRow) => numberKey(number) || email;

/** The consignor that each row is, where the shop has them. One stands for one row only. */
async function matchRows(
  rows: readonly ConsignorRow[],
  known: readonly KnownConsignor[],
  idOf: IdMaker,
  pause?: Pause,
) {
  type Either = ConsignorRow | KnownConsignor;
  const isNamesake = (row: ConsignorRow, person: KnownConsignor) =>
    row.number && person.id === idOf(person.name, numberKey(person.number))
      ? true
      : Boolean(row.email && person.email && row.email !== person.email);
  const passes: {
    key: (one: Either) => string;
    unless?: typeof isNamesake;
  }[] = [
    { key: one => ('id' in one ? one.id : idOf(one.name, markOf(one))) },
    {
      key: one => one.number && `${nameKey(one.name)} ${numberKey(one.number)}`,
    },
    { key: one => one.email && `${nameKey(one.name)} ${one.email}` },
    { key: one => nameKey(one.name), unless: isNamesake },
    // A name that was mended. A family may share these, and then has other numbers.
    ...(['email', 'iban'] as const).map(detail => ({
      key: (one: Either) => one[detail] ?? '',
      unless: (row: ConsignorRow, person: KnownConsignor) =>
        Boolean(row.number) &&
        numberKey(row.number) !== numberKey(person.number),
    })),
  ];
  const matches = new Map<ConsignorRow, KnownConsignor>();
  const taken = new Set<KnownConsignor>();
  for (const { key, unless } of known.length > 0 ? passes : []) {
    const groups = groupBy(known, key);
    groups.delete('');
    for (const [index, row] of rows.entries()) {
      if (index % ROWS_BETWEEN_PAUSES === 0) await pause?.();
      if (matches.has(row)) continue;
      const person = groups
        .get(key(row))
        ?.find(one => !taken.has(one) && !unless?.(row, one));
      if (!person) continue;
      matches.set(row, person);
      taken.add(person);
    }
  }
  return matches;
}

/** Works out who is new. A known consignor only gains what their record lacks. */
export async function planConsignors(
  { rows, problems, notes }: ConsignorFile,
  known: readonly KnownConsignor[],
  idOf: IdMaker,
  pause?: Pause,
): Promise<ConsignorPlan> {
  const plan: ConsignorPlan = { added: [], completed: [], unchanged: 0 };
  const matches = await matchRows(rows, known, idOf, pause);
  const holders = new Map<string, { name: string; number: string }>(
    known.map(person => [numberKey(person.number), person]),
  );
  const names = new Set(known.map(({ name }) => nameKey(name)));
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
    if (names.has(nameKey(name))) notes.add(row, reasons.namesake({ name }));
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
    const id = idOf(given.name, markOf(given));
    const twin = rowsById.get(id);
    const person = matches.get(given);
    if (twin) problems.add(given.row, reasons.listedTwice({ row: twin }));
    else if (person) complete(given, person);
    else add(given, id);
    rowsById.set(id, twin ?? given.row);
  }
  return plan;
}
