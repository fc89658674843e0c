// Rewrites src/font/{inter,widths}.ts from the inter-ui package. The font is
// kept in a module, the one thing that Node, Vite and Metro all import alike.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { URL } from 'node:url';

import { create } from '@cantoo/fontkit';
import subsetFont from 'subset-font';

const ranges = [
  [0x20, 0x7e],
  [0xa1, 0xac],
  [0xae, 0x17f], // Western and Central European, Turkish, Baltic
  [0x1a0, 0x1b0], // Vietnamese
  [0x1ea0, 0x1ef9],
  [0x218, 0x21b], // Romanian
  [0x384, 0x3ce], // Greek
  [0x400, 0x45f], // Cyrillic
  [0x490, 0x491],
];
const wanted = ranges
  .flatMap(([from, to]) =>
    Array.from({ length: to - from + 1 }, (_, i) =>
      String.fromCodePoint(from + i),
    ),
  )
  .join('')
  .concat('–—‘’‚“”„•…‹›€™−№ẞ');

async function cut(weight) {
  const source = createRequire(import.meta.url).resolve(
    `inter-ui/web/Inter-${weight}.woff2`,
  );
  const bytes = await subsetFont(readFileSync(source), wanted, {
    targetFormat: 'truetype',
    keepFeatures: [],
    noHinting: true,
    dropTables: ['GSUB', 'GPOS', 'GDEF', 'STAT'],
  });
  return { bytes, font: create(bytes) };
}

const regular = await cut('Regular');
const bold = await cut('Bold');
const characters = [...wanted].filter(character =>
  regular.font.hasGlyphForCodePoint(character.codePointAt(0)),
);
const widths = ({ font }) =>
  characters.map(character =>
    Math.round(
      (font.glyphForCodePoint(character.codePointAt(0)).advanceWidth * 1000) /
        font.unitsPerEm,
    ),
  );

const header =
  '// Made by scripts/make-font.mjs from Inter, whose licence is in LICENSE.txt.';
const save = (name, value) =>
  writeFileSync(
    new URL(`../src/font/${name}.ts`, import.meta.url),
    `${header}\nexport const ${name} = ${JSON.stringify(value, null, 2)};\n`,
  );
save('inter', {
  regular: regular.bytes.toString('base64'),
  bold: bold.bytes.toString('base64'),
});
save('widths', {
  characters: characters.join(''),
  regular: widths(regular).join(' '),
  bold: widths(bold).join(' '),
});
