import type { Migration } from '../../db/migration';

export const marketplaceMigration: Migration = () => [];
