import type { UseQueryResult } from '@tanstack/react-query';

import type { CardOption } from '@consign/domain/card-devices/links';
import { listCardDevices } from '@consign/domain/card-devices/routes';
import type { CardDevice } from '@consign/domain/card-devices/schemas';

import { useApi } from '@app/api/hooks';
import { useAppSelector } from '@app/store/hooks';

import { tillDevice } from '../till-device';

/** Bridges come and go without any write, so the list is read again every so often. */
export const useCardDevices = (
  refetchInterval = 15_000,
): UseQueryResult<{ devices: CardDevice[] }> =>
  useApi(
    listCardDevices,
    {},
    { keepSaved: true, refetchInterval, staleTime: refetchInterval },
  );

export function useTillDevice(
  option: CardOption,
): ReturnType<typeof tillDevice> {
  const chosen = useAppSelector(state => state.cardDevices.chosen[option]);
  return tillDevice(useCardDevices().data?.devices ?? [], option, chosen);
}
