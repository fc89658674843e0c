import { expect, it } from 'vitest';

import { defaultSettings } from '@consign/domain/accounts/schemas';

import { dayReportSlip, runningReportSlip } from './day-report';

const shop = { ...defaultSettings, name: 'Second Spring', practice: false };
const report = {
  seq: 12,
  openedAt: '2027-01-05T09:00:00.000Z',
  openingFloat: 5000,
  salesCount: 3,
  sales: 20_000,
  refunds: 1500,
  vat: 2100,
  vouchers: { giftCards: 5000, deposits: 0 },
  methods: [
    { method: 'cash', taken: 8000, givenBack: 1500 },
    { method: 'reader', taken: 12_000, givenBack: 0 },
  ],
  moves: [{ kind: 'out', amount: -450, reason: 'Stamps' }],
  expectedCash: 11_050,
  grandTotal: 987_650,
};
const close = {
  report,
  closedAt: '2027-01-05T18:05:00.000Z',
  userName: 'Sam',
  countedCash: 11_000,
  difference: -50,
  floatLeft: 5000,
  count: [],
  note: '',
  unsettledCount: 0,
};

const pairs = slip =>
  Object.fromEntries(slip.blocks.map(({ left, right }) => [left, right]));

it('prints a close in the shop’s language and time', () => {
  const slip = dayReportSlip(close, { ...shop, language: 'fr' });
  expect(slip.title).toBe('Clôture de caisse 12');
  expect(pairs(slip)).toMatchObject({
    Clôture: '05/01/2027 19:05',
    'Ventes nettes': '185,00\u00a0€',
    Espèces: '65,00\u00a0€',
    'Sorties de caisse': '−4,50\u00a0€',
    Écart: '−0,50\u00a0€',
  });
});

it('prints the open drawer with no count', () => {
  const shown = pairs(runningReportSlip(report, shop, close.closedAt));
  expect(shown['Expected cash']).toBe('€110.50');
  expect(shown['Gift cards sold']).toBe('€50.00');
  expect(shown).not.toHaveProperty('Deposits taken');
  expect(shown).not.toHaveProperty('Counted cash');
});
