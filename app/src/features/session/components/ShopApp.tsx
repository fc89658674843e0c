import '@consign/domain/language/all-reasons';
import '@app/features/receipts/font-source';

import { type JSX, useEffect } from 'react';

import { protectStorage } from '@app/device/storage';
import { CheckoutProvider } from '@app/features/payment/components/CheckoutProvider';
import { useUpgradePrompt } from '@app/features/settings/hooks/useUpgradePrompt';
import { AppNavigator } from '@app/navigation/AppNavigator';

import { useShop } from '../hooks/useSession';
import { useUpdateOffer } from '../hooks/useUpdateOffer';

export function ShopApp(): JSX.Element {
  const shop = useShop();
  useEffect(protectStorage, []);
  useUpgradePrompt();
  useUpdateOffer();
  return (
    <CheckoutProvider key={shop.id}>
      <AppNavigator shop={shop} />
    </CheckoutProvider>
  );
}
