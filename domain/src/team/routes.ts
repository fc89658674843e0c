import { z } from 'zod';

import { newPassword, role, signedIn } from '../accounts/schemas';
import {
  email,
  id,
  idParams,
  instant,
  requiredText,
  text,
} from '../api/fields';
import { defineRoute, emptyReply } from '../api/route';
import { mailState } from '../mail/schemas';

const member = z.object({ id, email: z.string(), name: z.string(), role });
export type Member = z.infer<typeof member>;

const invitation = z.object({
  id,
  email: z.string(),
  role,
  expiresAt: instant,
  mail: mailState.nullable(),
});
export type Invitation = z.infer<typeof invitation>;

/** A whole link is taken too, since that is what people paste. */
const code = text(500)
  .min(1, /* i18n */ 'Paste the code from the e-mail')
  .transform(typed => /[?&]code=([\w.-]+)/.exec(typed)?.[1] ?? typed);

export const listUsers = defineRoute({
  method: 'GET',
  path: '/users',
  summary: 'The shop’s users, and the invitations that are still open',
  access: 'owner',
  reply: z.object({ users: z.array(member), invitations: z.array(invitation) }),
});

export const changeRole = defineRoute({
  method: 'PATCH',
  path: '/users/:id',
  summary: 'Change another user’s role',
  access: 'owner',
  params: idParams,
  body: z.object({ role }),
  reply: emptyReply,
});

export const removeUser = defineRoute({
  method: 'DELETE',
  path: '/users/:id',
  summary: 'Remove another user, which ends their sign-ins at once',
  access: 'owner',
  params: idParams,
  reply: emptyReply,
});

export const inviteUser = defineRoute({
  method: 'POST',
  path: '/invitations',
  summary:
    'Invite someone by e-mail; `code` is given once, and is null for a known id',
  access: 'owner',
  body: z.object({ id, email, role: role.default('staff') }),
  reply: invitation.extend({ code: z.string().nullable() }),
});

export const withdrawInvitation = defineRoute({
  method: 'DELETE',
  path: '/invitations/:id',
  summary: 'Withdraw an invitation',
  access: 'owner',
  params: idParams,
  reply: emptyReply,
});

export const acceptInvitation = defineRoute({
  method: 'POST',
  path: '/invitations/accept',
  summary:
    'Join a shop, with a new password or that of the invited e-mail’s account',
  access: 'public',
  body: z.object({ code, name: text(60).default(''), password: newPassword }),
  reply: signedIn,
});

export const changePassword = defineRoute({
  method: 'POST',
  path: '/auth/password',
  summary: 'Change your password, which ends your other sign-ins',
  access: 'staff',
  body: z.object({
    current: z
      .string()
      .min(1, /* i18n */ 'Enter your current password')
      .max(200),
    password: newPassword,
  }),
  reply: emptyReply,
});

export const requestPasswordReset = defineRoute({
  method: 'POST',
  path: '/auth/reset-requests',
  summary:
    'E-mail a reset code, if the address has an account; the reply never tells',
  access: 'public',
  body: z.object({ email }),
  reply: z.object({ serverSendsMail: z.boolean() }),
});

export const resetPassword = defineRoute({
  method: 'POST',
  path: '/auth/reset',
  summary:
    'Set a new password with a reset code, which ends every other sign-in',
  access: 'public',
  body: z.object({ code, password: newPassword }),
  reply: signedIn,
});

export const requestEmailCode = defineRoute({
  method: 'POST',
  path: '/auth/email-codes',
  summary: 'E-mail yourself a code that confirms your address',
  access: 'owner',
  reply: mailState,
});

export const confirmEmail = defineRoute({
  method: 'POST',
  path: '/auth/confirm-email',
  summary: 'Confirm your address, which lifts a new shop’s allowances',
  access: 'owner',
  body: z.object({
    code: text(20).min(1, /* i18n */ 'Paste the code from the e-mail'),
  }),
  reply: emptyReply,
});

export const getPlanUsage = defineRoute({
  method: 'GET',
  path: '/plan-usage',
  summary: 'What counts toward the plan’s limits',
  access: 'staff',
  reply: z.object({ item: z.int(), user: z.int(), shop: z.int() }),
});

const supportMessage = z.object({
  id,
  text: z.string(),
  createdAt: instant,
  /** Null if the operator has set no support address. */
  mail: mailState.nullable(),
});
export type SupportMessage = z.infer<typeof supportMessage>;

export const listSupportMessages = defineRoute({
  method: 'GET',
  path: '/support-messages',
  summary: 'Your last 100 messages to support, newest first',
  access: 'staff',
  reply: z.object({ messages: z.array(supportMessage) }),
});

export const writeToSupport = defineRoute({
  method: 'POST',
  path: '/support-messages',
  summary: 'Store a message and e-mail it to support, who answer by e-mail',
  access: 'staff',
  body: z.object({ id, text: requiredText(5000) }),
  reply: supportMessage,
});
