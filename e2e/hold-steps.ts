import { randomUUID } from 'node:crypto';

/** A €100 coat and a €20 belt, held with these deposits in cash. */
export async function holdWithDeposits(
  owner,
  amounts: number[],
  morePieces = 0,
) {
  const pieces = await owner.addItems(
    { title: 'Coat', salePrice: 10_000 },
    { title: 'Belt', salePrice: 2000 },
    ...Array.from({ length: morePieces }, () => ({})),
  );
  const [coat, belt] = pieces;
  const { id: holdId } = await owner.post('/holds', {
    id: randomUUID(),
    itemIds: pieces.map(piece => piece.id),
    name: 'Inès',
    until: '2099-01-01',
  });
  for (const amount of amounts) {
    await owner.post('/sales', {
      id: randomUUID(),
      vouchers: [{ id: randomUUID(), amount, holdId }],
      payment: { id: randomUUID(), method: 'cash' },
    });
  }
  return { holdId, coat, belt };
}
