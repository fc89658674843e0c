import type { Config } from '../config';
import { createResetCode } from '../features/team/passwords';

import { withContext } from './with-context';

export async function resetCodeFor(
  config: Config,
  email: string,
): Promise<string> {
  const code = await withContext(config, ctx => createResetCode(ctx, email));
  if (!code) throw new Error(`No shop has a user with the e-mail ${email}.`);
  return code;
}
