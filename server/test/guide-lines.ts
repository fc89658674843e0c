import { readFileSync } from 'node:fs';

const guide = readFileSync(
  new URL('../../docs/card-payments.md', import.meta.url),
  'utf8',
);

/** The set-up lines that owners paste, by their heading in the guide. */
export const guideLines = Object.fromEntries(
  guide.split(/^#### /m).flatMap(section => {
    const line = /^```text\n(\{.*\})$/m.exec(section)?.[1];
    return line ? [[section.split('\n')[0], line]] : [];
  }),
);
