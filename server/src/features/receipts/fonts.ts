import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import {
  type OtherFont,
  otherFonts,
} from '@consign/documents/font/other-scripts';

export const readFontFile = (name: OtherFont): Promise<Uint8Array> =>
  readFile(createRequire(import.meta.url).resolve(otherFonts[name]));
