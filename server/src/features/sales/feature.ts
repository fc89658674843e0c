import type { Feature } from '../../feature';

export const salesFeature: Feature = { routes() {} };
