import type { ChainCheck } from '@consign/domain/chain/schemas';

import type { Config } from '../config';
import { checkJournal } from '../features/journal/check';
import { checkRegisterChain } from '../features/police-register/check';
import { clockBehind } from '../features/server-status/status';

import { withContext } from './with-context';

const chains = {
  'sales journal': checkJournal,
  'police register': checkRegisterChain,
};

function faultOf(check: ChainCheck & { backdatedAt?: number | null }) {
  if (check.brokenAt !== null) return `ALTERED at entry ${check.brokenAt}`;
  return check.backdatedAt
    ? `OUT OF ORDER: entry ${check.backdatedAt} is dated before the one that it follows`
    : null;
}

/** Reports on each chain of each real shop, and says whether all is well. */
export function checkChains(
  config: Config,
  report: (line: string) => void,
): Promise<boolean> {
  return withContext(config, async ({ db, now }) => {
    const shops = await db
      .selectFrom('shops')
      .select(['id', 'name', 'createdAt', 'lastEntryAt'])
      .where('practice', '=', 0)
      .orderBy('createdAt')
      .execute();
    if (shops.length === 0) report('There is no shop in this database.');
    let allWell = shops.length > 0;
    for (const shop of shops) {
      // A shop's name must not steer the operator's terminal.
      const name = `${shop.name.replace(/\p{Cc}/gu, ' ')} (${shop.id})`;
      for (const [chain, check] of Object.entries(chains)) {
        const result = await check(db, shop.id);
        const fault = faultOf(result);
        const { entries } = result;
        const whole = `whole, ${entries} ${entries === 1 ? 'entry' : 'entries'}`;
        report(`${name}, ${chain}: ${fault ?? whole}`);
        allWell &&= !fault;
      }
      const latest = clockBehind(shop, now());
      if (!latest) continue;
      report(
        `${name}, clock: WRONG. It says ${now().toISOString()}, and the shop has a record of ${latest}`,
      );
      allWell = false;
    }
    return allWell;
  });
}
