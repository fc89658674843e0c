import { MAX_CENTS } from '@consign/domain/api/fields';
import type {
  CardAction,
  CardDetails,
  DeviceAnswer,
} from '@consign/domain/card-devices/answer';

import { type Field, readFields } from './fields';
import { ACTION_CODES, EURO } from './request';

const DONE = '10';
const NOT_DONE = '01';
const ACKNOWLEDGED = '11';
const AUTHORISED = '01';

/** By the first two characters of `AF`. */
const NOT_PAID: [reasons: string[], answer: DeviceAnswer][] = [
  [['04', '05'], { status: 'declined' }],
  [['06', '07', '08', '11'], { status: 'cancelled', reason: 'stopped' }],
  [['09', '10', '12', '13'], { status: 'cancelled', reason: 'set_up' }],
];

const DECIDING_TAGS = ['AE', 'AF', 'CB', 'CD', 'CE'];
const UNCLEAR: DeviceAnswer = { status: 'unknown', reason: 'unclear' };

/** The one message that is more than an acknowledgement, if it is sound. */
function finalMessage(fields: readonly Field[]): Map<string, string> | null {
  let message: Map<string, string> | null = null;
  for (const [tag, value] of fields) {
    if (tag === 'CZ') {
      if (message && message.get('AE') !== ACKNOWLEDGED) return null;
      message = new Map();
    }
    if (!message) return null;
    const earlier = message.get(tag) ?? value;
    if (earlier !== value && DECIDING_TAGS.includes(tag)) return null;
    message.set(tag, value);
  }
  return message;
}

/** Anything longer than twelve characters could be a card's number. */
const shortCode = (value = '') => /^[ -~]{1,12}$/.exec(value.trim())?.[0];

const ENTRIES = new Map<string | undefined, CardDetails['entry']>([
  ['1', 'chip'],
  ['2', 'contactless'],
]);

const cardIn = (message: Map<string, string>): CardDetails => ({
  authorisation: shortCode(message.get('AC')),
  contract: shortCode(message.get('CG')),
  entry: ENTRIES.get(message.get('CI')),
  lastFour: /\d{4}$/.exec(message.get('AA')?.trim() ?? '')?.[0],
});

/** What all the text received so far says. Anything in doubt is `unknown`. */
export function readAnswer(received: string, action: CardAction): DeviceAnswer {
  const { fields, rest } = readFields(received);
  const message = rest === 'none' ? finalMessage(fields) : null;
  if (!message) return UNCLEAR;

  const card = cardIn(message);
  const reason = message.get('AF')?.slice(0, 2);
  if (message.get('AE') === NOT_DONE) {
    const known = NOT_PAID.find(([reasons]) => reasons.includes(reason ?? ''));
    return known ? { ...known[1], card } : UNCLEAR;
  }

  const amount = Number(/^\d{1,12}$/.exec(message.get('CB') ?? '')?.[0]);
  const paid =
    message.get('AE') === DONE &&
    (reason === undefined || reason === AUTHORISED) &&
    message.get('CD') === ACTION_CODES[action] &&
    message.get('CE') === EURO &&
    amount > 0 &&
    amount <= MAX_CENTS;
  return paid ? { status: 'paid', amount, card } : UNCLEAR;
}
