import type { BridgeJob } from '@consign/domain/bridge/schemas';

export interface BridgeRow {
  shopId: string;
  /** Its card device's id, if it has one. */
  id: string;
  terminal: 0 | 1;
  /** Whether it was last started with `--printer`. */
  printer: 0 | 1;
  /** Where it sends amounts, as `host:port`; null if it has not said. */
  terminalAddress: string | null;
  tokenHash: string | null;
  codeHash: string | null;
  codeExpiresAt: string | null;
  onlineUntil: string | null;
  /** Lets a waiting bridge's call read this one row and nothing else. */
  hasWork: 0 | 1;
}

export interface BridgeJobRow {
  shopId: string;
  id: string;
  bridgeId: string;
  /** What to print, in base64, until it is handed over. Null for a test. */
  data: string | null;
  status: Exclude<BridgeJob['status'], 'lost'>;
  deadline: string;
}

export interface BridgeTables {
  bridges: BridgeRow;
  bridgeJobs: BridgeJobRow;
}
