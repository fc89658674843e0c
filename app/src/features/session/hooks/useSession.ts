import { useMemo } from 'react';

import type { Shop } from '@consign/domain/accounts/schemas';

import { useAppSelector } from '@app/store/hooks';

import type { Account } from '../slice';

export function useSession(): Account & { isOwner: boolean } {
  const account = useAppSelector(state => state.session.account);
  return useMemo(() => {
    if (!account) throw new Error('This screen needs a sign-in.');
    return { ...account, isOwner: account.user.role === 'owner' };
  }, [account]);
}

export const useShop = (): Shop => useSession().shop;
