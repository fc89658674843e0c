export type Field = readonly [tag: string, value: string];

const HEADER_LENGTH = 5;

/** Latin-1 maps each byte to the code point of the same number. */
export const toLatin1 = (text: string): Uint8Array =>
  Uint8Array.from(text, letter => letter.charCodeAt(0));

export const fromLatin1 = (bytes: Uint8Array): string =>
  Array.from(bytes, byte => String.fromCharCode(byte)).join('');

/** Each field is a two-letter tag, a three-digit length and the value. */
export const writeFields = (fields: readonly Field[]): string =>
  fields
    .map(([tag, value]) => tag + String(value.length).padStart(3, '0') + value)
    .join('');

export interface FieldRun {
  fields: Field[];
  /** What follows the last whole field: nothing, part of a field, or rubbish. */
  rest: 'none' | 'partial' | 'rubbish';
}

/** Reads as many whole fields as there are. A message has no end marker. */
export function readFields(text: string): FieldRun {
  const fields: Field[] = [];
  let at = 0;
  for (;;) {
    // Some terminals end a message with a line break or a zero byte.
    while (at < text.length && '\r\n\0'.includes(text.charAt(at))) at += 1;
    if (at === text.length) return { fields, rest: 'none' };

    const header = text.slice(at, at + HEADER_LENGTH);
    if (!/^[A-Z]([A-Z]\d{0,3})?$/.test(header)) {
      return { fields, rest: 'rubbish' };
    }
    const end = at + HEADER_LENGTH + Number(header.slice(2));
    if (end > text.length) return { fields, rest: 'partial' };
    fields.push([header.slice(0, 2), text.slice(at + HEADER_LENGTH, end)]);
    at = end;
  }
}
