import type { FileReply } from '@consign/domain/api/route';

/** A long file may come in parts, which a browser saves without joining them. */
export interface FileToSave extends Omit<FileReply, 'bytes'> {
  bytes: Uint8Array | Uint8Array[];
}

export function wholeBytes(bytes: FileToSave['bytes']): Uint8Array {
  if (!Array.isArray(bytes)) return bytes;
  const whole = new Uint8Array(
    bytes.reduce((size, part) => size + part.length, 0),
  );
  let at = 0;
  for (const part of bytes) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}
