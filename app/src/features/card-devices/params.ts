import type { CardOption } from '@consign/domain/card-devices/links';

export type CardDevicesParams = {
  CardDevices: undefined;
  UnmatchedApprovals: undefined;
  CardDevice: { id: string };
  /** `deviceId` to edit a device, or `method` to add one. */
  CardDeviceForm: { deviceId?: string; method?: CardOption } | undefined;
};
