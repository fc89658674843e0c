import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';

import { routeUrl } from '@consign/domain/api/route';

import { diceFor } from '../src/features/practice/dice';

import { sampler } from './sample-input';
import { ok, testServer } from './test-server';

const server = testServer({ LOG_LEVEL: 'error' });
const nameOf = route => `${route.method} ${route.path}`;

/** Every row of a shop, by table. */
async function rowsOf(shopId) {
  const { db } = server.ctx;
  const rows = {
    shops: await db
      .selectFrom('shops')
      .selectAll()
      .where('id', '=', shopId)
      .execute(),
  };
  for (const { name, columns } of await db.introspection.getTables()) {
    if (!columns.some(column => column.name === 'shop_id')) continue;
    rows[name] = (
      await sql`select * from ${sql.table(name)} where shop_id = ${shopId}`.execute(
        db,
      )
    ).rows.sort((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b)));
  }
  return rows;
}

/** Picks ids of a shop's records, mostly of the kind that a field's name suggests. */
function idPicker(rows, seed) {
  const dice = diceFor(seed);
  const tables = Object.entries(rows)
    .map(([name, list]) => [
      name,
      list.flatMap(row => row.closeId ?? row.id ?? row.userId ?? []),
    ])
    .filter(([, ids]) => ids.length > 0);
  const aliases = {
    host: 'shops',
    user: 'members',
    registerclose: 'drawers',
    entry: 'ledger',
    correct: 'registerlines',
    keep: 'items',
  };
  return field => {
    const stem = field.replace(/Ids?$/, '').replace(/s$|-/g, '').toLowerCase();
    if (field === 'id' && dice.chance(0.5)) return randomUUID();
    const named = tables.filter(([name]) =>
      name.replaceAll('_', '').includes(aliases[stem] ?? stem),
    );
    return dice.pick(
      dice.pick(named.length > 0 && field !== 'id' ? named : tables)[1],
    );
  };
}

function send(client, route, input) {
  const headers = { 'content-type': route.upload ?? 'application/json' };
  const body =
    route.upload || typeof input.body === 'string'
      ? input.body
      : JSON.stringify(input.body);
  return client.send(
    route.method,
    routeUrl(route, input),
    body,
    body ? headers : {},
  );
}

/** A shop with records of nearly every kind. */
async function fullShop() {
  const { token, shop, user } = await ok(server.as().post('/practice-shops'));
  return { ...server.as(token), shop, user };
}

// These would end the walk's own sign-in, or only make more shops.
const apart = new Set(['POST /auth/signout', 'POST /practice-shops']);
let routes;
beforeAll(() => {
  routes = server.routes.filter(route => !apart.has(nameOf(route)));
});

test('only these routes answer without a sign-in', async () => {
  const open = [];
  const sample = sampler('open', () => randomUUID());
  for (const route of server.routes) {
    if (route.access === 'public') open.push(nameOf(route));
    else
      expect(
        (await send(server.as(), route, sample(route))).status,
        nameOf(route),
      ).toBe(401);
  }
  expect(open.sort()).toMatchInlineSnapshot(`
    [
      "GET /hand-off",
      "GET /hand-off/:token/:kind",
      "GET /health",
      "POST /auth/reset",
      "POST /auth/reset-requests",
      "POST /auth/signin",
      "POST /bridge/jobs/:id/result",
      "POST /bridge/pair",
      "POST /bridge/payments/:id/answer",
      "POST /bridge/payments/:id/sent",
      "POST /bridge/unmatched-approvals",
      "POST /bridge/work",
      "POST /hand-off/:token/:kind",
      "POST /invitations/accept",
      "POST /practice-shops",
      "POST /shops",
    ]
  `);
});

test('another shop’s token reaches nothing, on any route', async () => {
  const theirs = await fullShop();
  const before = await rowsOf(theirs.shop.id);
  const stranger = await server.newShop({ plan: 'pro' });
  await ok(stranger.patch('/me', { aiConsent: true }));
  const ids = new Set(JSON.stringify(before).match(/[\da-f]{8}-[\da-f-]{27}/g));
  const telltales = [
    'Practice shop',
    'Camille Martin',
    'Odile Garnier',
    'Alice Fontaine',
    before.shops[0].iban,
  ];
  const sent = new Set();
  const pick = idPicker(before, 'stranger');
  const sample = sampler('stranger', field => {
    const id = pick(field);
    sent.add(id);
    return id;
  });
  // Reads and deletes go first, while the stranger has no record under any of these ids.
  const writes = route =>
    Number(['POST', 'PUT'].includes(route.method) && !route.params);
  for (const route of [...routes].sort((a, b) => writes(a) - writes(b))) {
    if (route.access === 'public') continue;
    for (let n = 0; n < 12; n++) {
      const reply = await send(stranger, route, sample(route));
      const text = reply.bytes.toString();
      const shown = (text.match(/[\da-f]{8}-[\da-f-]{27}/g) ?? []).filter(
        id => ids.has(id) && !sent.has(id),
      );
      expect(
        [...shown, ...telltales.filter(word => text.includes(word))],
        nameOf(route),
      ).toEqual([]);
      if (route.method === 'GET' && route.params?.shape.id)
        expect([400, 404], nameOf(route)).toContain(reply.status);
    }
  }
  expect(await rowsOf(theirs.shop.id)).toEqual(before);
});

test('staff cannot change the plan, pay out, manage users, or read or change an IBAN', async () => {
  const owner = await fullShop();
  const staff = await server.newStaff(owner);
  await ok(staff.patch('/me', { aiConsent: true }));
  const before = await rowsOf(owner.shop.id);
  const sample = sampler('staff', idPicker(before, 'staff'));
  for (const route of routes) {
    for (let n = 0; n < 8; n++) {
      const input = sample(route);
      if (n % 2 && input.body && !route.upload)
        Object.assign(input.body, {
          iban: 'DE89370400440532013000',
          plan: 'free',
          role: 'owner',
        });
      const reply = await send(staff, route, input);
      if (route.access === 'owner')
        expect(reply.body.error?.code, nameOf(route)).toBe('forbidden');
      expect(reply.bytes.toString(), nameOf(route)).not.toContain(
        before.shops[0].iban,
      );
    }
  }
  const after = await rowsOf(owner.shop.id);
  const guarded = rows => ({
    shop: rows.shops.map(({ plan, iban, vatRate }) => [plan, iban, vatRate]),
    ibans: rows.consignors.flatMap(row => row.iban ?? []).sort(),
    payouts: rows.payouts,
    members: rows.members,
    invitations: rows.invitations,
  });
  expect(guarded(after)).toEqual(guarded(before));
});

const oddValues = [
  ...[
    null,
    true,
    '',
    ' ',
    -1,
    0,
    0.5,
    2 ** 31,
    2 ** 53 - 1,
    1e308,
    [],
    {},
    [[]],
    [null],
  ],
  ...[
    '0000-00-00',
    '9999-12-31',
    '2027-02-30',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
  ],
  ...[
    '\u0000',
    "'; --",
    '%_\\',
    '"*',
    '__proto__',
    'constructor',
    '😀'.repeat(30),
    'x'.repeat(5000),
    '1e400',
  ],
];

/** The input with one value, at any depth, swapped for an odd one. */
function spoil(value, dice, whole = false) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0 && !whole) return value;
  if (keys.length === 0 || (whole && dice.chance(0.05)))
    return dice.pick(oddValues);
  const key = dice.pick(keys);
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: spoil(value[key], dice, true),
  });
}

test('no route answers 500 to odd, oversized or deeply nested input', async () => {
  const seed = `odd ${process.env.SEED ?? 1}`;
  const dice = diceFor(seed);
  const failures = new Map();
  const real = await server.newShop({ plan: 'pro' });
  const full = await fullShop();
  const sample = sampler(seed, idPicker(await rowsOf(full.shop.id), seed));
  for (const owner of [real, full])
    await ok(owner.patch('/me', { aiConsent: true }));

  for (const route of routes) {
    const inputs = Array.from({ length: 40 }, (_, n) => {
      const input = sample(route);
      const parts = ['params', 'query', 'body'].filter(part => route[part]);
      if (n < 8 || parts.length === 0) return input;
      const part = dice.pick(parts);
      if (part === 'body' && route.upload) {
        return {
          ...input,
          body: Buffer.from(
            Array.from({ length: n * n }, () => dice.between(0, 255)),
          ),
        };
      }
      return {
        ...input,
        [part]:
          part === 'body'
            ? JSON.stringify(spoil(input.body, dice, true))
            : spoil(input[part], dice),
      };
    });
    for (const [n, input] of inputs.entries()) {
      const reply = await send(n % 4 ? full : real, route, input);
      if (reply.status === 500)
        failures.set(nameOf(route), JSON.stringify(input).slice(0, 400));
    }
    if (!route.body) continue;
    const status = async body =>
      (await send(full, route, { ...sample(route), body })).status;
    expect(
      await status(' '.repeat((route.bodyLimit ?? 256 * 1024) + 1)),
      nameOf(route),
    ).toBe(413);
    if (!route.upload)
      expect(
        await status('['.repeat(400) + ']'.repeat(400)),
        nameOf(route),
      ).toBe(400);
  }
  expect(Object.fromEntries(failures)).toEqual({});
}, 900_000);
