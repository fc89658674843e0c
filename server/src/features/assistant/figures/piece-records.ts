import type { Item } from '@consign/domain/items/schemas';

import { readItems } from '../../items/rows';
import type { Scope } from '../scope';

import { type PieceQuery, scanPieces } from './pieces';
import { Ranking, type Wanted } from './ranking';

export const isAboutCost = ({ measure }: PieceQuery): boolean =>
  measure === 'purchases' || measure === 'piecesBought';

export async function rankedPieces(
  scope: Scope,
  query: PieceQuery,
  wanted: Wanted,
): Promise<Item[]> {
  const scan = await scanPieces(scope, query);
  if (isAboutCost(query)) scan.keep('cost', cost => cost >= 0);
  const amount = scan.read(isAboutCost(query) ? 'cost' : 'price');
  const [enteredAt, id] = [scan.read('enteredAt'), scan.read('id')];
  const ranking = new Ranking<string>(wanted);
  await scan.run(() => ranking.offer(amount(), enteredAt(), id), {
    oldestFirst: wanted.order === 'oldest',
  });
  const ids = ranking.first;
  const items = await readItems(scope.db, scope.shop.id, ids);
  return ids.flatMap(each => items.get(each) ?? []);
}
