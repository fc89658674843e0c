import { Platform } from 'react-native';
import {
  CommonActions,
  createNavigationContainerRef,
  type NavigationState,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';

import { createShared } from '@app/components/KitProvider/shared-value';

import { deliberate } from './deliberate';
import { isTab, stackOf } from './menu';
import type { AppParams, ScreenName } from './params';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** The root stack's first route, which holds the tabs. Modals follow it. */
export const TABS = 'Tabs';

export const findIsOpen = createShared(false);

export const openFind = (): void => findIsOpen.set(true);

export const closeFind = (): void => findIsOpen.set(false);

type Destination<Name extends ScreenName> = undefined extends AppParams[Name]
  ? [name: Name, params?: AppParams[Name]]
  : [name: Name, params: AppParams[Name]];

const rootState = () =>
  navigationRef.isReady() ? navigationRef.getRootState() : undefined;

/** The route of the open tab, whose state is its stack of screens. */
export function openStack():
  Pick<NavigationState['routes'][number], 'name' | 'state'> | undefined {
  const tabState = rootState()?.routes[0]?.state;
  return tabState?.routes[tabState.index ?? 0];
}

function showInTab(stack: string, params: object): void {
  navigationRef.dispatch(
    CommonActions.navigate(TABS, { screen: stack, params }, { pop: true }),
  );
}

/** `go`, for a name and parameters that were read from a link. */
export function goToRoute(name: string, params?: object): void {
  const root = rootState();
  if (!root) return;
  closeFind();
  if (root.routeNames.includes(name)) {
    navigationRef.dispatch({
      ...CommonActions.navigate(name, params),
      target: root.key,
    });
  } else if (isTab(name)) {
    showInTab(stackOf(name), {
      screen: name,
      params,
      pop: true,
      merge: !params,
    });
  } else {
    // A record that is open lower down is gone back to, not opened twice.
    const pop = params !== undefined && 'id' in params;
    showInTab(openStack()?.name ?? stackOf('Home'), {
      screen: name,
      params,
      pop,
      initial: false,
    });
  }
}

/** Opens any screen from anywhere: a tab, a pushed screen or a modal. */
export function go<Name extends ScreenName>(
  ...[name, params]: Destination<Name>
): void {
  goToRoute(name, params);
}

/** Closes the screen on top, without asking about its draft. */
export function goBack(): void {
  if (navigationRef.isReady() && navigationRef.canGoBack()) {
    navigationRef.dispatch(deliberate(StackActions.pop()));
  }
}

/** Closes the screen on top and opens another, as a form does after saving. */
export function goInstead<Name extends ScreenName>(
  ...destination: Destination<Name>
): void {
  const closesModal = (rootState()?.index ?? 0) > 0;
  goBack();
  if (Platform.OS !== 'web' || !closesModal) return go<Name>(...destination);
  // Made as one move, the browser's history would lose the screen under the modal.
  const stop = navigationRef.addListener('state', () => {
    stop();
    setTimeout(() => go<Name>(...destination));
  });
}

/** Opens a sidebar entry afresh, instead of over the current screen. */
export function goToSection(name: ScreenName): void {
  if (isTab(name)) goToRoute(name);
  else showInTab(stackOf(name), { screen: name, pop: true });
}
