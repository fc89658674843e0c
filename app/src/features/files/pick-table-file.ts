import type { FileReply } from '@consign/domain/api/route';
import { MAX_FILE_BYTES } from '@consign/domain/csv/schemas';

import { newId } from '@app/api/ids';
import { toast, toastError } from '@app/components/Toast/toast';
import { pickFile } from '@app/device/files';
import { i18n } from '@app/language/i18n';

/** Its id is new each time that a file is picked. */
export type PickedFile = FileReply & { id: string };

/** A file may wait for others, and a long one takes minutes. */
export const SLOW_CALL = { timeoutMs: 10 * 60_000 };

const types = [
  'text/csv',
  'text/plain',
  'text/tab-separated-values',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.oasis.opendocument.spreadsheet',
];

/** Asks for a CSV file or a workbook. Null if the user cancels, or has been told why it will not do. */
export async function pickTableFile(): Promise<PickedFile | null> {
  const picked = await pickFile({ types }).catch(toastError);
  if (!picked) return null;
  if (picked.bytes.length <= MAX_FILE_BYTES) return { ...picked, id: newId() };
  toast(i18n.t('This file is above 10 MB. Split it in two.'), { failed: true });
  return null;
}
