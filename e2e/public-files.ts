import { existsSync } from 'node:fs';
import path from 'node:path';

/** A public test file, which the project holds no copy of. */
export function publicFile(name: string) {
  const file = path.resolve(process.env.PUBLIC_FILES ?? '../shared/data', name);
  if (existsSync(file)) return file;
  throw new Error(
    `${file} is missing. Set PUBLIC_FILES to the folder that holds it.`,
  );
}
