import type { Item, ItemDraft } from '@consign/domain/items/schemas';
import { explain, type Reason } from '@consign/domain/language/reason';
import type { Lot } from '@consign/domain/lots/schemas';
import { costsToBalance, lotProblem } from '@consign/domain/lots/split';

import { choose } from '@app/components/Dialog/dialogs';
import { localDb } from '@app/db/current';
import { selectRecords, type Sql } from '@app/db/database';
import { selectItems } from '@app/db/items';
import { saveItems } from '@app/db/writes';
import { i18n } from '@app/language/i18n';

export interface LotCosts {
  lot: Lot;
  /** Why its pieces' costs do not make its total. */
  problem: Reason | null;
  /** The edits that would mend that. */
  mend: ItemDraft[] | null;
}

export async function readLotCosts(
  db: Sql,
  lotId: string,
  exceptId?: string,
): Promise<LotCosts | null> {
  const [lot] = await selectRecords<Lot>(
    db,
    'SELECT data FROM lots WHERE id = ?',
    [lotId],
  );
  if (!lot) return null;
  const pieces: Item[] = await selectItems(db, 'WHERE lot_id = ? ORDER BY n', [
    lotId,
  ]);
  return {
    lot,
    problem: lotProblem(lot, pieces),
    mend: costsToBalance(lot, pieces, exceptId),
  };
}

/** For after one piece's cost has changed: the lot's other pieces can take the difference. */
export async function offerToBalanceLot(
  lotId: string,
  editedId: string,
): Promise<void> {
  const costs = await readLotCosts(await localDb(), lotId, editedId);
  if (!costs?.problem) return;
  const mend = await choose({
    title: i18n.t('The lot’s costs no longer add up'),
    message: explain(i18n, costs.problem),
    choices: costs.mend
      ? [
          {
            value: costs.mend,
            label: i18n.t('Adjust the other pieces'),
            kind: 'primary',
          },
        ]
      : [],
    cancelLabel: i18n.t('Leave it'),
  });
  if (mend) await saveItems(mend);
}
