import { shopDay } from '@consign/domain/time/shop-time';

import { useShop } from '@app/features/session/hooks/useSession';

/** For wording and presets only: the server's clock is the one that dates. */
export const useToday = (): string => shopDay(new Date(), useShop().timeZone);
