import type { Sheet } from '../sheet/sheet';

import { consignorWords } from './words';

export interface CoverNote {
  subject: string;
  text: string;
}

/** The few lines of the e-mail that carries a sheet to a consignor. */
export const coverNote = (
  { shop, title }: Sheet,
  name: string,
  message: string,
): CoverNote => ({
  subject: `${title} - ${shop.name}`,
  text: `${consignorWords(shop.language).hello} ${name},\n\n${message}\n\n${shop.name}`,
});
