import { z } from 'zod';

import { shopSettings, signedIn } from '../accounts/schemas';
import { id, idParams } from '../api/fields';
import { defineRoute } from '../api/route';

import { memberShop, popUp, popUpPiece, popUpRequest } from './schemas';

export const listMyShops = defineRoute({
  method: 'GET',
  path: '/me/shops',
  summary: 'The shops that you belong to',
  access: 'staff',
  reply: z.object({ shops: z.array(memberShop) }),
});

export const addShop = defineRoute({
  method: 'POST',
  path: '/me/shops',
  summary: 'Open another shop with this one’s settings, on the Pro plan',
  access: 'owner',
  body: z.object({ id, name: shopSettings.shape.name }),
  reply: memberShop,
});

export const switchShop = defineRoute({
  method: 'POST',
  path: '/me/shops/:id/signin',
  summary: 'Sign in to another of your shops',
  access: 'staff',
  params: idParams,
  reply: signedIn,
});

export const listPopUps = defineRoute({
  method: 'GET',
  path: '/pop-ups',
  summary: 'The last 100 pop-ups that this shop lends to or hosts',
  access: 'staff',
  reply: z.object({ popUps: z.array(popUp) }),
});

export const listPopUpPieces = defineRoute({
  method: 'GET',
  path: '/pop-ups/:id/pieces',
  summary: 'The pieces chosen for a pop-up, and where each stands',
  access: 'staff',
  params: idParams,
  reply: z.object({ pieces: z.array(popUpPiece) }),
});

export const createPopUp = defineRoute({
  method: 'POST',
  path: '/pop-ups',
  summary: 'Lend pieces to another of your shops between two dates',
  access: 'owner',
  body: popUpRequest,
  reply: popUp,
});

export const endPopUp = defineRoute({
  method: 'POST',
  path: '/pop-ups/:id/end',
  summary: 'End a pop-up now, and take back what has not sold',
  access: 'owner',
  params: idParams,
  reply: popUp,
});
