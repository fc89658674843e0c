import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { ok, testServer } from '../../../test/test-server';

const server = testServer();
const send = (user, path, lines) =>
  user.post(path, Buffer.from(lines.join('\n')), {
    'content-type': 'text/csv',
  });
const upload = (user, lines, query = '') =>
  send(user, `/consignors/import?${query}`, lines);
const listed = async owner =>
  (await ok(owner.get('/consignors'))).consignors.map(
    ({ number, name, toPay }) => [number, name, toPay],
  );

const file = [
  'N°;Nom;Prénom;E-mail;Téléphone;Adresse;CP;Ville;IBAN;Commission;Solde',
  ';Blanc;Zoé;pas de mail;;;;;FR76 0000;;-5,00',
  '1;Mérel;Anne;Anne@Example.com;612345678;3 rue Haute;75001;Paris;FR14 2004 1010 0505 0001 3M02 606;35;1 250,50 €',
  ';Total;;;;;;;;135;1245,50',
];

it('previews without saving, then adds each consignor once with a ledger entry', async () => {
  const owner = await server.newShop();
  expect(await ok(upload(owner, file, 'preview=1'))).toMatchObject({
    total: 124_550,
    problems: [{ row: 4 }],
    notes: [{ row: 2 }, { row: 2 }, { row: 2 }],
  });
  expect(await listed(owner)).toEqual([]);
  const [{ consignors }, again] = await Promise.all([
    ok(upload(owner, file)),
    ok(upload(owner, file)),
  ]);
  expect(again).toMatchObject({ consignors: [], unchanged: 2, total: 0 });
  expect(await listed(owner)).toEqual([
    ['1', 'Anne Mérel', 125_050],
    ['2', 'Zoé Blanc', -500],
  ]);
  const path = `/consignors/${consignors[1].id}`;
  expect(await ok(owner.get(path))).toMatchObject({
    email: 'anne@example.com',
    phone: '0612345678',
    address: '3 rue Haute, 75001 Paris',
    iban: 'FR1420041010050500013M02606',
    commissionPct: 35,
  });
  expect((await ok(owner.get(`${path}/entries`))).entries).toMatchObject([
    { kind: 'opening', amount: 125_050 },
  ]);
  expect((await upload(await server.newStaff(owner), file)).status).toBe(403);
});

it('a mended file fills what is missing, and changes no balance or bank account', async () => {
  const owner = await server.newShop();
  await ok(upload(owner, file));
  const mended = file.map(line =>
    line
      .replace('pas de mail', 'zoe@example.com')
      .replace('Mérel', 'Merelle')
      .replace('1 250,50', '99')
      .replace(/FR14[^;]*/, 'DE89370400440532013000'),
  );
  const result = await ok(upload(owner, mended));
  expect(result).toMatchObject({
    consignors: [],
    completed: 1,
    unchanged: 1,
    total: 0,
  });
  expect(result.notes.map(({ message }) => message).join()).toMatch(
    /keeps the contact and bank details.*opening balance of €1,250.50/,
  );
  expect((await ok(owner.get('/consignors'))).toPay).toBe(125_050);
});

it('warns of namesakes, and leaves out a row that may repeat another', async () => {
  const owner = await server.newShop();
  const { problems, notes } = await ok(
    upload(owner, [
      'Number,First name,Last name,Default split,Balance',
      '7,Marie,Martin,60%,10',
      '8,Marie,Martin,60%,20',
      '8,Léa,Roux,60%,30',
      ',Eva,Petit,60%,40',
      ',EVA,Petit,60%,40',
    ]),
  );
  expect(notes).toMatchObject([
    { row: 3, message: expect.stringContaining('Another consignor') },
  ]);
  expect(problems.map(({ row }) => row)).toEqual([4, 6]);
  const third = await ok(
    upload(owner, ['Number,Name,Balance', '30,Marie Martin,5']),
  );
  expect(third.consignors).toMatchObject([{ number: '30', commissionPct: 40 }]);
});

it('completes the consignors whom a stock file added', async () => {
  const owner = await server.newShop();
  await ok(
    send(owner, '/items/import?createConsignors=1', [
      'Article;Prix;Déposant',
      'Robe;10;MEREL Anne',
    ]),
  );
  await ok(upload(owner, ['N°;Nom;Commission;Solde', '57;Anne Mérel;30;12']));
  expect(await listed(owner)).toEqual([['57', 'MEREL Anne', 1200]]);
  const [{ id }] = (await ok(owner.get('/consignors'))).consignors;
  expect((await ok(owner.get(`/consignors/${id}`))).commissionPct).toBe(30);
});

const IBAN = 'DE89370400440532013000';
const email = 'martin@example.com';

async function shopWithMarie(fields) {
  const owner = await server.newShop();
  const marie = { id: randomUUID(), name: 'Marie Martin', commissionPct: 40 };
  await ok(owner.post('/consignors', { ...marie, ...fields }));
  return { owner, marie: () => ok(owner.get(`/consignors/${marie.id}`)) };
}
const importRows = (owner, ...lines) =>
  ok(upload(owner, ['N°;Nom;IBAN;Solde;E-mail;Téléphone', ...lines]));

it.each([
  [{ number: '12' }, [`57;Marie Martin;${IBAN};300`]],
  [{ number: '12' }, ['57;Marie Martin;;300']],
  [{}, [`57;Marie Martin;${IBAN};300`]],
  [{ phone: '0611111111' }, ['57;Marie Martin;;300;;0622222222']],
  [{}, ['57;Marie Martin;;300', '58;Marie Martin;;20']],
  [{ phone: '0611111111' }, [';Marie Martin;;300;;0622222222']],
  [{}, [';Marie Martin;;300', '58;Marie Martin;;20']],
  [{ email }, [`1;Paul Martin;${IBAN};300;${email}`]],
  [{ email }, [`;Mario Martin;${IBAN};300;${email}`]],
])('gives %j no money that may be another’s: %j', async (fields, lines) => {
  const { owner, marie } = await shopWithMarie(fields);
  expect(await importRows(owner, ...lines)).toMatchObject({
    consignors: [],
    problems: lines.map(() => ({
      message: expect.stringContaining('It may be Marie Martin'),
    })),
  });
  expect(await marie()).toMatchObject({ iban: null, toPay: 0 });
});

it.each([
  [{}, `;Marie Martin;${IBAN};300`],
  [{}, `1;Marie Martin;${IBAN};300`],
  [{ email }, `57;Marie Martin;${IBAN};300;${email}`],
  [{ email }, `1;Marie Martn;${IBAN};300;${email}`],
  [{ phone: '+33 6 12 34 56 78' }, `57;Marie Martin;${IBAN};300;;0612345678`],
])('completes %j, typed by hand, from %s, once', async (fields, line) => {
  const { owner } = await shopWithMarie(fields);
  expect(await importRows(owner, line)).toMatchObject({ completed: 1 });
  expect(await importRows(owner, line)).toMatchObject({ unchanged: 1 });
  expect(await listed(owner)).toEqual([['1', 'Marie Martin', 30_000]]);
});

it('adds a relative who shares an e-mail address, once', async () => {
  const { owner, marie } = await shopWithMarie({ email });
  const paul = `;Paul Martin;${IBAN};300;${email}`;
  const { consignors, notes } = await importRows(owner, paul);
  expect(consignors).toMatchObject([{ iban: IBAN, openingBalance: 30_000 }]);
  expect(notes[0].message).toContain('Marie Martin has the same e-mail');
  expect(await importRows(owner, paul)).toMatchObject({ unchanged: 1 });
  expect(await marie()).toMatchObject({ iban: null, toPay: 0 });
});

it('doubles no balance when an unnumbered name is mended or changed', async () => {
  const owner = await server.newShop();
  const named = name => importRows(owner, `;${name};;300;${email}`);
  await named('Marie Martn');
  expect(await named('Marie Martin')).toMatchObject({ unchanged: 1 });
  expect(await named('Marie Dupont')).toMatchObject({ problemCount: 1 });
  expect(await listed(owner)).toHaveLength(1);
});

it('does not choose between two consignors of a row’s name', async () => {
  const owner = await server.newShop();
  await importRows(owner, '7;Marie Martin', '8;Marie Martin');
  expect(await importRows(owner, ';Marie Martin;;300')).toMatchObject({
    total: 0,
    problemCount: 1,
  });
});

it('gives one whom a stock file named an IBAN, but not a namesake’s number later', async () => {
  const owner = await server.newShop();
  await ok(
    send(owner, '/items/import?createConsignors=1', [
      'Article;Prix;Déposant',
      'Robe;10;Marie Martin',
    ]),
  );
  await importRows(owner, `57;Marie Martin;${IBAN};300`);
  expect((await importRows(owner, '58;Marie Martin;;20')).problemCount).toBe(1);
  expect(await listed(owner)).toEqual([['57', 'Marie Martin', 30_000]]);
});

it('adds a namesake who is listed beside the consignor typed by hand', async () => {
  const { owner } = await shopWithMarie({ number: '12' });
  await importRows(owner, `57;Marie Martin;${IBAN};300`, '12;Marie Martin;;20');
  expect((await listed(owner)).sort()).toEqual([
    ['12', 'Marie Martin', 2000],
    ['57', 'Marie Martin', 30_000],
  ]);
});

it('says that shares which make odd rates may be euros', async () => {
  const { notes } = await ok(
    upload(await server.newShop(), ['Nom;Part déposant', 'Anne;18', 'Béa;60']),
  );
  expect(notes[0].message).toContain('it may hold euros');
});

it.each([
  ['no numbers', ['', '', '', '']],
  ['other numbers', ['D4', 'D3', 'D2', 'D1']],
])('goes by names after a first file with %s', async (_, first) => {
  const owner = await server.newShop();
  const names = ['Anne Thomas', 'Béa Roux', 'Chloé Petit', 'Dora Dubois'];
  const rows = (numbers, rest) =>
    names.map((name, at) => `${numbers[at]};${name};${rest}`);
  await importRows(owner, ...rows(first, ''));

  const stock = [
    'N° déposant;Déposant;Article;Prix',
    ...rows([4, 3, 2, 1], 'Robe;10'),
    '9;Dora Dubois;Sac;900',
  ];
  expect(
    await ok(send(owner, '/items/import?createConsignors=1', stock)),
  ).toMatchObject({
    count: 3,
    problems: [{ row: 5 }, { row: 6 }],
    notes: [{ message: expect.stringContaining('found by name') }],
  });

  const owed = rows([4, 3, 2, 1], ';20');
  expect(await importRows(owner, ...owed)).toMatchObject({ completed: 4 });
  expect(await importRows(owner, ...owed)).toMatchObject({ unchanged: 4 });
  expect(await importRows(owner, owed[0])).toMatchObject({ unchanged: 1 });
  expect(await listed(owner)).toHaveLength(4);
});
