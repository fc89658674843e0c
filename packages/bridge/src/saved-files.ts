import { mkdir, open, readdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import type { z } from 'zod';

import { i18n } from './language';

/** A folder of small JSON records that survive a crash or a power cut. */
export class SavedFiles<T> {
  constructor(
    readonly folder: string,
    private readonly schema: z.ZodType<T>,
  ) {}

  #file(id: string): string {
    return path.join(this.folder, `${id}.json`);
  }

  /** Replaces a record whole, and returns once it is on the disk. */
  async save(id: string, record: T): Promise<void> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    const draft = `${this.#file(id)}.draft`;
    const file = await open(draft, 'w', 0o600);
    try {
      await file.writeFile(JSON.stringify(record));
      await file.sync();
    } finally {
      await file.close();
    }
    await rename(draft, this.#file(id));
    // Windows cannot open a folder to flush it.
    if (process.platform === 'win32') return;
    const folder = await open(this.folder, 'r');
    await folder.sync().finally(() => folder.close());
  }

  async remove(id: string): Promise<void> {
    await rm(this.#file(id), { force: true });
  }

  async all(): Promise<Map<string, T>> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    const records = new Map<string, T>();
    for (const name of await readdir(this.folder)) {
      if (!name.endsWith('.json')) continue;
      const id = path.basename(name, '.json');
      try {
        const text = await readFile(this.#file(id), 'utf8');
        records.set(id, this.schema.parse(JSON.parse(text)));
      } catch (cause) {
        throw new Error(
          i18n.t(
            '{file} cannot be read. Move it elsewhere, then start again.',
            { file: this.#file(id) },
          ),
          { cause },
        );
      }
    }
    return records;
  }
}
