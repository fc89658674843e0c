import type { Feature } from '../../feature';

export const itemsFeature: Feature = { routes() {} };
