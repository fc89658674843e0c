import type { Migration } from '../../db/migration';

export const lotsMigration: Migration = () => [];
