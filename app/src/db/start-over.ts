import { rebuildItems } from './overlay';
import type { Replica } from './replica';

/** Drops the device's copy of the server's records, and keeps its unsent work. */
export async function startOver({ db, changed }: Replica): Promise<void> {
  await db.transaction(async tx => {
    // The register's trigger lets the server's lines go only under this mark.
    await tx.run("INSERT INTO meta VALUES ('startingOver', 'true')");
    await tx.run('DELETE FROM register_lines WHERE seq IS NOT NULL');
    await tx.run(
      "DELETE FROM meta WHERE name IN ('startingOver', 'cursor', 'filled', 'deviceNumber')",
    );
    await tx.run('DELETE FROM lots WHERE write_id IS NULL');
    await tx.run('DELETE FROM consignors');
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
