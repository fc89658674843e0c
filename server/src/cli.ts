#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { program } from 'commander';

import { VERSION } from '@consign/domain/version';

import { bridgeCommand } from './commands/bridge';
import { operationCommands } from './commands/operations';
import { terminalCommand } from './commands/terminal';

// This file runs from server/src, and bundled from dist/server: both two deep.
const root = fileURLToPath(new URL('../..', import.meta.url));

program
  .name('consign-till')
  .version(VERSION)
  .description(
    'Serves the API and the web app. Settings come from the environment.',
  )
  .action(async () => (await import('./commands/serve')).serve(root))
  .addCommand(bridgeCommand)
  .addCommand(terminalCommand);
for (const command of operationCommands(root)) program.addCommand(command);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message || error : error);
  process.exitCode = 1;
});
