import { type JSX, useEffect, useMemo } from 'react';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import type { Shop } from '@consign/domain/accounts/schemas';

import { PracticeContext } from '@app/components/Screen/frame';
import { signedOutScreens } from '@app/features/session/screens';
import { usePalette } from '@app/theme/usePalette';

import { knownScreens, linkingFor } from './links';
import { navigationRef } from './navigate';
import { appScreens } from './registry';
import { loadScreen } from './ScreenSlot';
import { SignedInStack, SignedOutStack } from './stacks';

knownScreens.set([...appScreens, ...signedOutScreens]);

const signedInLinks = linkingFor(appScreens, true);
const signedOutLinks = linkingFor(signedOutScreens, false);

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Consign Till` : 'Consign Till',
};

/** A sale never waits for its screens to load. */
function preloadSaleScreens(): void {
  appScreens
    .filter(({ name }) => name === 'Till' || name === 'Payment')
    // A failure shows when the screen is opened, which tries again.
    .forEach(entry => loadScreen(entry).catch(() => {}));
}

interface Props {
  /** Null while nobody is signed in. */
  shop: Pick<Shop, 'id' | 'name' | 'practice'> | null;
}

export function AppNavigator({ shop }: Props): JSX.Element {
  const { page } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  const shopId = shop?.id;
  useEffect(() => {
    if (shopId) preloadSaleScreens();
  }, [shopId]);

  return (
    <PracticeContext value={shop?.practice ?? false}>
      <NavigationContainer
        key={shopId}
        ref={navigationRef}
        theme={theme}
        linking={shop ? signedInLinks : signedOutLinks}
        documentTitle={documentTitle}
      >
        {shop ? <SignedInStack shopName={shop.name} /> : <SignedOutStack />}
      </NavigationContainer>
    </PracticeContext>
  );
}
