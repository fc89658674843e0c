import { expect, test } from 'vitest';

import manifest from '../../package.json';

import { VERSION } from './version';

test('the version is that of the released package', () => {
  expect(VERSION).toBe(manifest.version);
});
