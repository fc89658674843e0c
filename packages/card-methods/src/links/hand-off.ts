import { isRefusal } from '@consign/domain/api/refusal';
import {
  callbackKind,
  handOffLink,
  type HandOffPlatform,
} from '@consign/domain/card-devices/hand-off';
import { startHandOff } from '@consign/domain/card-devices/routes';

import type { CardRequest } from '../card-method';
import type { Callback } from '../flow/answer-outbox';
import {
  type DeviceLink,
  type LinkReport,
  notSent,
  unknown,
} from '../flow/device-link';
import type { ServerCall } from '../flow/server-call';

export interface PaymentApp {
  platform: HandOffPlatform | null;
  callbackBase(): string;
  /** Rejects if no app takes the link. */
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
    const { platform } = app;
    const template = platform && request.device?.handOff[platform];
    if (!template) return report.answered(notSent('not_sent'));

    const { amount, paymentId } = request;
    const { token } = await call(startHandOff, {
      params: { id: paymentId },
      body: { platform },
    });
    if (!report.stillWanted()) return;
    const callbackBase = app.callbackBase();
    const back = app.untilBack();
    await app.open(
      handOffLink(template, { amount, paymentId, token, callbackBase }),
    );
    report.sent();
    report.watchServer();
    back.then(() => giveUpSoon(report));
  }

  function resume(_: CardRequest, report: LinkReport) {
    report.sent();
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

/** Reads `consigntill://hand-off/TOKEN/KIND?QUERY`; null for any other link. */
export function readCallbackLink(link: string): Callback | null {
  const [, token, named, query = ''] =
    /^consigntill:\/+hand-off\/([\w.-]+)\/(\w+)\/?(?:\?([^#]*))?/.exec(link) ??
    [];
  const { data: kind } = callbackKind.safeParse(named);
  return token && kind ? { token, kind, query } : null;
}
