import { rebuildItems } from './overlay';
import type { Replica } from './replica';

/** Each kind of record as the server last gave it. */
const serverCopies = {
  item: `SELECT items.id, iif(copy.id IS NULL, items.data, copy.data) AS data
    FROM items LEFT JOIN server_items AS copy USING (id)
    WHERE copy.id IS NULL OR copy.data IS NOT NULL`,
  line: 'SELECT id, data FROM register_lines WHERE seq IS NOT NULL',
  lot: 'SELECT id, data FROM lots WHERE write_id IS NULL',
  consignor: 'SELECT id, data FROM consignors',
  hold: 'SELECT id, data FROM holds',
  promotion: 'SELECT id, data FROM promotions',
};

/**
 * Makes way for a new download. Unsent work stays, and the server's records are
 * set aside, since after a restore the device may hold the only copy of some.
 */
export async function startOver({ db, changed }: Replica): Promise<void> {
  await db.transaction(async tx => {
    for (const [kind, copies] of Object.entries(serverCopies)) {
      await tx.run(
        `INSERT OR IGNORE INTO set_aside SELECT ?, id, data FROM (${copies})`,
        [kind],
      );
    }
    // The server may have lost these too, and each is safe to repeat.
    await tx.run(
      `UPDATE outbox SET state = 'waiting'
       WHERE state = 'sent' AND (body IS NOT NULL OR type IS NULL)`,
    );
    // The register's trigger lets the server's lines go only under this mark.
    await tx.run("INSERT INTO meta VALUES ('startingOver', 'true')");
    await tx.run('DELETE FROM register_lines WHERE seq IS NOT NULL');
    await tx.run(
      `DELETE FROM meta WHERE name IN
         ('startingOver', 'cursor', 'stock', 'filled', 'deviceNumber', 'linesIndexed')`,
    );
    await tx.run('DELETE FROM lots WHERE write_id IS NULL');
    await tx.run('DELETE FROM consignors');
    await tx.run('DELETE FROM holds');
    await tx.run('DELETE FROM promotions');
    await tx.run('DELETE FROM items');
    await tx.run("INSERT INTO item_words (item_words) VALUES ('delete-all')");
    const touched = await tx.all<{ id: string }>(
      'UPDATE server_items SET data = NULL RETURNING id',
    );
    await rebuildItems(
      tx,
      touched.map(row => row.id),
    );
  });
  changed.emit();
}
