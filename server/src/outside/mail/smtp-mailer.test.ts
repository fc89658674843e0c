import { expect, onTestFinished, test, vi } from 'vitest';

import { startInbox } from '../../../test/smtp-inbox';

import { LetterRefused } from './mailer';
import { smtpMailer } from './smtp-mailer';

test.each(['smtps', 'smtp'])('%s:// signs in over TLS', async scheme => {
  const signIns = [];
  const inbox = await startInbox({
    secure: scheme === 'smtps',
    disabledCommands: [],
    authOptional: false,
    onAuth({ username, password }, { secure }, done) {
      signIns.push({ username, password, secure });
      done(null, { user: username });
    },
  });
  onTestFinished(inbox.close);
  const url = inbox.url.replace(
    'smtp://',
    `${scheme}://till%40example.com:p%2Fss@`,
  );

  await smtpMailer(url).deliver(
    { from: 'till@example.com', to: 'ana@example.com', text: 'Merci' },
    'one',
  );
  expect(signIns).toEqual([
    { username: 'till@example.com', password: 'p/ss', secure: true },
  ]);
  expect(inbox.received('ana@example.com')).toHaveLength(1);
});

const letter = { from: 'till@example.com', to: 'ana@example.com', text: 'Hi' };

// The mailer takes 127.0.0.2 for another computer. Only Linux has it ready.
test.runIf(process.platform === 'linux').each([
  ['offers no STARTTLS', 'smtp', { allowInsecureAuth: true }, /STARTTLS/],
  [
    'has a bad certificate after STARTTLS',
    'smtp',
    { disabledCommands: [] },
    /certificate/,
  ],
  ['has a bad certificate', 'smtps', { secure: true }, /certificate/],
])(
  'a distant server that %s never hears the password',
  async (_, scheme, options, problem) => {
    const onAuth = vi.fn();
    const inbox = await startInbox({ ...options, onAuth }, '127.0.0.2');
    onTestFinished(inbox.close);
    const url = inbox.url.replace('smtp://', `${scheme}://till:secret@`);
    await expect(smtpMailer(url).deliver(letter, 'one')).rejects.toThrow(
      problem,
    );
    expect(onAuth).not.toHaveBeenCalled();
  },
);

test.each([
  ['before its greeting', 'smtp', { onConnect() {} }],
  ['at the sign-in, after STARTTLS', 'smtp', { onAuth() {} }],
  ['on the message, over TLS', 'smtps', { secure: true, onData() {} }],
])(
  'a server that hangs %s is given up on, to be tried again',
  async (_, scheme, options) => {
    const inbox = await startInbox({
      disabledCommands: [],
      onAuth: ({ username }, _session, done) => done(null, { user: username }),
      ...options,
    });
    onTestFinished(inbox.close);
    const url = inbox.url.replace('smtp://', `${scheme}://till:secret@`);
    const error = await smtpMailer(url, 300)
      .deliver(letter, 'one')
      .catch(cause => cause);
    expect(error).toMatchObject({ code: 'ETIMEDOUT' });
    expect(error).not.toBeInstanceOf(LetterRefused);
  },
);
