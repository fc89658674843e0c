import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
} from 'node:crypto';

import { apiReasons } from '@consign/domain/api/reasons';
import { conflict } from '@consign/domain/api/refusal';
import type { WriteOutcome } from '@consign/domain/write-outcomes/routes';

import type { Context } from '../../context';
import { hashSecret } from '../../secrets';

export interface KeyedWrite {
  shopId: string;
  key: string;
}

const LONGEST_REPLY = 1_000_000;
/** No request runs this long, so the server that had it has stopped. */
const LONGEST_RUN_MS = 300_000;

const CIPHER = 'aes-256-ctr';
const IV_BYTES = 16;

const cipherKey = (key: string) =>
  createHash('sha256').update(`reply ${key}`).digest();

function seal(key: string, json: string): string {
  const iv = randomBytes(IV_BYTES);
  const sealed = createCipheriv(CIPHER, cipherKey(key), iv).update(json);
  return Buffer.concat([iv, sealed]).toString('base64');
}

function unseal(key: string, sealed: string): unknown {
  const bytes = Buffer.from(sealed, 'base64');
  const iv = bytes.subarray(0, IV_BYTES);
  const decipher = createDecipheriv(CIPHER, cipherKey(key), iv);
  return JSON.parse(decipher.update(bytes.subarray(IV_BYTES)).toString());
}

/** The write and the question about it race for one row. True for the first to come. */
async function claim(
  ctx: Context,
  { shopId, key }: KeyedWrite,
  state: 'running' | 'not_saved',
) {
  const createdAt = ctx.now().toISOString();
  const row = await ctx.db
    .insertInto('writeOutcomes')
    .values({ shopId, keyHash: hashSecret(key), state, createdAt })
    .onConflict(clash => clash.doNothing())
    .returning('state')
    .executeTakeFirst();
  return row !== undefined;
}

/** Runs a write, and keeps how it ended for a caller whose reply gets lost. */
export async function keepOutcome<Reply>(
  ctx: Context,
  write: KeyedWrite,
  run: () => Promise<Reply>,
): Promise<Reply> {
  if (!(await claim(ctx, write, 'running')))
    throw conflict('write_key_used', apiReasons.writeKeyUsed());
  const end = (state: 'saved' | 'not_saved', sealedReply?: string) =>
    ctx.db
      .updateTable('writeOutcomes')
      .set({ state, sealedReply })
      .where('shopId', '=', write.shopId)
      .where('keyHash', '=', hashSecret(write.key))
      .execute()
      // The caller still gets the write's own answer.
      .catch((err: unknown) => ctx.log.warn({ err }, 'write outcome not kept'));

  const reply = await run().catch(async (error: unknown) => {
    await end('not_saved');
    throw error;
  });
  const json = JSON.stringify(reply);
  await end(
    'saved',
    json.length > LONGEST_REPLY ? undefined : seal(write.key, json),
  );
  return reply;
}

export async function settleOutcome(
  ctx: Context,
  write: KeyedWrite,
): Promise<WriteOutcome> {
  await claim(ctx, write, 'not_saved');
  const { state, sealedReply, createdAt } = await ctx.db
    .selectFrom('writeOutcomes')
    .selectAll()
    .where('shopId', '=', write.shopId)
    .where('keyHash', '=', hashSecret(write.key))
    .executeTakeFirstOrThrow();
  const age = ctx.now().getTime() - Date.parse(createdAt);
  if (state === 'running' && age > LONGEST_RUN_MS)
    return { state: 'uncertain' };
  return sealedReply
    ? { state, reply: unseal(write.key, sealedReply) }
    : { state };
}
