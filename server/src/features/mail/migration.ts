import type { Migration } from '../../db/migration';

export const mailMigration: Migration = () => [];
