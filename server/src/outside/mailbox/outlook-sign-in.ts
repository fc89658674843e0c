import { z } from 'zod';

import { parcelsReasons } from '@consign/domain/parcels/reasons';

import { SignInRefused } from './mailbox';

/** The operator's app registration with Microsoft. */
export interface OutlookApp {
  loginUrl: string;
  clientId: string;
}

const SCOPE = 'https://outlook.office.com/IMAP.AccessAsUser.All offline_access';

const deviceCodeReply = z.object({
  device_code: z.string(),
  user_code: z.string(),
  verification_uri: z.url({ protocol: /^https?$/ }),
  interval: z.number().default(5),
});
const tokenReply = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
});
const errorReply = z.object({ error: z.string() });

export type DeviceCode = z.infer<typeof deviceCodeReply>;
export type Tokens = z.infer<typeof tokenReply>;

const refusals = new Map([
  ['authorization_declined', parcelsReasons.declined()],
  ['access_denied', parcelsReasons.declined()],
  ['expired_token', parcelsReasons.codeExpired()],
  ['bad_verification_code', parcelsReasons.codeUnknown()],
  ['invalid_grant', parcelsReasons.signInEnded()],
  ['interaction_required', parcelsReasons.signInEnded()],
  ['invalid_client', parcelsReasons.clientRefused()],
  ['unauthorized_client', parcelsReasons.clientRefused()],
]);

async function post(
  app: OutlookApp,
  path: string,
  fields: Record<string, string>,
  stop: AbortSignal,
): Promise<unknown> {
  const response = await fetch(`${app.loginUrl}/oauth2/v2.0/${path}`, {
    method: 'POST',
    body: new URLSearchParams({ client_id: app.clientId, ...fields }),
    redirect: 'error',
    signal: stop,
  });
  const reply: unknown = await response.json();
  const error = errorReply.safeParse(reply).data?.error ?? '';
  const refusal = refusals.get(error);
  if (refusal) throw new SignInRefused(refusal);
  return reply;
}

/** Starts the OAuth device-code flow (RFC 8628). */
export async function askDeviceCode(
  app: OutlookApp,
  stop: AbortSignal,
): Promise<DeviceCode> {
  return deviceCodeReply.parse(
    await post(app, 'devicecode', { scope: SCOPE }, stop),
  );
}

export async function pollDeviceCode(
  app: OutlookApp,
  deviceCode: string,
  stop: AbortSignal,
): Promise<Tokens | 'authorization_pending' | 'slow_down'> {
  const fields = {
    grant_type: 'urn:ietf:params:oauth:grant-type:device_code',
    device_code: deviceCode,
  };
  const reply = await post(app, 'token', fields, stop);
  const error = errorReply.safeParse(reply).data?.error;
  return error === 'authorization_pending' || error === 'slow_down'
    ? error
    : tokenReply.parse(reply);
}

export async function refreshTokens(
  app: OutlookApp,
  refreshToken: string,
  stop: AbortSignal,
): Promise<Tokens> {
  const fields = {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
    scope: SCOPE,
  };
  return tokenReply.parse(await post(app, 'token', fields, stop));
}
