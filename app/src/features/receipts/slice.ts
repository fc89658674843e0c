import { createSlice } from '@reduxjs/toolkit';

export const receiptsSlice = createSlice({
  name: 'receipts',
  initialState: {},
  reducers: {},
});

/** The fields that the device keeps between launches. */
export const savedKeys: string[] = [];
