import { setFontSource } from '@consign/documents/font/other-scripts';
import { getFont } from '@consign/domain/receipts/routes';

import { call } from '@app/api/client';

const WAIT_MS = 15_000;

setFontSource(async name => {
  const file = await call(
    getFont,
    { params: { name } },
    { timeoutMs: WAIT_MS },
  );
  return file.bytes;
});
