import { headingKey } from '../csv/mapping';
import type { RowProblem } from '../csv/schemas';
import type { CsvRow, CsvTable } from '../csv/table';

const isSize = (name: string) => /size|taille|pointure/i.test(name);

/**
 * Shopify names a product once and lists its other variants and pictures in
 * bare rows below. This makes each variant a whole row, with a Size column.
 * Any other file comes back as it is.
 */
export function flattenShopify(table: CsvTable): {
  table: CsvTable;
  notes: RowProblem[];
} {
  const keys = table.headings.map(headingKey);
  const column = (...names: string[]) =>
    keys.findIndex(key => names.includes(key));
  const handle = column('handle', 'urlhandle');
  const title = column('title');
  const inherited = [column('vendor'), column('status')].filter(at => at >= 0);
  const price = column('variantprice', 'price');
  const options = [1, 2, 3].map(n => ({
    name: column(`option${n}name`),
    value: column(`option${n}value`),
  }));
  if (handle < 0 || title < 0 || !keys.includes('option1value')) {
    return { table, notes: [] };
  }

  const products = new Map(
    table.rows
      .filter(({ cells }) => cells[handle] && cells[title])
      .map(({ cells }) => [cells[handle], cells]),
  );
  const rows: CsvRow[] = [];
  const notes: RowProblem[] = [];
  for (const { row, cells } of table.rows) {
    const product = products.get(cells[handle]) ?? cells;
    const chosen = options
      .map(({ name, value }) => ({
        name: cells[name] || product[name] || '',
        value: cells[value] ?? '',
      }))
      .filter(({ value }) => value && !/^default title$/i.test(value));
    if (product !== cells && !cells[price] && chosen.length === 0) {
      notes.push({ row, message: 'It holds only a further picture.' });
      continue;
    }
    const size = chosen.find(({ name }) => isSize(name));
    const whole = table.headings.map((_, index) => cells[index] ?? '');
    const named = cells[title] || product[title];
    const others = chosen.filter(option => option !== size);
    if (named) {
      whole[title] = [named, ...others.map(({ value }) => value)].join(', ');
    }
    for (const at of inherited) whole[at] ||= product[at] ?? '';
    rows.push({
      row,
      cells: [...whole, size?.value ?? '', ...cells.slice(whole.length)],
    });
  }
  return {
    table: { ...table, headings: [...table.headings, 'Size'], rows },
    notes,
  };
}
