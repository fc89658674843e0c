import type { Migration } from '../../db/migration';

export const popUpsMigration: Migration = () => [];
