import type { PostgresPoolClient } from 'kysely';
import type pg from 'pg';

import { keptStatements } from './prepared';

/**
 * A connection in pipeline mode, as Kysely borrows it. A prepared query goes
 * under its name, so that it is planned once. In a transaction nobody waits for
 * a `preparedWrite`, which would hold the shop's lock for one more round trip:
 * its failure aborts the transaction, and is thrown by the next statement.
 */
export function borrowed(client: pg.PoolClient): PostgresPoolClient {
  let inTransaction = false;
  let failure: unknown;

  function throwAnyFailure() {
    const error = failure;
    failure = undefined;
    if (error) throw error;
  }

  async function query(text: string, values: unknown[]) {
    const kept = keptStatements.get(text);
    const answer = client.query({ name: kept?.name, text, values });
    inTransaction ||= text === 'begin';
    if (text !== 'begin' && !(inTransaction && kept?.unread))
      return answer.finally(throwAnyFailure);
    answer.catch((error: unknown) => (failure ??= error));
    return {};
  }

  return { query, release: client.release } as unknown as PostgresPoolClient;
}
