import type { Feature } from '../../feature';

export const popUpsFeature: Feature = { routes() {} };
