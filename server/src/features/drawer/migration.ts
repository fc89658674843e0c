import type { Migration } from '../../db/migration';

export const drawerMigration: Migration = () => [];
