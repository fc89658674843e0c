import { isRefusal } from '@consign/domain/api/refusal';
import {
  handOffLink,
  type HandOffPlatform,
  type TillKind,
} from '@consign/domain/card-devices/hand-off';
import { startHandOff } from '@consign/domain/card-devices/routes';

import type { CardRequest } from '../card-method';
import {
  type DeviceLink,
  type LinkReport,
  notSent,
  unknown,
} from '../flow/device-link';
import type { ServerCall } from '../flow/server-call';

export interface PaymentApp {
  platform: HandOffPlatform | null;
  till: TillKind;
  server(): string;
  /**
   * Resolves once another app has taken the link. If none does, the phone app
   * rejects; a browser cannot tell, and never resolves.
   */
  open(link: string): Promise<void>;
  /** Resolves when the till is next in front again. */
  untilBack(): Promise<void>;
}

/** Coming back and the callback arrive together, in either order. */
const CALLBACK_GRACE_MS = 2500;

/** Opens the shop's own payment app, which answers by a link of ours. */
export function createHandOffLink(
  call: ServerCall,
  app: PaymentApp,
  graceMs = CALLBACK_GRACE_MS,
): DeviceLink {
  const giveUpSoon = (report: LinkReport) =>
    setTimeout(() => {
      if (report.stillWanted()) report.answered(unknown('no_answer'));
    }, graceMs);

  async function handOff(request: CardRequest, report: LinkReport) {
    const { platform, till } = app;
    const template = platform && request.device?.handOff[platform];
    if (!template) return report.answered(notSent('not_sent'));

    const { amount, paymentId } = request;
    const { token } = await call(startHandOff, {
      params: { id: paymentId },
      body: { platform, till },
    });
    if (!report.stillWanted()) return;
    const server = app.server();
    const back = app.untilBack();
    // Before the app opens, since one beside the till never hides it.
    report.watchServer();
    await app.open(
      handOffLink(template, { amount, paymentId, token, server, till }),
    );
    report.sent();
    await back;
    giveUpSoon(report);
  }

  function resume(_: CardRequest, report: LinkReport) {
    report.watchServer();
    giveUpSoon(report);
  }

  return {
    ask(request, report) {
      handOff(request, report).catch(error =>
        isRefusal(error, 'already_sent')
          ? resume(request, report)
          : report.answered(notSent('unreachable')),
      );
    },
    resume,
  };
}
