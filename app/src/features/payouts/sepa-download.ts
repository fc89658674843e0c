import {
  getPayoutFile,
  getPayoutRunFiles,
} from '@consign/domain/payouts/routes';

import { call } from '@app/api/client';
import { saveFile } from '@app/device/files';

export const saveSepaFile = (id: string): Promise<void> =>
  call(getPayoutFile, { params: { id } }).then(saveFile);

export const saveSepaFiles = (runId: string): Promise<void> =>
  call(getPayoutRunFiles, { params: { id: runId } }).then(saveFile);
