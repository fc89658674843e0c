import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { defaultPrinter, type PrinterSettings } from './printer';

export const receiptsSlice = createSlice({
  name: 'receipts',
  initialState: {
    printer: defaultPrinter,
    /** The last sale or refund that opened the drawer and printed by itself. */
    lastServedId: null as string | null,
  },
  reducers: {
    printerChanged(
      state,
      { payload }: PayloadAction<Partial<PrinterSettings>>,
    ) {
      Object.assign(state.printer, payload);
    },
    served(state, { payload }: PayloadAction<string>) {
      state.lastServedId = payload;
    },
  },
});

export const { printerChanged, served } = receiptsSlice.actions;

/** The fields that the device keeps between launches. */
export const savedKeys: string[] = ['printer', 'lastServedId'];
