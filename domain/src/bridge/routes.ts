import { z } from 'zod';

import { id, idParams } from '../api/fields';
import { defineRoute, emptyReply } from '../api/route';

import { bridgeJob, bridgePrinter, MAX_PRINT_LENGTH, pairing } from './schemas';

export const testBridgedDevice = defineRoute({
  method: 'POST',
  path: '/card-devices/:id/tests',
  summary:
    'Have the bridge open and close a line to its terminal. 409 `bridge_offline` or `device_busy`',
  access: 'staff',
  params: idParams,
  body: z.object({ id }),
  reply: bridgeJob,
});

export const listBridgePrinters = defineRoute({
  method: 'GET',
  path: '/bridge-printers',
  summary: 'The bridges that were started with `--printer`',
  access: 'staff',
  reply: z.object({ printers: z.array(bridgePrinter) }),
});

export const pairPrinterBridge = defineRoute({
  method: 'POST',
  path: '/bridge-printers/:id/pairing-code',
  summary: 'Make a code for a bridge that only prints, under an id of your own',
  access: 'owner',
  params: idParams,
  reply: pairing,
});

export const removePrinterBridge = defineRoute({
  method: 'DELETE',
  path: '/bridge-printers/:id',
  summary: 'Revoke a bridge that only prints',
  access: 'owner',
  params: idParams,
  reply: emptyReply,
});

export const printOnBridge = defineRoute({
  method: 'POST',
  path: '/bridge-printers/:id/jobs',
  summary: 'Send bytes, in base64, to a bridge’s printer. 409 `bridge_offline`',
  access: 'staff',
  params: idParams,
  body: z.object({ id, data: z.base64().min(1).max(MAX_PRINT_LENGTH) }),
  bodyLimit: MAX_PRINT_LENGTH + 1000,
  reply: bridgeJob,
});

export const watchBridgeJob = defineRoute({
  method: 'GET',
  path: '/bridge-jobs/:id',
  summary: 'A test or a print. Waits up to 8 s for it to end',
  access: 'staff',
  params: idParams,
  reply: bridgeJob,
});
