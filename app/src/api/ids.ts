import { v7 } from 'uuid';

/** Ids rise with time, which keeps the indexes on them quick to add to. */
export const newId = (): string => v7();
