export interface Carrier {
  name: string;
  /** How it is written in a notice. */
  mention: RegExp;
  /** Domains that its notices come from. */
  domains: string[];
  /** A tracking number that needs no label to be recognized. */
  ownFormat?: RegExp;
  /** What a labelled number must look like. */
  format: RegExp;
}

export const carriers: Carrier[] = [
  {
    name: 'Mondial Relay',
    mention: /mondial[ -]?relay/i,
    domains: ['mondialrelay.fr', 'mondialrelay.com', 'mondialrelay.be'],
    format: /^\d{8,12}$/,
  },
  {
    name: 'Relais Colis',
    mention: /relais[ -]?colis/i,
    domains: ['relaiscolis.com'],
    format: /^[A-Z0-9]{10,18}$/,
  },
  {
    name: 'Chronopost',
    mention: /chronopost|shop2shop/i,
    domains: ['chronopost.fr'],
    ownFormat: /\b[A-Z]{2}\d{9}[A-Z]{2}\b/,
    format: /^[A-Z0-9]{13,15}$/,
  },
  {
    name: 'Colissimo',
    mention: /colissimo/i,
    domains: ['colissimo.fr', 'laposte.fr', 'laposte.info'],
    ownFormat: /\b(?:\d[A-Z]\d{11}|[A-Z]{2}\d{9}FR)\b/,
    format: /^[A-Z0-9]{11,15}$/,
  },
  {
    name: 'UPS',
    mention: /\bUPS\b/,
    domains: ['ups.com'],
    ownFormat: /\b1Z[A-Z0-9]{16}\b/,
    format: /^1Z[A-Z0-9]{16}$/,
  },
  {
    name: 'DHL',
    mention: /\bDHL\b/i,
    domains: ['dhl.com', 'dhl.fr', 'dhl.de', 'dhl.co.uk'],
    ownFormat: /\b(?:JJD|JVGL)\d{10,22}\b/,
    format: /^(?:\d{10,20}|[A-Z0-9]{12,26})$/,
  },
  {
    name: 'DPD',
    mention: /\bDPD\b/i,
    domains: ['dpd.fr', 'dpd.com', 'dpd.co.uk', 'dpd.de'],
    format: /^\d{12,18}[A-Z]?$/,
  },
];

/** Only mail that holds one of these is fetched. */
export const carrierSearchWords = [
  ...carriers.map(({ name }) => name),
  'mondialrelay',
  'relaiscolis',
];
