import type { Feature } from '../../feature';

export const payoutsFeature: Feature = { routes() {} };
