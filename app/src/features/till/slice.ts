import { createSlice } from '@reduxjs/toolkit';

export const tillSlice = createSlice({
  name: 'till',
  initialState: {},
  reducers: {},
});

/** The fields that the device keeps between launches. */
export const savedKeys: string[] = [];
