import type {
  CardAction,
  TerminalRequest,
} from '@consign/domain/card-devices/answer';

import { toLatin1, writeFields } from './fields';

const VERSION = '0300';
export const EURO = '978';
export const ACTION_CODES: Record<CardAction, string> = {
  debit: '0',
  refund: '1',
};

/** Twelve characters that name the till's publisher. */
const PUBLISHER = '012345678901';

/** Only the required fields: optional ones have broken real terminals. */
export function encodeRequest(request: TerminalRequest): Uint8Array {
  const message = writeFields([
    ['CZ', VERSION],
    ['CJ', PUBLISHER],
    ['CA', String(request.tillNumber).padStart(2, '0')],
    ['CB', String(request.amount).padStart(2, '0')],
    ['CD', ACTION_CODES[request.action]],
    ['CE', EURO],
  ]);
  return toLatin1(request.lineEnding ? `${message}\r\n` : message);
}
