import type { DeviceLink } from '../flow/device-link';

/** Saving the payment queued it for the bridge, which answers the server. */
export const bridgeLink: DeviceLink = {
  timedByServer: true,
  ask: (_, report) => report.watchServer(),
  resume: (_, report) => report.watchServer(),
};
