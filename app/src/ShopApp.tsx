import '@consign/domain/language/all-reasons';
import '@app/features/receipts/font-source';

import { type JSX, useEffect } from 'react';

import { protectStorage } from '@app/device/storage';
import { CheckoutProvider } from '@app/features/payment/components/CheckoutProvider';
import { useShop } from '@app/features/session/hooks/useSession';
import { useUpdateOffer } from '@app/features/session/hooks/useUpdateOffer';
import { useUpgradePrompt } from '@app/features/settings/hooks/useUpgradePrompt';
import { AppNavigator } from '@app/navigation/AppNavigator';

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
