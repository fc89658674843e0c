import type { Migration } from '../../db/migration';

export const policeRegisterMigration: Migration = () => [];
