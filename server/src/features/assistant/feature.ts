import type { Feature } from '../../feature';

export const assistantFeature: Feature = { routes() {} };
