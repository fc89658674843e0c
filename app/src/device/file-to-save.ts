import type { FileReply } from '@consign/domain/api/route';

/** A long file may come in parts, made as they are read, so that a browser's tab never holds it whole. */
export interface FileToSave extends Omit<FileReply, 'bytes'> {
  bytes: Uint8Array | AsyncIterable<Uint8Array>;
}

export async function wholeBytes(
  bytes: FileToSave['bytes'],
): Promise<Uint8Array> {
  if (ArrayBuffer.isView(bytes)) return bytes;
  const parts: Uint8Array[] = [];
  for await (const part of bytes) parts.push(part);
  const whole = new Uint8Array(
    parts.reduce((size, part) => size + part.length, 0),
  );
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}
