import type { Migration } from '../../db/migration';

export const itemsMigration: Migration = () => [];
