import { createSlice } from '@reduxjs/toolkit';

export const findSlice = createSlice({
  name: 'find',
  initialState: {},
  reducers: {},
});

/** The fields that the device keeps between launches. */
export const savedKeys: string[] = [];
