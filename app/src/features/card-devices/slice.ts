import { createSlice } from '@reduxjs/toolkit';

export const cardDevicesSlice = createSlice({
  name: 'cardDevices',
  initialState: {},
  reducers: {},
});

/** The fields that the device keeps between launches. */
export const savedKeys: string[] = [];
