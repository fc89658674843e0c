import { confirm } from '@app/components/Dialog/dialogs';
import { toast } from '@app/components/Toast/toast';

import { tellOfLateAnswer } from './late-answers';

jest.mock('@app/components/Dialog/dialogs', () => ({
  confirm: jest.fn(async () => false),
}));
jest.mock('@app/components/Toast/toast', () => ({ toast: jest.fn() }));

const tappedAsAccepted = check => ({
  id: 'sale',
  status: 'paid',
  toReturn: 0,
  lines: [{ title: 'Wool coat' }],
  vouchers: [],
  payments: [
    { id: 'card', kind: 'payment', status: 'paid', amount: 2500, check },
  ],
  refunds: [],
  returns: [],
});
const declined = { status: 'declined', amount: 2500 };
const approved = { status: 'paid', amount: 2500 };

test.each([
  [null, declined, ['did not accept €25.00']],
  [null, { ...approved, amount: 250 }, ['did not accept €25.00']],
  [null, approved, ['it accepted €25.00']],
  [declined, approved, ['it accepted €25.00']],
  [declined, declined, []],
])('from %j to %j, the cashier is told %j', (before, after, told) => {
  jest.clearAllMocks();
  tellOfLateAnswer(tappedAsAccepted(before), tappedAsAccepted(after));
  expect([
    ...confirm.mock.calls.map(([{ message }]) => message),
    ...toast.mock.calls.map(([message]) => message),
  ]).toEqual(told.map(words => expect.stringContaining(words)));
});
