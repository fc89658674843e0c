import type { Feature } from '../../feature';

export const consignorsFeature: Feature = { routes() {} };
