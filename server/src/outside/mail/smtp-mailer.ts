import { createTransport } from 'nodemailer';

import { LetterRefused, type Mailer } from './mailer';

const loopback = ['localhost', '127.0.0.1', '[::1]'];

function isFinalRefusal(error: unknown): boolean {
  const { command, responseCode = 0 } = error as {
    command?: string;
    responseCode?: number;
  };
  // A refused sign-in or sender is the operator's to mend, so the mail waits.
  return responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
}

/** `patienceMs` is how long a server may take to answer at first. */
export function smtpMailer(url: string, patienceMs = 10_000): Mailer {
  const { hostname, username } = new URL(url);
  const local = loopback.includes(hostname);
  const transport = createTransport({
    url,
    // A password never crosses a network in clear. A relay on this computer
    // crosses none, and seldom has a certificate for `localhost`.
    requireTLS: Boolean(username) && !local,
    tls: { rejectUnauthorized: !local },
    connectionTimeout: patienceMs,
    greetingTimeout: patienceMs,
    socketTimeout: 3 * patienceMs,
  });
  return {
    async deliver(letter) {
      try {
        await transport.sendMail(letter);
        return 'sent';
      } catch (cause) {
        if (!isFinalRefusal(cause)) throw cause;
        throw new LetterRefused('The mail server refused it', { cause });
      }
    },
  };
}
