export type CardDevicesParams = {
  CardDevices: undefined;
};
