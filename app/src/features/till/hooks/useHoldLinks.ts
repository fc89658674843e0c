import { useEffect, useEffectEvent } from 'react';

import { toastError } from '@app/components/Toast/toast';
import type { ScreenProps } from '@app/navigation/params';
import { useAppDispatch } from '@app/store/hooks';

import { collectHold, isClosedToTill, readHold } from '../holds';
import type { OpenPopup } from '../popups';

/** Acts, once, on a hold that its own screen has sent to the till. */
export function useHoldLinks(
  { route, navigation }: ScreenProps<'Till'>,
  open: OpenPopup,
): void {
  const dispatch = useAppDispatch();
  const { collect, deposit } = route.params ?? {};
  const follow = useEffectEvent(async (id: string) => {
    navigation.setParams({ collect: undefined, deposit: undefined });
    const hold = await readHold(id);
    if (collect) await dispatch(collectHold(hold));
    else if (!dispatch(isClosedToTill(hold))) open({ name: 'deposit', hold });
  });
  const holdId = collect ?? deposit;
  useEffect(() => {
    if (holdId) follow(holdId).catch(toastError);
  }, [holdId]);
}
