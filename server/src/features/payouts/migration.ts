import type { Migration } from '../../db/migration';

export const payoutsMigration: Migration = () => [];
