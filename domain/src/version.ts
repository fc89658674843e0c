import manifest from '../package.json' with { type: 'json' };

/** As receipts, archives and Settings name it. */
export const SOFTWARE = `Consign Till ${manifest.version}`;
