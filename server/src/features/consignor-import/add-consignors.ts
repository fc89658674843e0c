import type { NewConsignor } from '@consign/domain/consignors/routes';

import type { Context } from '../../context';
import { type ShopWrite, type Writer, writeShop } from '../../db/shop-write';
import { letOthersRun } from '../../let-others-run';
import { createConsignors } from '../consignors/consignors';

const PAGE = 50;

/** One transaction a page, so that tills carry on. */
export async function writeInPages<T>(
  ctx: Context,
  writer: Writer,
  all: readonly T[],
  save: (write: ShopWrite, page: T[]) => Promise<void>,
): Promise<void> {
  for (let at = 0; at < all.length; at += PAGE) {
    await writeShop(ctx, writer, write =>
      save(write, all.slice(at, at + PAGE)),
    );
    await letOthersRun();
  }
}

/** Those with an empty number go last, so that they take none that the file gives another. */
export async function addConsignors(
  ctx: Context,
  writer: Writer,
  people: readonly NewConsignor[],
): Promise<void> {
  const inOrder = [
    ...people.filter(({ number }) => number),
    ...people
      .filter(({ number }) => !number)
      .map(person => ({ ...person, number: undefined })),
  ];
  await writeInPages(ctx, writer, inOrder, createConsignors);
}
