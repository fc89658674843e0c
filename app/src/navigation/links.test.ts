import { findFocusedRoute } from '@react-navigation/native';

import { linkingFor } from './links';
import { menu } from './menu';
import { appScreens } from './registry';

const { getStateFromPath, getPathFromState } = linkingFor(appScreens);

test.each(appScreens.map(screen => screen.path))(
  '/app/%s leads to its screen and back',
  path => {
    const url = `/app/${path.replace(/:\w+\??/g, 'x1')}?shown=yesterday`;
    const state = getStateFromPath(url);
    expect(findFocusedRoute(state).name).toBe(
      appScreens.find(screen => screen.path === path).name,
    );
    expect(getPathFromState(state)).toBe(url);
  },
);

test('every entry of the menu is a screen', () => {
  const names = appScreens.map(screen => screen.name);
  expect(menu.flat().filter(entry => !names.includes(entry.name))).toEqual([]);
});

test('a link that names no screen leads nowhere', () => {
  expect(
    ['/app/nothing', '/app/sales/%E0%A4%A'].map(url => getStateFromPath(url)),
  ).toEqual([undefined, undefined]);
});
