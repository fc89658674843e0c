import type { FileReply } from '@consign/domain/api/route';

import type { FileToSave } from './file-to-save';

/** `types` are media types, such as `text/csv`. Null if the user cancels. */
export function pickFile({
  types,
}: {
  types: string[];
}): Promise<FileReply | null> {
  const input = document.createElement('input');
  input.type = 'file';
  // Windows knows a CSV file by its ending alone.
  input.accept = [
    ...types,
    ...(types.includes('text/csv') ? ['.csv'] : []),
  ].join();
  return new Promise<File | undefined>(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  }).then(async file =>
    file
      ? {
          name: file.name,
          type: file.type,
          bytes: new Uint8Array(await file.arrayBuffer()),
        }
      : null,
  );
}

/** Downloads the file. */
export async function saveFile({
  name,
  type,
  bytes,
}: FileToSave): Promise<void> {
  const parts: Blob[] = [];
  for await (const part of ArrayBuffer.isView(bytes) ? [bytes] : bytes)
    parts.push(new Blob([part as BlobPart]));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
