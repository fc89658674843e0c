import { headingKey } from '../csv/mapping';
import type { RowList } from '../csv/records';
import type { CsvRow } from '../csv/rows';
import type { CsvTable } from '../csv/table';

import { stockImportReasons as reasons } from './reasons';

const isSize = (name: string) => /size|taille|pointure/i.test(name);

/**
 * Shopify and Loyverse name a product once, and list its other variants and
 * pictures in bare rows that share its handle. This makes each variant a whole
 * row, with a Size column. Any other file comes back as it is.
 */
export async function flattenVariants(
  table: CsvTable,
  notes: RowList,
): Promise<{ table: CsvTable; columnsUsed: number[] }> {
  const keys = table.headings.map(headingKey);
  const column = (...names: string[]) =>
    keys.findIndex(key => names.includes(key));
  const handle = column('handle', 'urlhandle');
  const title = column('title', 'name');
  const price = column('variantprice', 'price', 'defaultprice');
  const options = [1, 2, 3].map(n => ({
    name: column(`option${n}name`),
    value: column(`option${n}value`),
  }));
  if (handle < 0 || title < 0 || !keys.includes('option1value'))
    return { table, columnsUsed: [] };

  const inherited = [
    title,
    column('vendor'),
    column('status'),
    ...options.map(({ name }) => name),
  ].filter(at => at >= 0);
  const products = new Map<string | undefined, string>();
  const pictures = new Set<number>();
  await table.eachRow(({ row, cells }) => {
    if (!cells[handle]) return;
    if (cells[title])
      products.set(cells[handle], inherited.map(at => cells[at]).join('\t'));
    else if (!cells[price] && !options.some(({ value }) => cells[value])) {
      pictures.add(row);
      notes.add(row, reasons.onlyAPicture());
    }
  });

  function whole({ row, cells }: CsvRow): CsvRow {
    const own = table.headings.map((_, at) => cells[at] ?? '');
    const product = products.get(cells[handle])?.split('\t') ?? [];
    for (const [index, at] of inherited.entries())
      own[at] ||= product[index] ?? '';
    const chosen = options
      .map(({ name, value }) => ({ name: own[name] ?? '', value: own[value] }))
      .filter(({ value }) => value && !/^default title$/i.test(value));
    const size = chosen.find(({ name }) => isSize(name));
    const others = chosen.filter(option => option !== size);
    own[title] &&= [own[title], ...others.map(({ value }) => value)].join(', ');
    return {
      row,
      cells: [...own, size?.value ?? '', ...cells.slice(own.length)],
    };
  }
  const firstRows = table.firstRows.map(whole);
  const sizes = firstRows.map(({ cells }) => cells[table.headings.length]);
  return {
    columnsUsed: [
      handle,
      ...options.flatMap(({ name, value }) => [name, value]),
    ],
    table: {
      ...table,

      headings: [...table.headings, 'size'],
      samples: [...table.samples, sizes.find(Boolean) ?? ''],
      firstRows,
      eachRow: visit =>
        table.eachRow(row => {
          if (!pictures.has(row.row)) visit(whole(row));
        }),
    },
  };
}
