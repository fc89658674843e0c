import type { Migration } from '../../db/migration';

export const receiptsMigration: Migration = () => [];
