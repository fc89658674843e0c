const VERSIONS_PER_ERA = 1_000_000_000;

/**
 * A cursor is a shop's `version` within an era. Restoring a backup starts a new
 * era, since the versions that were lost will be given again to other changes.
 */
export const cursorAt = (era: number, version: number): number =>
  era * VERSIONS_PER_ERA + version;

export const versionOf = (cursor: number): number => cursor % VERSIONS_PER_ERA;

/** Chosen at random, since one backup may be restored more than once. */
export const ERAS = 9_000_000;
