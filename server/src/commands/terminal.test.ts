import { expect, onTestFinished, test } from 'vitest';

import { askTerminal } from '@consign/caisse-ap/client';
import { connectFromNode } from '@consign/caisse-ap/node-line';

import { runCommand } from '../../test/server-process';

test('the terminal command follows its list, then what is typed', async () => {
  const command = runCommand([
    'terminal',
    '--port',
    '0',
    '--delay',
    '0',
    '--behaviour',
    'decline,hold',
  ]);
  onTestFinished(command.kill);
  const [, port] = await command.says(/127\.0\.0\.1:(\d+)/);
  const ask = (amount: number) =>
    askTerminal(
      connectFromNode,
      { host: '127.0.0.1', port: Number(port) },
      { action: 'debit', amount, tillNumber: 1, lineEnding: false },
    );

  expect(await ask(100)).toMatchObject({ status: 'declined' });
  const held = ask(2500);
  await command.says(/Debit of €25\.00/);
  command.type('less');
  expect(await held).toMatchObject({ status: 'paid', amount: 1250 });
});
