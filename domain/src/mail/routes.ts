import { idParams } from '../api/fields';
import { defineRoute } from '../api/route';

import { mailState } from './schemas';

export const getMail = defineRoute({
  method: 'GET',
  path: '/mails/:id',
  summary: 'Whether an e-mail has gone out',
  access: 'staff',
  params: idParams,
  reply: mailState,
});
