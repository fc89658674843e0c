import type { Migration } from '../../db/migration';

export const consignorsMigration: Migration = () => [];
