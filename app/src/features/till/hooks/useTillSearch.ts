import { useCallback, useEffect, useRef, useState } from 'react';

import type { Item } from '@consign/domain/items/schemas';
import { readSaleCode } from '@consign/domain/sales/codes';
import {
  codeReadings,
  isLongCode,
  isSurelyCode,
  looksLikeCode,
  type Scan,
} from '@consign/domain/till/scanner';

import {
  createShared,
  type Shared,
} from '@app/components/KitProvider/shared-value';
import { localDb } from '@app/db/current';
import type { Sql } from '@app/db/database';
import { searchItems, selectItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { useAppDispatch } from '@app/store/hooks';

import { addPiece, findByCode, takeScan } from '../scanning';

/** A screenful, which is quick to draw at each key. */
const FIRST_RESULTS = 12;
const MORE_RESULTS = 40;
/** Digits may be a scan under way, which should not set off a search per key. */
const DIGITS_WAIT_MS = 140;

export interface SearchResults {
  /** The text that `items` answer. */
  text: string;
  items: Item[];
  more: boolean;
}

/** Pieces in stock; with none, the sold or held ones, which say why. */
async function search(
  db: Sql,
  text: string,
  count: number,
): Promise<SearchResults> {
  const limit = count + 1;
  const newest = 'WHERE status = ? ORDER BY created_at DESC LIMIT ?';
  const inStock = await (text === ''
    ? selectItems(db, newest, ['in_stock', limit])
    : searchItems(db, text, { status: 'in_stock', limit }));
  const found =
    inStock.length > 0 ? inStock : await searchItems(db, text, { limit });
  return { text, items: found.slice(0, count), more: found.length > count };
}

export interface TillSearch {
  typed: Shared<string>;
  setText(text: string): void;
  /** Whether there is something to show results for. */
  searching: boolean;
  results: SearchResults | undefined;
  error: Error | null;
  showMore(): void;
  /** The result that Enter takes. */
  active: number;
  moveActive(by: number): void;
  /** Enter in the field, or the end of a scan. */
  submit(scan?: Scan): Promise<void>;
}

/** With `browse`, an empty field lists the newest pieces. */
export function useTillSearch(browse: boolean): TillSearch {
  const dispatch = useAppDispatch();
  const [typed] = useState(() => createShared(''));
  const [wanted, setWanted] = useState('');
  const [count, setCount] = useState(FIRST_RESULTS);
  const [active, setActive] = useState(0);
  const digitsTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(digitsTimer.current), []);

  const { data: results, error } = useLocalQuery(
    ['till-search', wanted, count],
    db => search(db, wanted, count),
    { keepPrevious: true, enabled: browse || wanted !== '' },
  );

  const setText = useCallback(
    (next: string) => {
      function show() {
        setWanted(next.trim());
        setCount(FIRST_RESULTS);
        setActive(0);
      }
      typed.set(next);
      clearTimeout(digitsTimer.current);
      if (looksLikeCode(next))
        digitsTimer.current = setTimeout(show, DIGITS_WAIT_MS);
      else show();
    },
    [typed],
  );
  const showMore = useCallback(
    () => setCount(shown => shown + MORE_RESULTS),
    [],
  );

  async function submit(scan?: Scan) {
    const words = typed.get().trim();
    const readings = [
      ...new Set([...codeReadings(words), ...(scan?.readings ?? [])]),
    ];
    if (readings.length === 0) return;
    const takeCode = () => {
      setText('');
      return dispatch(takeScan(readings));
    };
    // Digits whose results nobody has seen must match a label whole.
    const unseenDigits = scan && looksLikeCode(words) && words !== wanted;
    if (
      unseenDigits ||
      isLongCode(words) ||
      (scan && isSurelyCode(scan.typed)) ||
      readings.some(readSaleCode)
    ) {
      return takeCode();
    }
    if (words === '' || (await dispatch(findByCode(readings))))
      return takeCode();

    const { items } = await search(await localDb(), words, count);
    const item = items[words === wanted ? active : 0];
    if (!item && looksLikeCode(words)) return takeCode();
    if (item && dispatch(addPiece(item)) && typed.get().trim() === words)
      setText('');
  }

  const last = (results?.items.length ?? 1) - 1;
  return {
    typed,
    setText,
    searching: wanted !== '',
    results,
    error,
    showMore,
    active,
    moveActive: by => setActive(Math.max(0, Math.min(active + by, last))),
    submit,
  };
}
