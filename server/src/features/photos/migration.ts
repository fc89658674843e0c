import type { Migration } from '../../db/migration';

export const photosMigration: Migration = () => [];
