import { createSlice } from '@reduxjs/toolkit';

export const labelsSlice = createSlice({
  name: 'labels',
  initialState: {},
  reducers: {},
});

/** The fields that the device keeps between launches. */
export const savedKeys: string[] = [];
