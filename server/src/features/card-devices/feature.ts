import type { Feature } from '../../feature';

export const cardDevicesFeature: Feature = { routes() {} };
