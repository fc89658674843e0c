import { z } from 'zod';

import { email, id, text } from '../api/fields';
import { defineRoute, emptyReply } from '../api/route';

import { newPassword, shop, shopSettings, signedIn, user } from './schemas';

export const health = defineRoute({
  method: 'GET',
  path: '/health',
  summary: 'Answers once the server and its database are ready',
  access: 'public',
  reply: z.object({ ok: z.literal(true) }),
});

export const createShop = defineRoute({
  method: 'POST',
  path: '/shops',
  summary: 'Create an account and its empty shop, on the Free plan',
  access: 'public',
  body: z.object({
    name: shopSettings.shape.name,
    email,
    password: newPassword,
  }),
  reply: signedIn,
});

export const createPracticeShop = defineRoute({
  method: 'POST',
  path: '/practice-shops',
  summary:
    'Create a practice shop filled with samples; a real shop’s token always may',
  access: 'public',
  reply: signedIn,
});

export const signIn = defineRoute({
  method: 'POST',
  path: '/auth/signin',
  summary:
    'Sign in, to `shopId` if the user belongs to it or else to their first shop',
  access: 'public',
  body: z.object({
    email,
    password: z.string().min(1, /* i18n */ 'Enter your password').max(200),
    shopId: id.optional(),
  }),
  reply: signedIn,
});

export const signOut = defineRoute({
  method: 'POST',
  path: '/auth/signout',
  summary: 'Revoke this token',
  access: 'staff',
  reply: emptyReply,
});

export const getMe = defineRoute({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in user',
  access: 'staff',
  reply: user,
});

export const updateMe = defineRoute({
  method: 'PATCH',
  path: '/me',
  summary:
    'Change your name or language, or give or withdraw consent to the assistant',
  access: 'staff',
  body: z
    .object({
      name: text(60),
      aiConsent: z.boolean(),
      language: user.shape.language,
    })
    .partial(),
  reply: user,
});

export const getShop = defineRoute({
  method: 'GET',
  path: '/shop',
  summary: 'The shop and its settings',
  access: 'staff',
  reply: shop,
});
