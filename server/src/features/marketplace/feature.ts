import type { Feature } from '../../feature';

export const marketplaceFeature: Feature = { routes() {} };
