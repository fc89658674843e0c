import { createSlice } from '@reduxjs/toolkit';

export const paymentSlice = createSlice({
  name: 'payment',
  initialState: {},
  reducers: {},
});

/** The fields that the device keeps between launches. */
export const savedKeys: string[] = [];
