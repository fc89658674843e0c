import { type JSX, useEffect, useMemo } from 'react';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import type { Shop } from '@consign/domain/accounts/schemas';

import { keepAskingAboutWrites } from '@app/api/unanswered-writes';
import { PracticeContext } from '@app/components/Screen/frame';
import { FindHost } from '@app/features/find/components/FindHost';
import { usePalette } from '@app/theme/usePalette';

import { knownScreens, linkingFor } from './links';
import { navigationRef } from './navigate';
import { appScreens } from './registry';
import { loadScreen } from './ScreenSlot';
import { RootStack } from './stacks';
import { useCloseScreensOnHandOver } from './useCloseScreensOnHandOver';

knownScreens.set(appScreens);

const linking = linkingFor(appScreens);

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
  shop: Pick<Shop, 'id' | 'name' | 'practice'>;
}

export function AppNavigator({ shop }: Props): JSX.Element {
  const { page } = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: page },
    }),
    [page],
  );
  useEffect(preloadSaleScreens, []);
  useCloseScreensOnHandOver();
  useEffect(() => keepAskingAboutWrites(shop.id), [shop.id]);

  return (
    <PracticeContext value={shop.practice}>
      <NavigationContainer
        key={shop.id}
        ref={navigationRef}
        theme={theme}
        linking={linking}
        documentTitle={documentTitle}
      >
        <RootStack shopName={shop.name} />
        <FindHost />
      </NavigationContainer>
    </PracticeContext>
  );
}
