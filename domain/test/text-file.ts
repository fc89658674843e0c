import type { TableFile } from '../src/csv/table';

/** A CSV file with these lines, as the server opens it. */
export const textFile = (text: string | string[]): TableFile => ({
  sheets: [
    { name: '', bytes: new TextEncoder().encode([text].flat().join('\n')) },
  ],
  encoding: 'utf-8',
});
