import type { Consignor } from '@consign/domain/consignors/schemas';
import { completedSeller } from '@consign/domain/police-register/corrections';
import { missingDetails } from '@consign/domain/police-register/lines';
import type { Correction } from '@consign/domain/police-register/schemas';
import { fold } from '@consign/domain/text/words';

import { selectRecords, type Sql } from '@app/db/database';

import { consignorsLines } from './register-queries';

export const readConsignor = async (
  db: Sql,
  id: string,
): Promise<Consignor | null> =>
  (
    await selectRecords<Consignor>(
      db,
      'SELECT data FROM consignors WHERE id = ?',
      [id],
    )
  )[0] ?? null;

/** What a consignor's record can add to each of their incomplete lines. */
export async function completionsFor(
  db: Sql,
  consignorId: string,
): Promise<Pick<Correction, 'correctsId' | 'seller'>[]> {
  const consignor = await readConsignor(db, consignorId);
  if (!consignor) return [];
  return (await consignorsLines(db, consignorId)).flatMap(line => {
    // A piece may have changed hands since its line named someone else.
    const isTheirs = fold(line.seller.name) === fold(consignor.name);
    const seller =
      isTheirs &&
      missingDetails(line).length > 0 &&
      completedSeller(line.seller, consignor);
    return seller ? [{ correctsId: line.id, seller }] : [];
  });
}
