import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  defaultLabelFormat,
  type LabelFormatId,
} from '@consign/documents/labels/formats';

interface LabelsState {
  format: LabelFormatId;
}

const initialState: LabelsState = { format: defaultLabelFormat };

export const labelsSlice = createSlice({
  name: 'labels',
  initialState,
  reducers: {
    formatChosen(state, { payload }: PayloadAction<LabelFormatId>) {
      state.format = payload;
    },
  },
});

export const { formatChosen } = labelsSlice.actions;

/** The fields that the device keeps between launches. */
export const savedKeys: (keyof LabelsState)[] = ['format'];
