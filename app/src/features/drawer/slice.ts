import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CloseRequest } from '@consign/domain/drawer/schemas';

/** A count under way, with the `seq` of the drawer that is being counted. */
export interface CountDraft {
  /** The shop's day. Another day's count is of no use. */
  day: string;
  values: CloseRequest;
}

export const drawerSlice = createSlice({
  name: 'drawer',
  initialState: { draft: null as CountDraft | null },
  reducers: {
    countChanged(state, { payload }: PayloadAction<CountDraft | null>) {
      state.draft = payload;
    },
  },
});

export const { countChanged } = drawerSlice.actions;

/** The fields that the device keeps between launches. */
export const savedKeys: string[] = ['draft'];
