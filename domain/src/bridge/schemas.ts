import { z } from 'zod';

import { id, instant } from '../api/fields';
import { terminalRequest } from '../card-devices/answer';

export const PAIRING_MINUTES = 10;
/** The longest that the server holds a bridge's call for work. */
export const WORK_WAIT_MS = 20_000;
/** In base64. A long receipt is about a hundredth of this. */
export const MAX_PRINT_LENGTH = 1_000_000;

/** What a bridge is given to do. It never holds an address. */
export const bridgeWork = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('payment'),
    id,
    request: terminalRequest,
    /** After this long, the amount must no longer be sent. */
    liveForMs: z.int(),
  }),
  z.object({ kind: z.literal('test'), id }),
  z.object({ kind: z.literal('print'), id, data: z.string() }),
]);
export type BridgeWork = z.infer<typeof bridgeWork>;

/** A connection test or a print. `lost` means that the bridge never said. */
export const bridgeJob = z.object({
  id,
  status: z.enum(['waiting', 'handed', 'done', 'failed', 'lost']),
});
export type BridgeJob = z.infer<typeof bridgeJob>;

export const isRunning = ({ status }: BridgeJob): boolean =>
  status === 'waiting' || status === 'handed';

export const pairing = z.object({
  pairingCode: z.string(),
  pairingExpiresAt: instant,
});
export type Pairing = z.infer<typeof pairing>;

/** A receipt printer named on a bridge's command line. */
export const bridgePrinter = z.object({
  /** The bridge's id, which is its card device's if it has one. */
  id,
  /** The card device whose bridge also prints, or null for a bridge of its own. */
  deviceName: z.string().nullable(),
  online: z.boolean(),
});
export type BridgePrinter = z.infer<typeof bridgePrinter>;
