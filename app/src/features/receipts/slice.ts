import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { defaultPrinter, type PrinterSettings } from './printer';

export const receiptsSlice = createSlice({
  name: 'receipts',
  initialState: {
    printer: defaultPrinter,
    /** The last sale or refund that printed by itself. */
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

interface PrinterSource {
  receipts: { printer: PrinterSettings };
  session: { account: { shop: { practice: boolean } } | null };
}

/** This till's printer. A practice shop never reaches a real one. */
export const tillPrinter = createSelector(
  (state: PrinterSource) => state.receipts.printer,
  (state: PrinterSource) => state.session.account?.shop.practice,
  (printer, practice): PrinterSettings =>
    practice ? { ...printer, via: 'system' } : printer,
);

/** The fields that the device keeps between launches. */
export const savedKeys: string[] = ['printer', 'lastServedId'];
