import type { Feature } from '../../feature';

export const accountingFeature: Feature = { routes() {} };
