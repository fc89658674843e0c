import { z } from 'zod';

import type { Translator } from '../language/translator';

import type { AnswerReason } from './answer';
import {
  type HandOffPlatform,
  type HandOffTemplates,
  usesBlank,
} from './hand-off';

/** The three card options of the till. */
export const cardOption = z.enum(['tap', 'terminal', 'reader']);
export type CardOption = z.infer<typeof cardOption>;

export const cardOptionName = (i18n: Translator, option: CardOption): string =>
  ({
    tap: i18n.t('Tap to pay'),
    terminal: i18n.t('Terminal'),
    reader: i18n.t('Reader'),
  })[option];

/** How an amount reaches a device, in the order that the owner is offered them. */
export const cardLink = z.enum([
  'stand_in',
  'keyed',
  'hand_off',
  'bridge',
  'direct',
]);
export type CardLink = z.infer<typeof cardLink>;

/** What this phone, tablet or browser can do. */
export interface TillAbilities {
  /** Null where no payment app can be opened. */
  handOffPlatform: HandOffPlatform | null;
  /** True in the phone app, and in no browser. */
  canOpenSockets: boolean;
}

/** Why a till cannot drive a device. */
export type Obstacle =
  | 'phones_only'
  | 'no_template'
  | 'phone_app_only'
  | 'not_paired'
  | 'old_address';

interface LinkedDevice {
  handOff: HandOffTemplates;
  paired: boolean;
  staleAddress: string | null;
}

interface LinkRules {
  options: readonly CardOption[];
  /** A practice shop reaches no real device, and a real shop no stand-in. */
  shops: 'real' | 'practice' | 'both';
  /**
   * Who hears the result first. A till may speak for a device only where it is
   * `till`. With `server`, a request waits there until it is taken, once.
   */
  heardBy: 'cashier' | 'till' | 'server';
  /** The setting that it cannot work without. */
  needs: 'host' | 'handOff' | null;
  /** It shows one amount at a time, is busy until it answers, and has a red key. */
  caisseAp: boolean;
  /** The bridge program takes its requests. */
  bridged: boolean;
  /** It opens another app on this phone, where refunds are typed by hand. */
  opensApp: boolean;
  /** It is played on screen. */
  pretend: boolean;
  /** Why a request that nobody took in time is cancelled. */
  notTaken: AnswerReason;
  obstacle(device: LinkedDevice, till: TillAbilities): Obstacle | null;
}

const plain: LinkRules = {
  options: cardOption.options,
  shops: 'real',
  heardBy: 'till',
  needs: null,
  caisseAp: false,
  bridged: false,
  opensApp: false,
  pretend: false,
  notTaken: 'not_sent',
  obstacle: () => null,
};

/** All that differs between links. Other code asks this table, and names no link. */
export const linkRules: Record<CardLink, LinkRules> = {
  stand_in: { ...plain, shops: 'practice', pretend: true },
  keyed: { ...plain, shops: 'both', heardBy: 'cashier' },
  hand_off: {
    ...plain,
    options: ['tap', 'reader'],
    heardBy: 'server',
    needs: 'handOff',
    opensApp: true,
    obstacle({ handOff }, { handOffPlatform, canOpenSockets }) {
      if (!handOffPlatform) return 'phones_only';
      const template = handOff[handOffPlatform];
      if (!template) return 'no_template';
      // A bare scheme leads to the phone app, never back to a browser.
      const wantsApp = usesBlank(template.link, 'scheme');
      return wantsApp && !canOpenSockets ? 'phone_app_only' : null;
    },
  },
  bridge: {
    ...plain,
    options: ['terminal', 'reader'],
    heardBy: 'server',
    caisseAp: true,
    bridged: true,
    notTaken: 'unreachable',
    obstacle({ paired, staleAddress }) {
      if (!paired) return 'not_paired';
      return staleAddress ? 'old_address' : null;
    },
  },
  direct: {
    ...plain,
    options: ['terminal', 'reader'],
    needs: 'host',
    caisseAp: true,
    obstacle: (_, till) => (till.canOpenSockets ? null : 'phone_app_only'),
  },
};

/** The link of an amount that is typed on the device, whatever the device's own. */
export const TYPED_LINK: CardLink = 'keyed';

export const isTyped = (link: CardLink | null): boolean =>
  linkRules[link ?? TYPED_LINK].heardBy === 'cashier';

export const linksFor = (option: CardOption, practice: boolean): CardLink[] =>
  cardLink.options.filter(link => {
    const { options, shops } = linkRules[link];
    return (
      options.includes(option) && shops !== (practice ? 'real' : 'practice')
    );
  });

export const obstacleOf = (
  device: LinkedDevice & { link: CardLink },
  till: TillAbilities,
): Obstacle | null => linkRules[device.link].obstacle(device, till);

export const obstacleName = (i18n: Translator, obstacle: Obstacle): string =>
  ({
    phones_only: i18n.t('Phones only'),
    no_template: i18n.t('No link for this phone'),
    phone_app_only: i18n.t('Phone app only'),
    not_paired: i18n.t('Not paired yet'),
    old_address: i18n.t('Bridge on the old address'),
  })[obstacle];
