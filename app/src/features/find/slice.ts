import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MOST_RECENTS = 6;

export const findSlice = createSlice({
  name: 'find',
  initialState: { recents: [] as string[] },
  reducers: {
    /** A search that led somewhere. */
    searchUsed(state, { payload }: PayloadAction<string>) {
      const others = state.recents.filter(text => text !== payload);
      state.recents = [payload, ...others].slice(0, MOST_RECENTS);
    },
    recentsCleared(state) {
      state.recents = [];
    },
  },
});

export const { searchUsed, recentsCleared } = findSlice.actions;

/** The fields that the device keeps between launches. */
export const savedKeys: string[] = ['recents'];
