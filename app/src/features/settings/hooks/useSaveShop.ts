import { updateShop } from '@consign/domain/accounts/settings-route';
import type { RouteInput } from '@consign/domain/api/route';

import { useApiMutation } from '@app/api/hooks';
import { accountRefreshed } from '@app/features/session/slice';
import { useAppDispatch } from '@app/store/hooks';

type Settings = RouteInput<typeof updateShop>['body'];

/** Saves the values that are marked as changed, so that two owners' edits merge. */
export function useSaveShop(): (
  values: Settings,
  changed?: Partial<Record<keyof Settings, unknown>>,
) => Promise<void> {
  const dispatch = useAppDispatch();
  const { mutateAsync } = useApiMutation(updateShop);
  return async (values, changed) => {
    const body = Object.fromEntries(
      Object.entries(values).filter(
        ([name]) => !changed || changed[name as keyof Settings],
      ),
    );
    dispatch(accountRefreshed({ shop: await mutateAsync({ body }) }));
  };
}
