import {
  changedFields,
  editItem,
  fieldNames,
  ownerAfter,
  same,
  whyFixed,
} from './drafts';
import { type Item, type ItemFields, MAX_PHOTOS } from './schemas';

type Fields = Partial<ItemFields>;

/** What a form for a new piece starts from, for one that someone else enters first. */
export const blankFields: Fields = {
  title: '',
  brand: '',
  size: '',
  condition: null,
  photos: [],
  purchasePrice: null,
  salePrice: 0,
  ownership: 'own',
  consignorId: null,
  vatScheme: null,
  code: null,
};

/** The photos held, less those that the edit removed, plus those that it added. */
function joinPhotos(held: string[], base: string[], edited: string[]) {
  if (same(held, base)) return edited;
  const joined = [
    ...held.filter(id => edited.includes(id) || !base.includes(id)),
    ...edited.filter(id => !base.includes(id) && !held.includes(id)),
  ];
  const [main = ''] = edited;
  const movedMain = base.length > 0 && main !== base[0] && held[0] === base[0];
  return movedMain && joined.includes(main)
    ? [main, ...joined.filter(id => id !== main)]
    : joined;
}

/** The fields that an edit really changes, with the owner as one of them. */
function intentOf(item: Item, edit: Fields, base: Fields): Fields {
  const { ownership, ...rest } = edit;
  const owner = base.consignorId === undefined ? item : base;
  return changedFields(
    {
      consignorId: item.consignorId,
      ...base,
      code: base.code === '' ? null : base.code,
    },
    {
      ...rest,
      consignorId: ownerAfter(owner.consignorId ?? null, edit).consignorId,
      code: edit.code === '' ? null : edit.code,
    },
  );
}

/**
 * Applies an edit that started from `base` to a piece that may have changed
 * since. Where both changed one field, the piece keeps its value, and the edit's
 * is given back as `clashed`.
 */
export function editFromBase(
  item: Item,
  { labelPrintedPrice, labelPrintedSize, ...edit }: Fields,
  base: Fields,
  now: string,
): { item: Item; clashed: Fields } {
  const { photos, ...wanted } = intentOf(item, edit, base);
  const changes = changedFields(item, wanted);
  const clashes = (name: keyof ItemFields) =>
    name in changes &&
    (whyFixed(item, name) !== null ||
      (base[name] !== undefined && base[name] !== item[name]));
  // A change of owner empties these two, so they stand or fall with it.
  const fallsWithOwner = (name: keyof ItemFields) =>
    (name === 'purchasePrice' || name === 'vatScheme') &&
    changes[name] === null &&
    clashes('consignorId');
  const pick = (clashing: boolean): Fields =>
    Object.fromEntries(
      fieldNames
        .filter(name => name in changes)
        .filter(name => (clashes(name) || fallsWithOwner(name)) === clashing)
        .map(name => [name, changes[name]]),
    );

  const applied = { ...pick(false), labelPrintedPrice, labelPrintedSize };
  const clashed = pick(true);
  if (photos) {
    const joined = joinPhotos(item.photos, base.photos ?? item.photos, photos);
    applied.photos = joined.slice(0, MAX_PHOTOS);
    if (joined.length > MAX_PHOTOS) clashed.photos = joined.slice(MAX_PHOTOS);
  }
  return { item: editItem(item, applied, now), clashed };
}
