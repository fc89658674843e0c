import type {
  RegisterLine,
  Seller,
} from '@consign/domain/police-register/schemas';

import type { RegisterLineRow } from './tables';

export function toRegisterLine(row: RegisterLineRow): RegisterLine {
  const { version, ...line } = row;
  return { ...line, seller: JSON.parse(row.seller) as Seller };
}
