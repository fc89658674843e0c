import { Keyboard } from 'react-native';

import { pause } from '@consign/card-methods/flow/server-call';
import type { Item } from '@consign/domain/items/schemas';
import { readSaleCode } from '@consign/domain/sales/codes';
import {
  codeReadings,
  isLongCode,
  isOwnCode,
  isSurelyCode,
  looksLikeCode,
  type Scan,
  SCAN_OVER_MS,
} from '@consign/domain/till/scanner';

import {
  createShared,
  type Shared,
} from '@app/components/KitProvider/shared-value';
import { localDb } from '@app/db/current';
import type { Sql } from '@app/db/database';
import { searchItems, selectItems } from '@app/db/items';
import { hasKeyboard } from '@app/device/keyboard';
import type { AppDispatch } from '@app/store/store';

import { addPiece, findByCode, takeScan } from './scanning';

/** A screenful, which is quick to draw at each key. */
const FIRST_RESULTS = 8;
const MORE_RESULTS = 40;
/** Sooner than a scanner can start on the next label. */
const QUICK_LOOKUP_MS = 50;

export interface Wanted {
  text: string;
  count: number;
}

export interface FoundPieces {
  /** The text that `items` answer. */
  text: string;
  items: Item[];
  more: boolean;
}

/** Pieces in stock; with none, the sold or held ones, which say why. No text gives the newest. */
export async function findPieces(
  db: Sql,
  { text, count }: Wanted,
): Promise<FoundPieces> {
  const limit = count + 1;
  const newest = 'WHERE status = ? ORDER BY created_at DESC LIMIT ?';
  const inStock = await (text === ''
    ? selectItems(db, newest, ['in_stock', limit])
    : searchItems(db, text, { status: 'in_stock', limit }));
  const found =
    inStock.length > 0 ? inStock : await searchItems(db, text, { limit });
  return { text, items: found.slice(0, count), more: found.length > count };
}

/** The till's one field. It lives outside React, so a key redraws only what listens. */
export interface TillSearch {
  typed: Shared<string>;
  wanted: Shared<Wanted>;
  /** The result that Enter takes. */
  active: Shared<number>;
  setText(text: string): void;
  showMore(): void;
  /** Enter in the field, or the end of a scan. */
  submit(scan?: Scan): Promise<unknown>;
}

export function createTillSearch(dispatch: AppDispatch): TillSearch {
  const typed = createShared('');
  const wanted = createShared<Wanted>({ text: '', count: FIRST_RESULTS });
  const active = createShared(0);
  let digitsTimer: ReturnType<typeof setTimeout> | undefined;
  /** A code stays in the field during a quick lookup, so that one frame clears it and shows its piece. */
  let spent = '';
  const unspent = (text: string) =>
    text.startsWith(spent) ? text.slice(spent.length) : text;

  function show(text: string) {
    if (text === wanted.get().text) return;
    wanted.set({ text, count: FIRST_RESULTS });
    active.set(0);
  }

  function setText(inField: string) {
    const next = unspent(inField);
    spent = '';
    const text = next.trim();
    typed.set(next);
    clearTimeout(digitsTimer);
    if (!looksLikeCode(text)) return show(text);
    // Digits may be a scan under way, and some scanners end with no Enter.
    digitsTimer = setTimeout(
      () => (isOwnCode(text) ? void submit() : show(text)),
      SCAN_OVER_MS,
    );
  }

  async function submit(scan?: Scan) {
    const words = unspent(typed.get()).trim();
    const readings = [
      ...new Set([...codeReadings(words), ...(scan?.readings ?? [])]),
    ];
    if (readings.length === 0) return;
    const takeCode = async () => {
      clearTimeout(digitsTimer);
      spent = typed.get();
      const taken = dispatch(takeScan(readings));
      await Promise.race([taken, pause(QUICK_LOOKUP_MS)]);
      if (typed.get() === spent) setText('');
      return taken;
    };
    const shown = words === wanted.get().text;
    // Digits whose results nobody has seen must match a label whole.
    const unseenDigits = scan && looksLikeCode(words) && !shown;
    // So must a code with letters that came in one burst: the results also list codes that start like it.
    const scannedWhole =
      scan?.typed === words &&
      !looksLikeCode(words) &&
      /^\S*\d\S*$/.test(words);
    if (
      unseenDigits ||
      scannedWhole ||
      isLongCode(words) ||
      (scan && isSurelyCode(scan.typed)) ||
      readings.some(readSaleCode)
    ) {
      return takeCode();
    }
    if (words === '' || (await dispatch(findByCode(readings))))
      return takeCode();

    const { items } = await findPieces(await localDb(), {
      ...wanted.get(),
      text: words,
    });
    const place = shown ? active.get() : 0;
    const item = items[place];
    if (!item) return looksLikeCode(words) ? takeCode() : undefined;
    // With no row marked, an on-screen keyboard's Search key only asks to see the matches.
    if (items.length > 1 && !hasKeyboard && place === 0)
      return Keyboard.dismiss();
    if (dispatch(addPiece(item)) && typed.get().trim() === words) setText('');
  }

  return {
    typed,
    wanted,
    active,
    setText,
    submit,
    showMore() {
      const { text, count } = wanted.get();
      wanted.set({ text, count: count + MORE_RESULTS });
    },
  };
}
