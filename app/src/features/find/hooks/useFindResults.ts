import type { Consignor } from '@consign/domain/consignors/schemas';
import type { Item } from '@consign/domain/items/schemas';
import { listSales } from '@consign/domain/sales/routes';
import type { Sale } from '@consign/domain/sales/schemas';

import { useApi } from '@app/api/hooks';
import { searchItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { receiptNumberIn } from '@app/features/sales/filter';
import { i18n } from '@app/language/i18n';
import { knownScreens } from '@app/navigation/links';
import type { ScreenEntry } from '@app/navigation/screen-list';

import { searchConsignors, searchScreens } from '../lookups';

interface Results {
  screens: ScreenEntry[];
  sales: Sale[];
  consignors: Consignor[];
  pieces: Item[];
  searching: boolean;
  /** Why some results may be missing. */
  problem?: string;
}

export function useFindResults(text: string): Results {
  const local = useLocalQuery(
    ['find', text],
    async db => ({
      consignors: await searchConsignors(db, text),
      pieces: await searchItems(db, text, { limit: 20 }),
    }),
    { keepPrevious: true },
  );
  const number = receiptNumberIn(text);
  const receipts = useApi(
    listSales,
    { query: { number } },
    { enabled: number !== undefined },
  );
  return {
    screens: searchScreens(knownScreens.get(), text),
    sales: (number && receipts.data?.sales) || [],
    consignors: local.data?.consignors ?? [],
    pieces: local.data?.pieces ?? [],
    searching: local.isFetching || receipts.isFetching,
    problem:
      local.error?.message ??
      (receipts.error
        ? i18n.t('Finding a receipt needs a connection.')
        : undefined),
  };
}
