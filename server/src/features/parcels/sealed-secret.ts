import {
  createCipheriv,
  createDecipheriv,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { parcelsReasons } from '@consign/domain/parcels/reasons';

import type { Config } from '../../config';
import { SignInRefused } from '../../outside/mailbox/mailbox';

export type MailboxSecret =
  | { appPassword: string }
  | { deviceCode: string; interval: number }
  | { refreshToken: string };

const CIPHER = 'aes-256-gcm';

async function readKey({ SECRET_KEY, DATA_DIR }: Config): Promise<Buffer> {
  if (SECRET_KEY) return Buffer.from(SECRET_KEY, 'hex');
  const file = path.join(DATA_DIR, 'secret.key');
  if (!existsSync(file)) {
    // Linked into place, so that nobody reads half a key or replaces another's.
    const draft = `${file}.${randomUUID()}`;
    await mkdir(DATA_DIR, { recursive: true });
    await writeFile(draft, randomBytes(32).toString('hex'), {
      mode: 0o600,
      flush: true,
    });
    await link(draft, file)
      .catch((error: unknown) => {
        if (!existsSync(file)) throw error;
      })
      .finally(() => rm(draft));
  }
  return Buffer.from(await readFile(file, 'utf8'), 'hex');
}

/** Encrypts a secret for one shop: it cannot be opened for another. */
export async function sealSecret(
  config: Config,
  shopId: string,
  secret: MailboxSecret,
): Promise<string> {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, await readKey(config), nonce).setAAD(
    Buffer.from(shopId),
  );
  const sealed = Buffer.concat([
    cipher.update(JSON.stringify(secret)),
    cipher.final(),
  ]);
  return Buffer.concat([nonce, cipher.getAuthTag(), sealed]).toString('base64');
}

export async function openSecret(
  config: Config,
  shopId: string,
  sealed: string,
): Promise<MailboxSecret> {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv(
    CIPHER,
    await readKey(config),
    bytes.subarray(0, 12),
    { authTagLength: 16 },
  )
    .setAAD(Buffer.from(shopId))
    .setAuthTag(bytes.subarray(12, 28));
  try {
    const plain = Buffer.concat([
      decipher.update(bytes.subarray(28)),
      decipher.final(),
    ]);
    return JSON.parse(plain.toString()) as MailboxSecret;
  } catch {
    throw new SignInRefused(parcelsReasons.keyChanged());
  }
}
