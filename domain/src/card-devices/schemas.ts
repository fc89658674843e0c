import { z } from 'zod';

import { cents, id, instant, percent, requiredText, text } from '../api/fields';
import { paymentStatus, sale } from '../sales/schemas';

import { isHost } from './address';
import { answerReason, cardDetails } from './answer';
import { handOffTemplate, storedTemplates } from './hand-off';
import { callbackResult } from './hand-off-answer';
import { cardLink, cardOption } from './links';

export const MAX_CARD_DEVICES = 100;
export const DEFAULT_TERMINAL_PORT = 8888;

const PORT_HELP = /* i18n */ 'Enter a number from 1 to 65535';
const TILL_HELP = /* i18n */ 'Enter a number from 1 to 99';

/** What the owner sets, and can change later. */
export const deviceSettings = z.object({
  name: requiredText(60),
  feePercent: percent,
  feeFixed: cents.max(10_000, /* i18n */ 'Cannot be above €100'),
  /**
   * The terminal's address on the shop's network. The phone app dials it, and
   * it fills in the bridge's command. The server never does.
   */
  host: text(253).refine(
    host => host === '' || isHost(host),
    /* i18n */ 'Enter an address such as 192.168.1.50',
  ),
  port: z.int(PORT_HELP).min(1, PORT_HELP).max(65_535, PORT_HELP),
  tillNumber: z.int(TILL_HELP).min(1, TILL_HELP).max(99, TILL_HELP),
  lineEnding: z.boolean(),
  handOff: z
    .object({ ios: handOffTemplate, android: handOffTemplate })
    .partial(),
});
export type DeviceSettings = z.infer<typeof deviceSettings>;

export const defaultDeviceSettings: Omit<DeviceSettings, 'name'> = {
  feePercent: 0,
  feeFixed: 0,
  host: '',
  port: DEFAULT_TERMINAL_PORT,
  tillNumber: 1,
  lineEnding: false,
  handOff: {},
};

export const newCardDevice = deviceSettings.partial().extend({
  id,
  name: deviceSettings.shape.name,
  method: cardOption,
  link: cardLink,
});
export type NewCardDevice = z.infer<typeof newCardDevice>;

export const deviceChanges = deviceSettings
  .extend({ link: cardLink })
  .partial();
export type DeviceChanges = z.infer<typeof deviceChanges>;

/** The last "Try it" with a payment app. */
export const handOffTrial = z.object({
  startedAt: instant,
  /** Null until the app calls back. */
  result: callbackResult.nullable(),
});

export const cardDevice = deviceSettings.extend({
  id,
  // An earlier release accepted some that are now refused.
  host: z.string(),
  handOff: storedTemplates,
  method: cardOption,
  link: cardLink,
  /** Whether its bridge is running. Other links need none, and give true. */
  online: z.boolean(),
  /** Whether a bridge has used its code. Other links give true. */
  paired: z.boolean(),
  /** Its newest pairing code is unused, so any bridge that runs is an older one. */
  codeUnused: z.boolean(),
  /** Where its bridge sends amounts, if that is no longer its address. It takes none then. */
  staleAddress: z.string().nullable(),
  trial: handOffTrial.nullable(),
  /** The payment that it may still be showing, which makes it busy. */
  busyWith: z.object({ paymentId: id, saleId: id, amount: cents }).nullable(),
  /** Only in the reply that makes the code. */
  pairingCode: z.string().optional(),
  pairingExpiresAt: instant.optional(),
});
export type CardDevice = z.infer<typeof cardDevice>;

/**
 * `waiting` for the bridge or the till to take it; `handed` over, at most
 * once; `sent` to the terminal; `ended`, answered or withdrawn.
 */
const requestStage = z.enum(['waiting', 'handed', 'sent', 'ended']);
export type RequestStage = z.infer<typeof requestStage>;

/** How a payment, refund or return on a device is getting on. */
export const cardProgress = z.object({
  /** Differs whenever anything below does. */
  version: z.string(),
  saleId: id,
  stage: requestStage,
  /** The payment's own status, as on its sale. */
  status: paymentStatus,
  reason: answerReason.nullable(),
  /** What a payment app last said, in its own words. */
  words: z.string(),
  card: cardDetails,
  deviceOnline: z.boolean(),
  sale,
});
export type CardProgress = z.infer<typeof cardProgress>;
