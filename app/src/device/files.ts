import { Platform } from 'react-native';
import {
  errorCodes,
  isErrorWithCode,
  isKnownType,
  pick,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

import { fromByteArray } from 'base64-js';

import type { FileReply } from '@consign/domain/api/route';

import { type FileToSave, wholeBytes } from './file-to-save';

/** iOS names types its own way, and Android has two names for CSV. */
function systemTypes(type: string): string[] {
  if (Platform.OS === 'ios') {
    return [
      isKnownType({ kind: 'mimeType', value: type }).UTType ?? 'public.data',
    ];
  }
  return type === 'text/csv' ? [type, 'text/comma-separated-values'] : [type];
}

/** `types` are media types, such as `text/csv`. Null if the user cancels. */
export async function pickFile({
  types,
}: {
  types: string[];
}): Promise<FileReply | null> {
  try {
    const [file] = await pick({ type: types.flatMap(systemTypes) });
    const content = await fetch(file.uri);
    return {
      name: file.name ?? 'file',
      type: file.type ?? '',
      bytes: new Uint8Array(await content.arrayBuffer()),
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Opens the share sheet, from which the file is saved, sent or printed. */
export async function saveFile({
  name,
  type,
  bytes,
}: FileToSave): Promise<void> {
  const mediaType = type.split(';')[0];
  await Share.open({
    url: `data:${mediaType};base64,${fromByteArray(await wholeBytes(bytes))}`,
    type: mediaType,
    // Android adds the ending itself.
    filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
    useInternalStorage: true,
    failOnCancel: false,
  });
}
