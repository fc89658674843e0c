import { nameKey } from '../consignors/rules';
import type { Consignor } from '../consignors/schemas';
import type { Pause } from '../csv/rows';
import { groupBy } from '../reconciliation/totals';
import { areCloseTexts } from '../text/close-texts';

import { numberKey, phoneKey } from './cells';
import { type ConsignorRow, detailNames } from './consignor-file';
import { hasOwnNumbering } from './own-numbering';

export interface KnownConsignor extends Consignor {
  iban: string | null;
  openingBalance: number | null;
  /** A stock file added them, knowing no more than their name and perhaps their number. */
  isFromStockFile: boolean;
  /** Otherwise they got the next free number, and a file may know them by another. */
  isNumberedByFile: boolean;
}

export interface Match {
  person: KnownConsignor;
  /** If not, the row may as well be a namesake's or a relative's. */
  isSure: boolean;
}

type Either = ConsignorRow | KnownConsignor;
type Test = (row: ConsignorRow, person: KnownConsignor) => boolean;

interface Pass {
  /** Empty for one whom this pass cannot match. */
  key: (one: Either) => string;
  unless?: Test;
  /** If given, a match is sure only if it passes, and neither side has a rival. */
  sureIf?: Test;
}

export const ROWS_BETWEEN_PAUSES = 100;

const name = (one: Either) => nameKey(one.name);
const number = (one: Either) => numberKey(one.number);
const email = (one: Either) => one.email;
const iban = (one: Either) => one.iban ?? '';
const phone = (one: Either) => phoneKey(one.phone);

const nameWith = (key: Pass['key']) => (one: Either) =>
  key(one) && `${name(one)} ${key(one)}`;
const differ = (key: Pass['key'], one: Either, other: Either) =>
  Boolean(key(one) && key(other)) && key(one) !== key(other);

/** A record that waits for a file of consignors to fill it in. */
const isOnlyAName = (person: KnownConsignor) =>
  person.isFromStockFile &&
  person.openingBalance === null &&
  detailNames.every(detail => !person[detail]);

/** A family may share an e-mail or an account. A changed name must not double a balance. */
const isRelative: Test = (row, person) =>
  row.number
    ? differ(number, row, person)
    : !areCloseTexts(name(row), name(person)) &&
      (row.balance === 0 || person.openingBalance === null);

const isMendedName: Test = (row, person) =>
  areCloseTexts(name(row), name(person)) &&
  (number(row) === number(person) || row.balance === person.openingBalance);

/** The consignor that each row is or may be. One surely stands for one row only. */
export async function matchRows(
  rows: readonly ConsignorRow[],
  known: readonly KnownConsignor[],
  idOf: (row: ConsignorRow) => string,
  pause?: Pause,
): Promise<Map<ConsignorRow, Match>> {
  const goesByName = hasOwnNumbering(rows, known);
  // A row that gave its balance once is known, though its number was not taken.
  const numbersDiffer: Test = (row, person) =>
    !goesByName &&
    row.balance !== person.openingBalance &&
    differ(number, row, person);
  const isNamesake: Test = (row, person) =>
    (person.isNumberedByFile && numbersDiffer(row, person)) ||
    differ(email, row, person);
  const nothingDiffers: Test = (row, person) =>
    isOnlyAName(person) ||
    !(
      numbersDiffer(row, person) ||
      [iban, phone].some(key => differ(key, row, person))
    );
  const passes: Pass[] = [
    { key: one => ('id' in one ? one.id : idOf(one)) },
    ...[number, email].map(key => ({ key: nameWith(key) })),
    ...[iban, phone].map(key => ({ key: nameWith(key), unless: isNamesake })),
    { key: name, unless: isNamesake, sureIf: nothingDiffers },
    ...[email, iban].map(key => ({
      key,
      unless: isRelative,
      sureIf: isMendedName,
    })),
  ];
  const matches = new Map<ConsignorRow, Match>();
  const taken = new Set<KnownConsignor>();
  for (const { key, unless, sureIf } of known.length > 0 ? passes : []) {
    const groups = groupBy(known, key);
    groups.delete('');
    const claims = new Map<KnownConsignor, { id: string; match: Match }>();
    for (const [index, row] of rows.entries()) {
      if (index % ROWS_BETWEEN_PAUSES === 0) await pause?.();
      if (matches.has(row)) continue;
      const group = groups.get(key(row)) ?? [];
      const fits = (one: KnownConsignor) =>
        !taken.has(one) && !unless?.(row, one);
      const person = group.find(fits);
      if (!person) continue;
      const match = { person, isSure: true };
      matches.set(row, match);
      if (!sureIf) {
        taken.add(person);
        continue;
      }
      match.isSure =
        sureIf(row, person) && !group.some(one => one !== person && fits(one));
      const first = claims.get(person);
      if (!first) claims.set(person, { id: idOf(row), match });
      else if (first.id !== idOf(row))
        first.match.isSure = match.isSure = false;
    }
    for (const [person, { match }] of claims)
      if (match.isSure) taken.add(person);
  }
  return matches;
}
