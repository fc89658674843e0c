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
