export type CardDevicesTables = object;
