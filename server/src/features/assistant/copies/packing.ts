export type Value = string | number;

/** A column as its different values, and each row's place among them. */
export interface PackedColumn {
  values: Value[];
  codes: ArrayLike<number>;
}

/** Some rows, by column. */
export type Pack = (name: string) => PackedColumn;

/** Gathers rows into a `Pack`. */
export class Packer {
  readonly #columns;

  constructor(private readonly names: readonly string[]) {
    this.#columns = names.map(() => ({
      values: [] as Value[],
      codes: [] as number[],
      known: new Map<Value, number>(),
    }));
  }

  add(row: readonly Value[]): void {
    this.#columns.forEach(({ values, codes, known }, at) => {
      const value = row[at] as Value;
      let code = known.get(value);
      if (code === undefined) known.set(value, (code = values.push(value) - 1));
      codes.push(code);
    });
  }

  readonly pack: Pack = name =>
    this.#columns[this.names.indexOf(name)] as PackedColumn;
}

const codesFor = ({ length }: Value[]) =>
  length <= 2 ** 8 ? Uint8Array : length <= 2 ** 16 ? Uint16Array : Uint32Array;

/** The values as JSON, then on a second line the codes, which as JSON are slow to read. */
export function encodeColumn({ values, codes }: PackedColumn): string {
  const { buffer } = new (codesFor(values))(Array.from(codes));
  return `${JSON.stringify(values)}\n${Buffer.from(buffer).toString('base64')}`;
}

function decodeColumn(text: string): PackedColumn {
  const cut = text.indexOf('\n');
  const values = JSON.parse(text.slice(0, cut)) as Value[];
  const { buffer } = new Uint8Array(Buffer.from(text.slice(cut + 1), 'base64'));
  return { values, codes: new (codesFor(values))(buffer) };
}

/** Decodes each column when it is first needed. */
export function decodePack(texts: Map<string, string>): Pack {
  const decoded: Record<string, PackedColumn> = {};
  return name => (decoded[name] ??= decodeColumn(texts.get(name) as string));
}
