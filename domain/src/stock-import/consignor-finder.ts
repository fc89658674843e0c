import { badInput, tooLarge } from '../api/refusal';
import { numberKey } from '../consignor-import/cells';
import { consignorImportReasons } from '../consignor-import/reasons';
import { MAX_CONSIGNORS } from '../consignor-import/routes';
import { nameKey } from '../consignors/rules';
import { consignorFields, consignorNumber } from '../consignors/schemas';
import { fitting, isBlank, readCode } from '../csv/cells';
import { plainWords } from '../csv/mapping';
import { columnNames } from '../csv/reasons';
import { quoting } from '../csv/records';
import { groupBy } from '../reconciliation/totals';

import { stockImportReasons as reasons } from './reasons';

export interface Person {
  id: string;
  name: string;
  /** Empty for a newcomer who is to get the next one. */
  number: string;
  email: string;
  commissionPct: number;
}

export interface People {
  known: readonly Person[];
  /** The record that a name would get. Its id must depend on nothing else. */
  newcomer(name: string, number: string): Person;
}

export interface Found {
  person: Person;
  isNew: boolean;
  byNumber: boolean;
}

const THE_SHOP = /^((la |le |the )?(boutique|magasin|shop|store)|own|moi)$/;

/** Finds who a row names, by name, e-mail or number. Null for the shop's own piece. */
export function consignorFinder({
  known,
  newcomer,
}: People): (name: string, number: string) => Found | null {
  const byName = groupBy(known, ({ name }) => nameKey(name));
  const byEmail = groupBy(known, ({ email }) => email);
  const byNumber = new Map(known.map(one => [numberKey(one.number), one]));
  const newcomers = new Map<string, Person>();
  const newcomersByName = new Map<string, Person>();

  function byItsNumber(number: string): Found {
    const person = byNumber.get(numberKey(number));
    if (!person) throw badInput(reasons.unknownNumber(quoting(number)));
    return { person, isNew: newcomers.has(person.id), byNumber: true };
  }

  function add(name: string, number: string): Person {
    const namesake = newcomersByName.get(nameKey(name));
    if (namesake && !(number && namesake.number)) return namesake;
    if (newcomers.size === MAX_CONSIGNORS)
      throw tooLarge(consignorImportReasons.tooMany({ most: MAX_CONSIGNORS }));
    const person = newcomer(
      fitting(name, consignorFields.shape.name, columnNames.consignor()),
      fitting(number, consignorNumber, columnNames.consignorNumber()),
    );
    newcomers.set(person.id, person);
    newcomersByName.set(nameKey(name), person);
    if (number) byNumber.set(numberKey(number), person);
    return person;
  }

  function find(name: string, number: string): Found | null {
    if (!name) return number ? byItsNumber(number) : null;
    const named = byEmail.get(name.toLowerCase()) ?? byName.get(nameKey(name));
    if (!named && THE_SHOP.test(plainWords(name))) return null;
    const isNumber = /^\p{L}{0,3}\W?\d+$/u.test(name);
    if (!named && !number && (isNumber || byNumber.has(numberKey(name))))
      return byItsNumber(readCode(name));

    const holder = number ? byNumber.get(numberKey(number)) : undefined;
    const holdersWords = nameKey(holder?.name ?? '').split(' ');
    const isHolder = nameKey(name)
      .split(' ')
      .every(word => holdersWords.includes(word));
    let person = holder && (isHolder || named?.includes(holder)) && holder;
    if (!person && named && named.length > 1)
      throw badInput(reasons.severalConsignors(quoting(name)));
    if (!person && !named && holder) {
      const taken = { number: holder.number, name: holder.name };
      throw badInput(consignorImportReasons.numberTaken(taken));
    }
    person ||= named?.[0] ?? add(name, number);
    return { person, isNew: newcomers.has(person.id), byNumber: false };
  }

  const given = (cell: string) => (isBlank(cell) ? '' : cell);
  return (name, number) => find(given(name), readCode(given(number)));
}
