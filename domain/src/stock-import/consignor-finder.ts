import { badInput, tooLarge } from '../api/refusal';
import { numberKey } from '../consignor-import/cells';
import { hasOwnNumbering } from '../consignor-import/own-numbering';
import { consignorImportReasons } from '../consignor-import/reasons';
import { MAX_CONSIGNORS } from '../consignor-import/routes';
import { nameKey } from '../consignors/rules';
import { consignorFields, consignorNumber } from '../consignors/schemas';
import { fitting, readCode } from '../csv/cells';
import { plainWords } from '../csv/mapping';
import { columnNames } from '../csv/reasons';
import { quoting } from '../csv/records';
import { groupBy } from '../reconciliation/totals';

import type { Naming } from './named-consignors';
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
  /** If not, they got the next free number, and a file may know them by another. */
  isNumberedByFile(person: Person): boolean;
}

export interface Found {
  person: Person;
  isNew: boolean;
  /** New, and not the first of their name. */
  isNamesake: boolean;
  /** Set if the row has only a number, or a number that is not the shop's. */
  onlyBy?: 'number' | 'name';
}

const THE_SHOP = /^((la |le |the )?(boutique|magasin|shop|store)|own|moi)$/;

/** Finds who a row names, by name, e-mail or number. Null for the shop's own piece. */
export function consignorFinder(
  { known, newcomer, isNumberedByFile }: People,
  numbersInFile: ReadonlyMap<string, ReadonlyMap<string, string>>,
): (naming: Naming) => Found | null {
  const byName = groupBy(known, ({ name }) => nameKey(name));
  const byEmail = groupBy(known, ({ email }) => email);
  const byNumber = new Map(known.map(one => [numberKey(one.number), one]));
  const newcomers = new Map<string, Person>();
  const newcomersByName = new Map<string, Person>();
  const namesakes = new Set<Person>();
  const goesByName = hasOwnNumbering(
    [...numbersInFile].flatMap(([name, numbers]) =>
      [...numbers.values()].map(number => ({ name, number })),
    ),
    known,
  );

  const numbersBeside = (name: string) =>
    numbersInFile.get(nameKey(name)) ?? new Map<string, string>();
  const found = (person: Person, onlyBy?: Found['onlyBy']): Found => ({
    person,
    isNew: newcomers.has(person.id),
    isNamesake: namesakes.has(person),
    onlyBy,
  });

  function byItsNumber(number: string): Found {
    const person = byNumber.get(numberKey(number));
    if (!person) throw badInput(reasons.unknownNumber(quoting(number)));
    return found(person, 'number');
  }

  function add(name: string, number: string): Person {
    const holder = number && byNumber.get(numberKey(number));
    if (holder) {
      const taken = { number: holder.number, name: holder.name };
      throw badInput(consignorImportReasons.numberTaken(taken));
    }
    const namesake = newcomersByName.get(nameKey(name));
    if (namesake && !number) return namesake;
    if (newcomers.size === MAX_CONSIGNORS)
      throw tooLarge(consignorImportReasons.tooMany({ most: MAX_CONSIGNORS }));
    const person = newcomer(
      fitting(name, consignorFields.shape.name, columnNames.consignor()),
      fitting(number, consignorNumber, columnNames.consignorNumber()),
    );
    newcomers.set(person.id, person);
    if (namesake || byName.has(nameKey(name))) namesakes.add(person);
    newcomersByName.set(nameKey(name), person);
    if (number) byNumber.set(numberKey(number), person);
    return person;
  }

  const mayHaveOtherNumber = (person: Person) =>
    !numbersBeside(person.name).has(numberKey(person.number)) &&
    !isNumberedByFile(person);

  /** For a row without a number, whose name must be one person's in the shop and the file together. */
  function onlyOne(named: Person[], name: string): Person | undefined {
    const here = named.map(({ number }) => numberKey(number));
    const written = numbersBeside(name);
    if (written.size + here.filter(key => !written.has(key)).length > 1)
      throw badInput(reasons.severalConsignors(quoting(name)));
    return named[0];
  }

  return naming => {
    const { name, number } = naming;
    if (!name) return number ? byItsNumber(number) : null;
    const named = byEmail.get(name.toLowerCase()) ?? byName.get(nameKey(name));
    if (!named && THE_SHOP.test(plainWords(name))) return null;
    const isNumber = /^\p{L}{0,3}\W?\d+$/u.test(name);
    if (!named && !number && (isNumber || byNumber.has(numberKey(name))))
      return byItsNumber(readCode(name));

    const lone = !number && onlyOne(named ?? [], name);
    if (lone) return found(lone);
    // A sheet may give a newcomer's number in some of their rows only.
    const [own = ''] = number ? [number] : numbersBeside(name).values();
    const holder = own ? byNumber.get(numberKey(own)) : undefined;
    const holdersWords = nameKey(holder?.name ?? '').split(' ');
    const isHolder = nameKey(name)
      .split(' ')
      .every(word => holdersWords.includes(word));
    if (holder && (isHolder || named?.includes(holder))) return found(holder);
    const [first, second] = named ?? [];
    if (goesByName && first) {
      if (second || numbersBeside(name).size > 1)
        throw badInput(reasons.severalConsignors(quoting(name)));
      return found(first, 'name');
    }
    // Two numbers prove two people only if files gave both. An e-mail is no name to add.
    const isEmail = byEmail.has(name.toLowerCase());
    const doubted = named?.find(one => isEmail || mayHaveOtherNumber(one));
    if (!doubted) return found(add(name, own));
    const here = { name: doubted.name, number: doubted.number };
    throw badInput(reasons.otherNumber({ ...here, ...quoting(own) }));
  };
}
