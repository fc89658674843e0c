import { EventEmitter, once } from 'node:events';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/** A real SMTP server on a free local port, which keeps what it receives. */
export async function startInbox(
  options: SMTPServerOptions = {},
  host = '127.0.0.1',
) {
  const mails: (ParsedMail & { recipients: string[] })[] = [];
  const arrivals = new EventEmitter();
  /** SMTP codes to answer these recipients with. */
  const refusals = new Map<string, number>();
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      const responseCode = refusals.get(address);
      done(
        responseCode ? Object.assign(new Error('No'), { responseCode }) : null,
      );
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(mail => {
        mails.push({
          ...mail,
          recipients: envelope.rcptTo.map(to => to.address),
        });
        arrivals.emit('mail');
        done();
      }, done);
    },
    ...options,
  });
  // A client that turns down the certificate just hangs up.
  server.on('error', () => {});
  server.listen(0, host);
  await once(server.server, 'listening');
  const received = (to: string) =>
    mails.filter(mail => mail.recipients.includes(to));

  return {
    url: `smtp://${host}:${(server.server.address() as { port: number }).port}`,
    refusals,
    received,
    /** The nth mail to this address, parsed, once it has come. */
    async waitFor(to: string, nth = 1) {
      while (received(to).length < nth) await once(arrivals, 'mail');
      return received(to)[nth - 1];
    },
    close: () => new Promise<void>(resolve => server.close(resolve)),
  };
}
