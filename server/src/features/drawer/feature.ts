import type { Feature } from '../../feature';

export const drawerFeature: Feature = { routes() {} };
