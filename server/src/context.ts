import type { FastifyBaseLogger } from 'fastify';

import type { Config } from './config';
import type { Db } from './db/tables';

export type Engine = 'sqlite' | 'postgres';

/** What every route and worker is given. */
export interface Context {
  db: Db;
  engine: Engine;
  config: Config;
  log: Pick<FastifyBaseLogger, 'error' | 'warn' | 'info'>;
  /** The only clock, so that tests and the practice shop can set it. */
  now(): Date;
  /** Aborts when the server starts to shut down: end long waits on it. */
  closing: AbortSignal;
}
