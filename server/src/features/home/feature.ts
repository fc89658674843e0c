import type { Feature } from '../../feature';

export const homeFeature: Feature = { routes() {} };
