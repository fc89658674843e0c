// Brings the French catalogues in line with the source. With --check, it only says what is wrong.
import fs from 'node:fs';

import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

const checking = process.argv.includes('--check');
const catalogues = await getCatalogs(getConfig());
const problems: string[] = [];

function placeholders(parts: unknown): string[] {
  if (!Array.isArray(parts)) return [];
  return parts.flatMap((part: unknown) =>
    Array.isArray(part)
      ? [String(part[0]), ...Object.values(part[2] ?? {}).flatMap(placeholders)]
      : [],
  );
}

const placeholdersOf = (message: string) =>
  [...new Set(placeholders(compileMessageOrThrow(message)))].sort().join();

let french: Record<string, string> | undefined;
for (const catalogue of catalogues) {
  const file = catalogue.getFilename('fr');
  const saved = fs.existsSync(file) ? fs.readFileSync(file, 'utf8') : '{}';
  french ??= JSON.parse(saved) as Record<string, string>;
  const messages = await catalogue.collect();
  if (!messages) throw new Error('The source could not be read.');

  const entries: [string, string][] = [];
  for (const id of Object.keys(messages).sort((a, b) =>
    a.localeCompare(b, 'en'),
  )) {
    const translation = french[id] ?? '';
    entries.push([id, translation]);
    if (!translation) problems.push(`No French for “${id}”`);
    else if (
      placeholdersOf(translation) !==
      placeholdersOf(messages[id]?.message ?? id)
    )
      problems.push(`Other placeholders in the French for “${id}”`);
  }
  const wanted = `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`;
  if (!checking) fs.writeFileSync(file, wanted);
  else if (wanted !== saved)
    problems.push(`${file} is out of date: run \`npm run catalogue\`.`);
}

for (const problem of new Set(problems)) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
