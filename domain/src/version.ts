import manifest from '../package.json' with { type: 'json' };

export const VERSION: string = manifest.version;

/** As receipts, archives and Settings name it. */
export const SOFTWARE = `Consign Till ${VERSION}`;
