import { Platform } from 'react-native';
import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ParamListBase } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { JSX } from 'react';

import { MOTION_MS } from '@app/theme/metrics';
import { useWide } from '@app/theme/useWide';

import { Layer, useOnTop } from './Layer';
import { isTab, sidebarOnly, stackOf, tabs } from './menu';
import { TABS } from './navigate';
import { appScreens } from './registry';
import type { ScreenEntry } from './screen-list';
import { ScreenSlot, SectionLeft } from './ScreenSlot';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<ParamListBase>();
const Tab = createBottomTabNavigator<ParamListBase>();

const pushed: NativeStackNavigationOptions = {
  headerShown: false,
  // The web stack leaves what is under a transparent screen to `Layer`.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

const modal: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: MOTION_MS,
};

const routeFor = (entry: ScreenEntry) => (
  <Stack.Screen
    key={entry.name}
    name={entry.name}
    getId={({ params }) =>
      params && 'id' in params ? String(params.id) : undefined
    }
    options={{ ...(entry.modal ? modal : pushed), title: entry.title() }}
  >
    {props => <ScreenSlot {...props} entry={entry} />}
  </Stack.Screen>
);

/** A tab's stack: its own screen first, then any that can be pushed. */
function TabStack({ root }: { root: string }): JSX.Element | null {
  const screens = appScreens.filter(
    entry => entry.name === root || !(entry.modal || isTab(entry.name)),
  );
  if (!screens.some(entry => entry.name === root)) return null;
  return (
    <Layer>
      <Stack.Navigator initialRouteName={root}>
        {screens.map(routeFor)}
      </Stack.Navigator>
    </Layer>
  );
}

/** Back-office screens close when left, or each would be read again after every sale. */
function WhileOpen({ children }: { children: JSX.Element }): JSX.Element {
  return <SectionLeft value={!useOnTop()}>{children}</SectionLeft>;
}

function Tabs({ shopName }: { shopName: string }): JSX.Element {
  const wide = useWide();
  const bar = (props: BottomTabBarProps) =>
    wide ? <Sidebar {...props} shopName={shopName} /> : <TabBar {...props} />;
  return (
    <Layer seenThrough>
      <Tab.Navigator
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
        detachInactiveScreens={Platform.OS !== 'web'}
        screenOptions={{
          headerShown: false,
          tabBarPosition: wide ? 'left' : 'bottom',
        }}
        tabBar={bar}
      >
        {tabs.map(({ name }) => (
          <Tab.Screen key={name} name={stackOf(name)}>
            {() => <TabStack root={name} />}
          </Tab.Screen>
        ))}
        {sidebarOnly.map(name => (
          <Tab.Screen key={name} name={stackOf(name)}>
            {() => (
              <WhileOpen>
                <TabStack root={name} />
              </WhileOpen>
            )}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </Layer>
  );
}

export function RootStack({ shopName }: { shopName: string }): JSX.Element {
  return (
    <Stack.Navigator>
      <Stack.Screen name={TABS} options={{ headerShown: false }}>
        {() => <Tabs shopName={shopName} />}
      </Stack.Screen>
      {appScreens.filter(entry => entry.modal).map(routeFor)}
    </Stack.Navigator>
  );
}
