import { numberKey } from '../consignor-import/cells';
import { nameKey } from '../consignors/rules';
import { isBlank, readCode } from '../csv/cells';
import type { Mapping } from '../csv/mapping';
import { readRecords, RowList } from '../csv/records';
import type { CsvTable } from '../csv/table';

type Field = 'consignor' | 'consignorFirstName' | 'consignorNumber';

/** How a row names its consignor. Either may be empty. */
export interface Naming {
  name: string;
  number: string;
}

const given = (cell: string) => (isBlank(cell) ? '' : cell);

export const namingIn = (cells: Record<Field, string>): Naming => ({
  name: given(`${cells.consignorFirstName} ${cells.consignor}`.trim()),
  number: readCode(given(cells.consignorNumber)),
});

/** The numbers that a file writes beside each name, by their keys. A namesake may come in any row. */
export async function numbersByName(
  table: CsvTable,
  { consignor, consignorFirstName, consignorNumber }: Mapping<Field>,
): Promise<Map<string, Map<string, string>>> {
  const numbers = new Map<string, Map<string, string>>();
  if (consignor === null || consignorNumber === null) return numbers;
  const columns = { consignor, consignorFirstName, consignorNumber };
  await readRecords(table, columns, new RowList(), cells => {
    const { name, number } = namingIn(cells);
    if (!name || !number) return;
    const key = nameKey(name);
    const own = numbers.get(key) ?? new Map<string, string>();
    numbers.set(key, own.set(numberKey(number), number));
  });
  return numbers;
}
