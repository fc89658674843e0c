import { randomUUID } from 'node:crypto';

import type { Item } from '@consign/domain/items/schemas';
import { translatorFor } from '@consign/domain/language/translators';
import { addDays, dayStart, shopDay } from '@consign/domain/time/shop-time';

import type { Context } from '../../context';
import { type ShopWrite, type Writer, writeShop } from '../../db/shop-write';
import { letOthersRun } from '../../let-others-run';
import type { ShopRow } from '../accounts/tables';
import { setFloat } from '../drawer/moves';
import { saveItems } from '../items/save-items';
import { addDrawnPhotos, drawAhead } from '../photos/drawn-photos';
import { refundSale } from '../sales/actions';

import { diceFor } from './dice';
import { counterSamples } from './sample-counter';
import { addSampleConsignors } from './sample-people';
import { samplePiece } from './sample-pieces';
import { closeDay, payConsignor, sellFrom } from './sample-trade';

const HISTORY_DAYS = 91;
const HOUR_MS = 3_600_000;
const FLOAT = 10_000;
/** Real tills wait for each write, so they are short. */
const PIECES_PER_WRITE = 4;

async function receive(
  write: ShopWrite,
  pieces: ReturnType<typeof samplePiece>[],
): Promise<Item[]> {
  const photos = await addDrawnPhotos(
    write,
    pieces.map(piece => piece.garment),
  );
  return saveItems(
    write,
    pieces.map(({ draft }, index) => ({
      ...draft,
      photos: photos.slice(index, index + 1),
    })),
  );
}

/** Plays three months of trade through the real rules, on a clock set back. */
export async function playHistory(
  ctx: Context,
  writer: Writer,
  { timeZone, language }: Pick<ShopRow, 'timeZone' | 'language'>,
): Promise<void> {
  const dice = diceFor('practice');
  const now = ctx.now().getTime();
  const today = shopDay(now, timeZone);
  const rail: Item[] = [];
  let consignorIds: string[] = [];

  for (let daysAgo = HISTORY_DAYS; daysAgo >= 0; daysAgo--) {
    const day = addDays(today, -daysAgo);
    const midnight = Date.parse(dayStart(day, timeZone));
    async function at<T>(
      hour: number,
      work: (write: ShopWrite) => Promise<T>,
    ): Promise<T> {
      await letOthersRun();
      ctx.closing.throwIfAborted();
      // Today's hours are squeezed into the part of the day that has passed.
      const hourMs = Math.min(HOUR_MS, (now - midnight) / 20);
      const moment = new Date(midnight + hour * hourMs);
      return writeShop({ ...ctx, now: () => moment }, writer, work);
    }

    const opening = daysAgo === HISTORY_DAYS;
    if (opening) {
      consignorIds = await at(8, addSampleConsignors);
      await at(8, write => setFloat(write, FLOAT, true));
    }
    const deliveries = opening ? 15 : daysAgo % 2;
    for (let n = 0; n < deliveries; n++) {
      const pieces = Array.from({ length: PIECES_PER_WRITE }, () =>
        samplePiece(dice, consignorIds, translatorFor(language)),
      );
      await drawAhead(pieces.map(piece => piece.garment));
      rail.push(...(await at(9, write => receive(write, pieces))));
    }
    if (daysAgo === 55 || daysAgo === 25) {
      for (const id of consignorIds)
        await at(9.5, write => payConsignor(write, id));
    }

    const sample = counterSamples[daysAgo];
    if (sample) await at(9.75, write => sample(write, rail, consignorIds));

    // Saturdays are busy, and the last two days always have something to show.
    const weekday = new Date(day).getUTCDay();
    const usual =
      weekday < 2 ? 0 : dice.between(0, 2) + (weekday === 6 ? 2 : 0);
    const count = daysAgo < 2 ? 3 : usual;
    for (let n = 0; n < count; n++) {
      const hour = 10 + n * 2 + dice.between(0, 110) / 60;
      const sale = await at(hour, write => sellFrom(write, dice, rail));
      if (n === 0 && daysAgo % 20 === 1) {
        const itemIds = sale.lines.slice(0, 1).map(line => line.itemId);
        await at(hour + 0.1, write =>
          refundSale(write, sale.id, {
            id: randomUUID(),
            itemIds,
            method: 'credit_note',
          }),
        );
      }
    }
    if ((count > 0 || sample) && daysAgo > 0)
      await at(19, write => closeDay(write, dice));
  }

  // A few prices have dropped since their labels were printed.
  const reduced = rail.slice(0, 5).map(({ id, salePrice }) => ({
    id,
    salePrice: Math.round(salePrice / 125) * 100,
  }));
  await writeShop(ctx, writer, write => saveItems(write, reduced));
}
