import { formatter } from '@lingui/format-json';

const catalogue = (name, folders) => ({
  path: `domain/src/language/catalogue/${name}`,
  include: folders.map(folder => `${folder}/**/*.{ts,tsx}`),
  exclude: ['**/*.test.*', '**/*.stories.*', '**/*.d.ts'],
});

export default {
  locales: ['fr'],
  format: formatter({ style: 'minimal' }),
  catalogs: [
    catalogue('{locale}', [
      'app/src',
      'domain/src',
      'server/src',
      'packages/*/src',
    ]),
    // A part of the first, so that the sign-in page stays light.
    catalogue('{locale}-sign-in', [
      'app/src/{api,components,device,features/session}',
      'domain/src/{accounts,api,language,plans,team}',
    ]),
  ],
};
