import type { Migration } from '../../db/migration';

export const cardDevicesMigration: Migration = () => [];
