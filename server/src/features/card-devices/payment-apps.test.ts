import { describe, expect, test } from 'vitest';

import { handOffLink } from '@consign/domain/card-devices/hand-off';
import { readCallbackLink } from '@consign/domain/card-devices/hand-off-answer';
import { pastedSetup } from '@consign/domain/card-devices/setup-line';

import { cardShop } from '../../../test/card-shop';
import { guideLines } from '../../../test/guide-lines';
import { ok, testServer } from '../../../test/test-server';

// Each line of the guide, against an app that reads links and answers as its maker documents.

const server = testServer();
const SERVER = 'https://till.example';
const KEY = 'key_A-1';

const parameters = link => Object.fromEntries(new URL(link).searchParams);
const square = name => `com.squareup.pos.${name}`;

const apps = {
  'SumUp on ios': {
    takes(link) {
      const asked = parameters(link);
      expect(link).toMatch(/^sumupmerchant:\/\/pay\/1\.0\?/);
      expect(asked).toMatchObject({
        'affiliate-key': KEY,
        amount: '25.00',
        currency: 'EUR',
      });
      return reply =>
        `${reply.includes('=success') ? asked.callbacksuccess : asked.callbackfail}?${reply}`;
    },
    replies: [
      ['smp-status=success&smp-tx-code=T9', 'paid'],
      ['smp-status=failed&smp-tx-code=T9', 'declined'],
      ['smp-status=invalidstate', 'unknown', 'invalidstate'],
    ],
  },
  'SumUp on android': {
    takes(link) {
      const asked = parameters(link);
      expect(asked).toMatchObject({
        'affiliate-key': KEY,
        'app-id': 'app.consigntill',
        total: '25.00',
        currency: 'EUR',
      });
      return reply => `${asked.callback}?${reply}`;
    },
    replies: [
      [
        'smp-status=success&smp-message=Transaction%20successful.&smp-receipt-sent=false&smp-tx-code=T9',
        'paid',
      ],
      [
        'smp-status=failed&smp-failure-cause=transaction-failed&smp-message=Transaction%20failed.',
        'declined',
      ],
      [
        'smp-status=failed&smp-failure-cause=invalid-token',
        'unknown',
        'invalid-token',
      ],
      [
        'smp-status=failed&smp-failure-cause=geolocation-required',
        'unknown',
        'geolocation-required',
      ],
    ],
  },
  'Square on ios': {
    takes(link) {
      expect(link).toMatch(
        /^square-commerce-v1:\/\/payment\/create\?data=[^"{}[\]]+$/,
      );
      const { state, ...asked } = JSON.parse(parameters(link).data);
      expect(asked).toMatchObject({
        amount_money: { amount: 2500, currency_code: 'EUR' },
        callback_url: `${SERVER}/hand-off`,
        client_id: KEY,
        options: { supported_tender_types: ['CREDIT_CARD'] },
      });
      return reply =>
        `${asked.callback_url}?data=${encodeURIComponent(JSON.stringify({ ...reply, state }))}`;
    },
    replies: [
      [
        { status: 'ok', transaction_id: 'T9', client_transaction_id: 'C1' },
        'paid',
      ],
      [{ status: 'error', error_code: 'payment_canceled' }, 'declined'],
      [
        { status: 'error', error_code: 'not_logged_in' },
        'unknown',
        'not_logged_in',
      ],
    ],
  },
  'Square on android': {
    takes(link) {
      const [, parts] = /^intent:#Intent;(.*);end$/.exec(link);
      const asked = Object.fromEntries(
        parts.split(';').map(part => part.split('=').map(decodeURIComponent)),
      );
      expect(asked).toMatchObject({
        action: square('action.CHARGE'),
        [`i.${square('TOTAL_AMOUNT')}`]: '2500',
        [`S.${square('CLIENT_ID')}`]: KEY,
        [`S.${square('WEB_CALLBACK_URI')}`]: `${SERVER}/hand-off`,
      });
      const REQUEST_METADATA = asked[`S.${square('REQUEST_METADATA')}`];
      return reply => {
        const fields = Object.entries({ ...reply, REQUEST_METADATA });
        const named = fields.map(([name, value]) => [square(name), value]);
        return `${SERVER}/hand-off?${new URLSearchParams(named)}`;
      };
    },
    replies: [
      [{ CLIENT_TRANSACTION_ID: 'C1', SERVER_TRANSACTION_ID: 'T9' }, 'paid'],
      [{ ERROR_CODE: square('ERROR_TRANSACTION_CANCELED') }, 'declined'],
      [
        {
          ERROR_CODE: square('ERROR_UNAUTHORIZED_CLIENT_ID'),
          ERROR_DESCRIPTION: 'Not authorized',
        },
        'unknown',
        'Not authorized',
      ],
      [
        { CLIENT_TRANSACTION_ID: 'C1', ERROR_CODE: square('ERROR_UNEXPECTED') },
        'unknown',
        'ERROR_UNEXPECTED',
      ],
    ],
  },
  ...Object.fromEntries(
    ['ios', 'android'].map(platform => [
      `Viva.com Terminal on ${platform}`,
      {
        takes(link) {
          const { callback, clientTransactionId, ...asked } = parameters(link);
          expect(asked).toMatchObject({ action: 'sale', amount: '2500' });
          const back = platform === 'ios' ? `${callback}://result` : callback;
          return reply =>
            `${back}?${reply}&action=sale&clientTransactionId=${clientTransactionId}`;
        },
        replies: [
          [
            'status=success&message=Transaction successful&transactionId=T9',
            'paid',
          ],
          ['status=fail&message=(-4) USER_CANCEL', 'declined', 'USER_CANCEL'],
        ],
      },
    ]),
  ),
};

test('every line of the guide is tried here, on both phones', () => {
  const lines = Object.keys(guideLines).flatMap(name => [
    `${name} on ios`,
    `${name} on android`,
  ]);
  expect(Object.keys(apps)).toEqual(lines);
});

describe.each(Object.entries(apps))('%s', (title, app) => {
  const [name, platform] = title.split(' on ');
  const handOff = pastedSetup.parse({ line: guideLines[name], key: KEY });

  test.each(
    app.replies.map(([reply, status, words = '']) => [reply, status, words]),
  )('%j is %s', async (reply, status, words) => {
    const owner = await server.newShop();
    const shop = cardShop(owner);
    const device = await shop.addDevice({
      method: 'tap',
      link: 'hand_off',
      handOff,
    });
    const { paymentId } = await shop.sell(device);
    const till = 'phone_app';
    const { token } = await ok(
      owner.post(`/card-payments/${paymentId}/hand-off`, { platform, till }),
    );
    const payment = { amount: 2500, paymentId, token, server: SERVER, till };
    const back = app.takes(handOffLink(device.handOff[platform], payment))(
      reply,
    );

    const callback = readCallbackLink(back);
    await ok(
      callback
        ? server
            .as()
            .post(`/hand-off/${callback.token}/${callback.kind}`, callback)
        : server.as().get(back.slice(SERVER.length)),
    );
    const progress = await ok(owner.get(`/card-payments/${paymentId}`));
    expect(progress.status).toBe(status);
    expect(progress.words).toContain(words);
    expect(progress.sale.providerRef).toBe(status === 'paid' ? 'T9' : null);
  });
});
