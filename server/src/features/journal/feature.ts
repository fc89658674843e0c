import type { Feature } from '../../feature';

export const journalFeature: Feature = { routes() {} };
