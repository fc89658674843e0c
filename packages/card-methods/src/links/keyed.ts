import type { DeviceLink } from '../flow/device-link';

/** The cashier types the amount on the device, and gives the answer by hand. */
export const keyedLink: DeviceLink = {
  ask: (_, report) => report.sent(),
  resume: (_, report) => report.sent(),
};
