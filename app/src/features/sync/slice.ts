import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { filesLost } from '@app/features/session/slice';

export interface SyncState {
  /** Writes not sent yet, and writes that the server turned down. */
  waiting: number;
  refused: number;
  /** Among the refused: what the server lost in a restore, and this device holds. */
  offered: number;
  clashes: number;
  lostSales: number;
  /** What the device's clock lacks, in milliseconds. */
  clockOffset: number;
  inMemory: boolean;
  /** Until the user has read that the browser removed the shop's files: the unsent changes that went with them. */
  lostChanges: number | null;
  /** In percent, while a download takes several pages. */
  progress: number | null;
  /** False until the device holds the whole shop; null while that is not known. */
  filled: boolean | null;
  /** Some of what is in stock has come, and more is to follow. */
  stockIsPartial: boolean;
  syncedAt: string | null;
  /** Why the last sync failed, other than for want of a connection. */
  problem: string | null;
}

const initialState: SyncState = {
  waiting: 0,
  refused: 0,
  offered: 0,
  clashes: 0,
  lostSales: 0,
  clockOffset: 0,
  inMemory: false,
  lostChanges: null,
  progress: null,
  filled: null,
  stockIsPartial: false,
  syncedAt: null,
  problem: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncChanged(state, { payload }: PayloadAction<Partial<SyncState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(filesLost, (state, { payload: changes }) => {
      state.lostChanges = Math.max(state.lostChanges ?? 0, changes);
    }),
});

export const { syncChanged } = syncSlice.actions;

export const savedKeys: (keyof SyncState)[] = ['syncedAt', 'lostChanges'];
