import type { Migration } from '../../db/migration';

export const bridgeMigration: Migration = () => [];
