import { askTerminal } from '@consign/caisse-ap/client';
import type { Connect } from '@consign/caisse-ap/line';

import { type DeviceLink, notSent, unknown } from '../flow/device-link';

/** Caisse-AP over the phone's own socket. */
export const createDirectLink = (connect: Connect): DeviceLink => ({
  ask({ device, action, amount }, report) {
    if (!device) return report.answered(notSent('not_sent'));
    const { host, port, tillNumber, lineEnding } = device;
    void askTerminal(
      connect,
      { host, port },
      { action, amount, tillNumber, lineEnding },
      { onSent: report.sent, stillWanted: report.stillWanted },
    ).then(report.answered);
  },
  // The socket died with the app, and the protocol has no status query.
  resume: (_, report) => report.answered(unknown('link_lost')),
});
