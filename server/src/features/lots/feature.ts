import type { Feature } from '../../feature';

export const lotsFeature: Feature = { routes() {} };
