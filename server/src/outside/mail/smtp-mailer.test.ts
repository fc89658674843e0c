import { expect, onTestFinished, test } from 'vitest';

import { startInbox } from '../../../test/smtp-inbox';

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
