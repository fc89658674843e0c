import type { Lot } from '@consign/domain/lots/schemas';

import type { LotRow } from './tables';

export const toLot = ({ shopId, version, ...lot }: LotRow): Lot => lot;
