import { formatter } from '@lingui/format-json';

export default {
  locales: ['fr'],
  format: formatter({ style: 'minimal' }),
  orderBy: 'messageId',
  catalogs: [
    {
      path: 'domain/src/language/catalogue/{locale}',
      include: ['app/src', 'domain/src', 'server/src', 'packages/*/src'],
      exclude: ['**/*.test.*', '**/*.stories.*'],
    },
  ],
};
