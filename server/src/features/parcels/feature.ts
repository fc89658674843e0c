import type { Feature } from '../../feature';

export const parcelsFeature: Feature = { routes() {} };
