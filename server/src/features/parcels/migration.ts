import type { Migration } from '../../db/migration';

export const parcelsMigration: Migration = () => [];
