import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

const require = createRequire(import.meta.url);
const icons = '@react-native-vector-icons/material-design-icons';
const glyphsPath = require.resolve(
  `${icons}/glyphmaps/MaterialDesignIcons.json`,
);
const fontPath = require.resolve(`${icons}/fonts/MaterialDesignIcons.ttf`);
const sources = fileURLToPath(new URL('../src', import.meta.url));

/** The glyphs named in the app's `icons.ts` files. */
function usedGlyphs(): Record<string, number> {
  const all: Record<string, number> = require(glyphsPath);
  const named = readdirSync(sources, { recursive: true, encoding: 'utf8' })
    .filter(file => basename(file) === 'icons.ts')
    .map(file => readFileSync(join(sources, file), 'utf8'))
    .join('\n');
  return Object.fromEntries(
    Object.entries(all).filter(([name]) => named.includes(`'${name}'`)),
  );
}

/** Declares the icon font. A build keeps only the glyphs in use, of 7,000. */
export function iconFont(): Plugin {
  let building = false;
  let base = '/';
  let file = `@fs${fontPath}`;
  return {
    name: 'icon-font',
    enforce: 'pre',
    configResolved(config) {
      building = config.command === 'build';
      base = config.base;
    },
    async buildStart() {
      if (!building) return;
      const text = String.fromCodePoint(32, ...Object.values(usedGlyphs()));
      const source = await subsetFont(readFileSync(fontPath), text, {
        targetFormat: 'woff2',
      });
      const hash = createHash('sha256').update(source).digest('hex');
      file = `assets/icons-${hash.slice(0, 8)}.woff2`;
      this.emitFile({ type: 'asset', fileName: file, source });
    },
    load: id =>
      building && id.endsWith('/glyphmaps/MaterialDesignIcons.json')
        ? JSON.stringify(usedGlyphs())
        : null,
    transformIndexHtml: () => [
      {
        tag: 'style',
        injectTo: 'head',
        children: `@font-face{font-family:MaterialDesignIcons;font-display:block;src:url(${base}${file})}`,
      },
    ],
  };
}
