import { useCallback, useEffect, useRef, useState } from 'react';

import type { Item } from '@consign/domain/items/schemas';
import { readSaleCode } from '@consign/domain/sales/codes';
import {
  codeReadings,
  looksLikeCode,
  type Scan,
} from '@consign/domain/till/scanner';

import { localDb } from '@app/db/current';
import type { Sql } from '@app/db/database';
import { searchItems, selectItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { useAppDispatch } from '@app/store/hooks';

import { addPiece, findByCode, takeScan } from '../scanning';

export const RESULT_LIMIT = 20;
/** Digits may be a scan under way, which should not set off a search per key. */
const DIGITS_WAIT_MS = 140;

/** Pieces in stock; with none, the sold or held ones, which say why. */
async function search(db: Sql, text: string): Promise<Item[]> {
  const limit = RESULT_LIMIT;
  if (text === '') {
    const newest = 'WHERE status = ? ORDER BY created_at DESC LIMIT ?';
    return selectItems(db, newest, ['in_stock', limit]);
  }
  const inStock = await searchItems(db, text, { status: 'in_stock', limit });
  return inStock.length > 0 ? inStock : searchItems(db, text, { limit });
}

/** Fewer digits may be a size or a model, as in 501. */
const LONG_CODE = 8;

/** A fast typist's last keys also pass for a scan, but not for a long code. */
const isSurelyCode = ({ typed }: Scan) =>
  typed.length >= LONG_CODE &&
  (looksLikeCode(typed) || /^\S*\d\S*$/.test(typed));

export interface SearchResults {
  /** The text that `items` answer. */
  text: string;
  items: Item[];
}

export interface TillSearch {
  text: string;
  setText(text: string): void;
  /** Whether there is something to show results for. */
  searching: boolean;
  results: SearchResults | undefined;
  error: Error | null;
  /** The result that Enter takes. */
  active: number;
  moveActive(by: number): void;
  /** Enter in the field, or the end of a scan. */
  submit(scan?: Scan): Promise<void>;
}

/** With `browse`, an empty field lists the newest pieces. */
export function useTillSearch(browse: boolean): TillSearch {
  const dispatch = useAppDispatch();
  const [text, setShownText] = useState('');
  const [wanted, setWanted] = useState('');
  const [active, setActive] = useState(0);
  const typed = useRef('');
  const digitsTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(digitsTimer.current), []);

  const { data: results, error } = useLocalQuery(
    ['till-search', wanted],
    async db => ({ text: wanted, items: await search(db, wanted) }),
    { keepPrevious: true, enabled: browse || wanted !== '' },
  );

  const setText = useCallback((next: string) => {
    typed.current = next;
    setShownText(next);
    setActive(0);
    clearTimeout(digitsTimer.current);
    const show = () => setWanted(next.trim());
    if (looksLikeCode(next))
      digitsTimer.current = setTimeout(show, DIGITS_WAIT_MS);
    else show();
  }, []);

  function takeCode(readings: string[]) {
    setText('');
    return dispatch(takeScan(readings));
  }

  async function submit(scan?: Scan) {
    const words = typed.current.trim();

    const readings = [
      ...new Set([...codeReadings(words), ...(scan?.readings ?? [])]),
    ];
    if (readings.length === 0) return;
    if (
      looksLikeCode(words)
        ? words.length >= LONG_CODE
        : scan && isSurelyCode(scan)
    )
      return takeCode(readings);
    if (readings.some(readSaleCode) || (await dispatch(findByCode(readings)))) {
      return takeCode(readings);
    }
    const item = words && (await search(await localDb(), words))[active];
    if (item) {
      if (dispatch(addPiece(item)) && typed.current.trim() === words)
        setText('');
    } else if (words === '' || looksLikeCode(words)) {
      await takeCode(readings);
    }
  }

  const last = (results?.items.length ?? 1) - 1;
  return {
    text,
    setText,
    searching: wanted !== '',
    results,
    error,
    active,
    moveActive: by => setActive(Math.max(0, Math.min(active + by, last))),
    submit,
  };
}
