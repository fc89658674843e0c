import { getPayoutFile } from '@consign/domain/payouts/routes';

import { call } from '@app/api/client';
import { saveFile } from '@app/device/files';

export const saveSepaFile = (id: string): Promise<void> =>
  call(getPayoutFile, { params: { id } }).then(saveFile);
