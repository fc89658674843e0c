import type { Role } from '@consign/domain/accounts/schemas';
import type { ShopNames } from '@consign/domain/assistant/query';
import type { Translator } from '@consign/domain/language/translator';

import type { Db } from '../../db/tables';
import type { ShopRow } from '../accounts/tables';

/** The shop that a question is about, and who asks. */
export interface Scope {
  db: Db;
  shop: ShopRow;
  today: string;
  role: Role;
  names: ShopNames;
  /** The asker's language. */
  i18n: Translator;
}
