import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CardOption } from '@consign/domain/card-devices/links';
import type { CardDevice } from '@consign/domain/card-devices/schemas';

type Code = Pick<CardDevice, 'pairingCode' | 'pairingExpiresAt'>;

interface CardDevicesState {
  /** This till's device for each option. Null means typing the amount by hand. */
  chosen: Partial<Record<CardOption, string | null>>;
  /** The server shows a pairing code once, so the latest are held here. */
  codes: Record<string, Code>;
}

const initialState: CardDevicesState = { chosen: {}, codes: {} };

export const cardDevicesSlice = createSlice({
  name: 'cardDevices',
  initialState,
  reducers: {
    deviceChosen(
      state,
      { payload }: PayloadAction<{ option: CardOption; id: string | null }>,
    ) {
      state.chosen[payload.option] = payload.id;
    },
    codeMade(state, { payload }: PayloadAction<Code & { id: string }>) {
      const { id, pairingCode, pairingExpiresAt } = payload;
      state.codes[id] = { pairingCode, pairingExpiresAt };
    },
  },
});

export const { deviceChosen, codeMade } = cardDevicesSlice.actions;

/** The fields that the device keeps between launches. */
export const savedKeys: string[] = ['chosen'];
