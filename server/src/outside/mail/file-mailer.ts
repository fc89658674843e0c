import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

/** With no mail server, each letter becomes an `.eml` file that any mail app opens. */
export function fileMailer(folder: string): Mailer {
  const transport = createTransport({
    streamTransport: true,
    buffer: true,
    newline: 'windows',
  });
  return {
    async deliver(letter, name) {
      const { message } = await transport.sendMail(letter);
      // They may hold a link that resets a password.
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(path.join(folder, `${name}.eml`), message, {
        mode: 0o600,
      });
      return 'saved';
    },
  };
}
