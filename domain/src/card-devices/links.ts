import { z } from 'zod';

import { badInput, forbidden } from '../api/refusal';

/** The three card options of the till. */
export const cardOption = z.enum(['tap', 'terminal', 'reader']);
export type CardOption = z.infer<typeof cardOption>;

/**
 * How an amount reaches a device. `direct` and `bridge` both speak Caisse-AP:
 * from the phone app itself, or through the bridge program.
 */
export const cardLink = z.enum([
  'keyed',
  'hand_off',
  'direct',
  'bridge',
  'stand_in',
]);
export type CardLink = z.infer<typeof cardLink>;

export const cardOptionNames: Record<CardOption, string> = {
  tap: 'Tap to pay',
  terminal: 'Terminal',
  reader: 'Reader',
};

const REAL_LINKS: Record<CardOption, CardLink[]> = {
  tap: ['keyed', 'hand_off'],
  terminal: ['keyed', 'bridge', 'direct'],
  reader: ['keyed', 'hand_off', 'bridge', 'direct'],
};

/** A practice shop reaches no real device, and a real shop no stand-in. */
export const linksFor = (option: CardOption, practice: boolean): CardLink[] =>
  practice ? ['stand_in', 'keyed'] : REAL_LINKS[option];

export function assertLinkAllowed(
  { method, link }: { method: CardOption; link: CardLink },
  practice: boolean,
): void {
  if (linksFor(method, practice).includes(link)) return;
  if (practice) throw forbidden('A practice shop cannot reach a real device.');
  if (link === 'stand_in') {
    throw forbidden('Pretend devices exist only in a practice shop.');
  }
  throw badInput(`${cardOptionNames[method]} cannot be linked this way.`);
}

/** Such a device shows one amount at a time, so it is busy until it answers. */
export const speaksCaisseAp = (link: CardLink): boolean =>
  link === 'direct' || link === 'bridge';
