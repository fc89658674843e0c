import { Command } from 'commander';

/** `root` is the clone or the installed package. */
export function operationCommands(root: string): Command[] {
  // Each loads its code when it runs, so that the bridge needs no database driver.
  const config = async () =>
    (await import('../operations/data-folder')).commandConfig(root);

  const backup = new Command('backup')
    .description(
      'Copy the database, photos and keys into a new folder, while the shop trades',
    )
    .argument('[folder]', 'by default, a new one under BACKUP_DIR')
    .action(async (folder?: string) => {
      const { backUpNow } = await import('../operations/back-up-now');
      console.log(`Backed up to ${await backUpNow(await config(), folder)}`);
    });

  const restore = new Command('restore')
    .description('Put a backup into an empty DATA_DIR, with the server stopped')
    .argument('<folder>')
    .action(async (folder: string) => {
      const operation = await import('../operations/restore');
      await operation.restore(await config(), folder);
      console.log(
        `Restored from ${folder}. Everyone signs in again, and owners find what to check on Home.`,
      );
    });

  const check = new Command('check')
    .description('Check every shop’s sales journal and police register')
    .action(async () => {
      const { checkChains } = await import('../operations/check-chains');
      if (!(await checkChains(await config(), console.log)))
        process.exitCode = 1;
    });

  const resetPassword = new Command('reset-password')
    .description('Print a code with which a user can choose a new password')
    .argument('<email>')
    .action(async (email: string) => {
      const { resetCodeFor } = await import('../operations/reset-password');
      const code = await resetCodeFor(await config(), email);
      console.log(
        `On the sign-in screen, choose “Forgot your password?”, then “I have a code”:\n${code}`,
      );
    });

  return [backup, restore, check, resetPassword];
}
