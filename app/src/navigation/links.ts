import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type ParamListBase,
  type PartialState,
} from '@react-navigation/native';

import { createShared } from '@app/components/KitProvider/shared-value';

import { isTab, stackOf } from './menu';
import { goToRoute, TABS } from './navigate';
import type { ScreenList } from './screen-list';

type State = PartialState<NavigationState>;
type Leaf = { name: string; params?: object };

const BASE = '/app';

/** Set by the navigator, since screens cannot import the list that holds them. */
export const knownScreens = createShared<ScreenList>([]);

// Any pushed screen can sit in any tab, so a URL names only the screen on top.
const flatConfig = (screens: ScreenList) => ({
  screens: Object.fromEntries(screens.map(({ name, path }) => [name, path])),
});

function readLink(screens: ScreenList, link: string): Leaf | undefined {
  const path = link.replace(/^\/?app(?=[/?]|$)/, '');
  try {
    const route = getStateFromPath(path, flatConfig(screens))?.routes[0];
    return route && { name: route.name, params: route.params };
  } catch {
    // A link with broken escapes leads nowhere.
    return undefined;
  }
}

const within = (name: string, routes: State['routes']) => ({
  name,
  state: { index: routes.length - 1, routes },
});

/** Puts under a linked screen what Back should lead to. */
function stateAround(screens: ScreenList, leaf: Leaf): State {
  const entry = screens.find(screen => screen.name === leaf.name);
  const parent = screens.find(
    screen =>
      !screen.modal &&
      entry?.path.startsWith(`${screen.path}/`) &&
      !screen.path.includes(':'),
  );
  const above = entry?.modal ? [leaf] : [];
  const pushed: Leaf[] = [
    ...(parent ? [{ name: parent.name }] : []),
    ...(entry?.modal ? [] : [leaf]),
  ];
  const first = pushed[0]?.name ?? (leaf.name === 'Payment' ? 'Till' : 'Home');
  const tab = isTab(first) ? first : 'More';
  const stack = pushed[0]?.name === tab ? pushed : [{ name: tab }, ...pushed];
  return {
    index: above.length,
    routes: [within(TABS, [within(stackOf(tab), stack)]), ...above],
  };
}

export function linkingFor(screens: ScreenList): LinkingOptions<ParamListBase> {
  // Made once: the library compiles each new object, and is asked at every move.
  const config = flatConfig(screens);
  return {
    prefixes: ['consigntill://'],
    getStateFromPath(path) {
      const leaf = readLink(screens, path);
      return leaf && stateAround(screens, leaf);
    },
    getPathFromState(state) {
      const { name = '', params } = findFocusedRoute(state) ?? {};
      const top = screens.find(screen => screen.name === name);
      if (top)
        return BASE + getPathFromState({ routes: [{ name, params }] }, config);
      // A tab that is still mounting has no screen yet.
      const tab = screens.find(screen => stackOf(screen.name) === name);
      return `${BASE}/${tab?.path ?? 'home'}`;
    },
  };
}

/** Opens a link such as `sales?day=yesterday`. False if it names no screen. */
export function openLink(link: string): boolean {
  const leaf = readLink(knownScreens.get(), link);
  if (leaf) goToRoute(leaf.name, leaf.params);
  return leaf !== undefined;
}
