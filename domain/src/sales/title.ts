import type { Sale } from './schemas';

/** `Wool coat and 2 more` */
export function piecesTitle({ lines }: Pick<Sale, 'lines'>): string {
  const first = lines[0]?.title ?? '';
  return lines.length > 1 ? `${first} and ${lines.length - 1} more` : first;
}
