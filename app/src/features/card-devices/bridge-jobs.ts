import { fromByteArray } from 'base64-js';

import {
  printOnBridge,
  testBridgedDevice,
  watchBridgeJob,
} from '@consign/domain/bridge/routes';
import { type BridgeJob, isRunning } from '@consign/domain/bridge/schemas';
import { WATCH_MS } from '@consign/domain/card-devices/routes';

import { call } from '@app/api/client';
import { newId } from '@app/api/ids';
import { i18n } from '@app/language/i18n';

/** Whether the bridge reached its device. */
async function succeeds(started: BridgeJob): Promise<boolean> {
  let job = started;
  while (isRunning(job)) {
    job = await call(
      watchBridgeJob,
      { params: { id: job.id } },
      { timeoutMs: WATCH_MS * 2 },
    );
  }
  if (job.status === 'lost') {
    throw new Error(
      i18n.t(
        'The bridge did not answer. Check that it is still running on the shop’s computer.',
      ),
    );
  }
  return job.status === 'done';
}

export async function bridgeReachesTerminal(id: string): Promise<boolean> {
  return succeeds(
    await call(testBridgedDevice, { params: { id }, body: { id: newId() } }),
  );
}

export async function printThroughBridge(
  id: string,
  bytes: Uint8Array,
): Promise<void> {
  const body = { id: newId(), data: fromByteArray(bytes) };
  if (await succeeds(await call(printOnBridge, { params: { id }, body })))
    return;
  throw new Error(
    i18n.t(
      'The bridge cannot reach the printer. Check that it is on and on the shop’s network.',
    ),
  );
}
