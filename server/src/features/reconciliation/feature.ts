import type { Feature } from '../../feature';

export const reconciliationFeature: Feature = { routes() {} };
