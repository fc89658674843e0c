import { Command } from 'commander';

import { readConfig } from '../config';

// Each loads its code when it runs, so that the bridge needs no database driver.

const backup = new Command('backup')
  .description(
    'Copy the database, photos and keys into a new folder, while the shop trades',
  )
  .argument('<folder>')
  .action(async (folder: string) => {
    await (await import('../operations/backup')).backUp(readConfig(), folder);
    console.log(`Backed up to ${folder}`);
  });

const restore = new Command('restore')
  .description('Put a backup into an empty DATA_DIR, with the server stopped')
  .argument('<folder>')
  .action(async (folder: string) => {
    await (await import('../operations/backup')).restore(readConfig(), folder);
    console.log(`Restored from ${folder}`);
  });

const check = new Command('check')
  .description('Check every shop’s sales journal and police register')
  .action(async () => {
    const { checkChains } = await import('../operations/check-chains');
    if (!(await checkChains(readConfig(), console.log))) process.exitCode = 1;
  });

const resetPassword = new Command('reset-password')
  .description('Print a code with which a user can choose a new password')
  .argument('<email>')
  .action(async (email: string) => {
    const { resetCodeFor } = await import('../operations/reset-password');
    const code = await resetCodeFor(readConfig(), email);
    console.log(
      `On the sign-in screen, choose “Forgot your password?”, then “I have a code”:\n${code}`,
    );
  });

export const operationCommands: Command[] = [
  backup,
  restore,
  check,
  resetPassword,
];
