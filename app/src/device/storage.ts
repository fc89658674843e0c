/** Why a browser will not let the app open its database. */
export type StorageBlock = 'insecure' | 'unsupported' | 'otherTab';

/** Resolves once the database can be opened, which on a phone is always. */
export const claimStorage = async (
  _onBlocked: (block: StorageBlock) => void,
): Promise<void> => {};

/** Asks the tab that holds the database to let go of it. */
export const takeOverStorage = (): void => {};

/** Asks the system not to clear the app's data when space runs low. */
export const protectStorage = (): void => {};
