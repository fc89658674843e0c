import { z } from 'zod';

import { idParams } from '../api/fields';
import { defineRoute, emptyReply, fileBody, fileReply } from '../api/route';

import { descriptor, photoSize } from './schemas';

export const putPhoto = defineRoute({
  method: 'PUT',
  path: '/photos/:id',
  summary:
    'Store a photo’s thumbnail and descriptor. A known id changes nothing',
  access: 'staff',
  params: idParams,
  query: z.object({ descriptor }),
  body: fileBody,
  upload: 'image/jpeg',
  bodyLimit: 128 * 1024,
  reply: emptyReply,
});

export const putLargePhoto = defineRoute({
  method: 'PUT',
  path: '/photos/:id/large',
  summary: 'Store the large picture of a photo. A second one changes nothing',
  access: 'staff',
  params: idParams,
  body: fileBody,
  upload: 'image/jpeg',
  bodyLimit: 3 * 1024 * 1024,
  reply: emptyReply,
});

export const getPhoto = defineRoute({
  method: 'GET',
  path: '/photos/:id',
  summary: 'A photo. The thumbnail stands in until the large picture has come',
  access: 'staff',
  params: idParams,
  query: z.object({ size: photoSize.default('large') }),
  reply: fileReply,
});
