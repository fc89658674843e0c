import { createHash } from 'node:crypto';
import path from 'node:path';

import { z } from 'zod';

import { isRefusal } from '@consign/domain/api/refusal';
import { plainCode } from '@consign/domain/bridge/command';
import { pairBridge } from '@consign/domain/bridge/protocol';

import { i18n, inOwnLanguage } from './language';
import { SavedFiles } from './saved-files';
import { callServer } from './server-link';

const savedPairing = pairBridge.reply.extend({
  server: z.string(),
  codeHash: z.string(),
  terminal: z.boolean(),
});
export type SavedPairing = z.infer<typeof savedPairing>;

export interface PairingOptions {
  server: string;
  code?: string;
  dataDir: string;
  terminal: boolean;
}

/**
 * A code works once, so the pairing is saved beside the code's hash: the same
 * command then starts the bridge every morning.
 */
export async function findPairing({
  server,
  code,
  dataDir,
  terminal,
}: PairingOptions): Promise<SavedPairing> {
  const files = new SavedFiles(path.join(dataDir, 'bridge'), savedPairing);
  const codeHash = createHash('sha256')
    .update(plainCode(code ?? ''))
    .digest('hex');
  const [saved, another] = [...(await files.all()).values()]
    .filter(pairing =>
      code ? pairing.codeHash === codeHash : pairing.terminal === terminal,
    )
    .filter(pairing => pairing.server === server);
  if (saved?.terminal && !terminal) {
    throw new Error(
      i18n.t('This bridge is for a card terminal. Add --terminal HOST:PORT.'),
    );
  }
  if (saved && !another) return saved;
  if (!code) {
    throw new Error(
      i18n.t('Add --code with the pairing code that Settings shows.'),
    );
  }

  const paired = await callServer({ server }, pairBridge, {
    body: { code, terminal },
  }).catch((cause: unknown) => {
    if (isRefusal(cause)) throw inOwnLanguage(cause);
    throw new Error(
      i18n.t(
        'No Consign Till server answers at {server}. Check the address and this computer’s connection.',
        { server },
      ),
      { cause },
    );
  });
  const pairing = { ...paired, server, codeHash, terminal };
  await files.save(paired.bridgeId, pairing);
  return pairing;
}
