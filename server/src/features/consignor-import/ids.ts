import { v5 as uuidFromName } from 'uuid';

import { numberKey } from '@consign/domain/consignor-import/cells';
import { nameKey } from '@consign/domain/consignors/rules';

/** The same for the same person, so that an import sent twice adds them once. */
export const importedConsignorId = (
  shopId: string,
  name: string,
  mark: string,
): string => uuidFromName(`consignor ${mark} ${nameKey(name)}`, shopId);

/** Of one whom only a stock file named. `number` is empty if it gave none. */
export const stockFileConsignorId = (
  shopId: string,
  name: string,
  number: string,
): string => importedConsignorId(shopId, name, `stock ${number}`);

/** Whether the file that added a consignor gave the number that they have. */
export const isNumberedByFile = (
  shopId: string,
  { id, name, number }: { id: string; name: string; number: string },
): boolean =>
  id === importedConsignorId(shopId, name, numberKey(number)) ||
  id === stockFileConsignorId(shopId, name, number);

export const openingEntryId = (shopId: string, consignorId: string): string =>
  uuidFromName(`opening ${consignorId}`, shopId);
