import { hash, randomBytes } from 'node:crypto';

/** 256 random bits, safe in a URL. */
const newSecret = (): string => randomBytes(32).toString('base64url');

/** Tokens and codes are stored only as this. They are random, so it can be fast. */
export const hashSecret = (secret: string): string =>
  hash('sha256', secret, 'base64url');

/** A token names its shop, so that looking it up needs that shop's rows alone. */
export const newShopToken = (shopId: string): string =>
  `${shopId}.${newSecret()}`;

export const shopOfToken = (token: string): string => token.slice(0, 36);
