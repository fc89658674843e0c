import type { Feature } from '../../feature';

export const policeRegisterFeature: Feature = { routes() {} };
