import { counted } from '@consign/domain/text/words';

import type { Config } from '../config';
import { checkJournal } from '../features/journal/check';
import { checkRegisterChain } from '../features/police-register/check';

import { withContext } from './with-context';

const chains = {
  'sales journal': checkJournal,
  'police register': checkRegisterChain,
};

/** Reports on each chain of each real shop, and says whether all are whole. */
export function checkChains(
  config: Config,
  report: (line: string) => void,
): Promise<boolean> {
  return withContext(config, async ({ db }) => {
    const shops = await db
      .selectFrom('shops')
      .select(['id', 'name'])
      .where('practice', '=', 0)
      .orderBy('createdAt')
      .execute();
    let whole = true;
    for (const shop of shops) {
      for (const [chain, check] of Object.entries(chains)) {
        const { entries, brokenAt } = await check(db, shop.id);
        const verdict =
          brokenAt === null
            ? `whole, ${counted(entries, 'entry', 'entries')}`
            : `ALTERED at entry ${brokenAt}`;
        // A shop's name must not steer the operator's terminal.
        report(
          `${shop.name.replace(/\p{Cc}/gu, ' ')} (${shop.id}), ${chain}: ${verdict}`,
        );
        whole &&= brokenAt === null;
      }
    }
    return whole;
  });
}
