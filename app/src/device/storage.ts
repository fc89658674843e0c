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

/** Whether the system has promised that, which a phone's always has. */
export const isStorageProtected = async (): Promise<boolean> => true;

/** Keeps a shop's count of unsent changes apart from its database, to tell what was lost with it. */
export const noteUnsentCount = (_shopId: string, _count: number): void => {};

export const lastUnsentCount = (_shopId: string): number => 0;
