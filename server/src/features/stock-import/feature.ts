import type { Feature } from '../../feature';

export const stockImportFeature: Feature = { routes() {} };
