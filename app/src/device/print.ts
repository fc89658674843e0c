import { saveFile } from './files';

/** Opens the share sheet, which offers the system's printers. */
export const printPdf = (file: {
  name: string;
  bytes: Uint8Array;
}): Promise<void> => saveFile({ ...file, type: 'application/pdf' });
