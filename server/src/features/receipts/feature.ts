import type { Feature } from '../../feature';

export const receiptsFeature: Feature = { routes() {} };
