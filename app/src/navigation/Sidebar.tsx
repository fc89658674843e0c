import { type JSX, memo, useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { IconSquare } from '@app/components/Icon/IconSquare';
import { Tappable } from '@app/components/Tappable/Tappable';
import { Text } from '@app/components/Text/Text';
import { Box } from '@app/device/bare-views';
import { CashierChip } from '@app/features/cashiers/components/CashierChip';
import { i18n } from '@app/language/i18n';
import {
  HAIRLINE,
  radius,
  SIDEBAR_WIDTH,
  space,
  TARGET,
} from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { current } from './current';
import { menu, type MenuEntry, stackOf } from './menu';
import { goToSection, navigationRef, openFind, openStack } from './navigate';

interface EntryProps extends Omit<MenuEntry, 'name'> {
  selected?: boolean;
  onPress: () => void;
}

function Entry({
  label,
  icon,
  color,
  selected = false,
  onPress,
}: EntryProps): JSX.Element {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={label()}
      {...current(selected)}
      feedback={selected ? 'fade' : 'highlight'}
      onPress={onPress}
      style={[styles.entry, selected && { backgroundColor: palette.tint }]}
    >
      <IconSquare name={icon} color={color} size={26} />
      <Text
        variant="subhead"
        color={selected ? 'onTint' : 'text'}
        style={styles.label}
      >
        {label()}
      </Text>
    </Tappable>
  );
}

/** Every move redraws the bar, and changes two of these at most. */
const Section = memo(function MenuSection(props: {
  entry: MenuEntry;
  selected: boolean;
}): JSX.Element {
  const { entry, selected } = props;
  return (
    <Entry
      {...entry}
      selected={selected}
      onPress={() => goToSection(entry.name)}
    />
  );
});

const listed: string[] = menu.flat().map(entry => entry.name);

/** The topmost open screen that has an entry. The bar's own `state` lacks a fresh stack's. */
function openSection(): string | undefined {
  const stack = openStack();
  const names = stack?.state?.routes.map(route => route.name) ?? [];
  return (
    names.filter(name => listed.includes(name)).at(-1) ??
    listed.find(name => stackOf(name) === stack?.name)
  );
}

const onMove = (listener: () => void) =>
  navigationRef.addListener('state', listener);

export function Sidebar({
  insets,
  shopName,
}: BottomTabBarProps & { shopName: string }): JSX.Element {
  const { bar, separator } = usePalette();
  const section = useSyncExternalStore(onMove, openSection);
  const look = {
    backgroundColor: bar,
    borderColor: separator,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };
  return (
    <Box
      role="navigation"
      aria-label={i18n.t('Screens')}
      style={[styles.sidebar, look]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="title" numberOfLines={2} style={styles.shop}>
          {shopName}
        </Text>
        <Box style={styles.cashier}>
          <CashierChip />
        </Box>
        <Entry
          label={() => i18n.t('Find')}
          icon="find"
          color="grey"
          onPress={openFind}
        />
        {menu.map((group, place) => (
          <Box key={place} style={place > 0 && styles.nextGroup}>
            {group.map(entry => (
              <Section
                key={entry.name}
                entry={entry}
                selected={entry.name === section}
              />
            ))}
          </Box>
        ))}
      </ScrollView>
    </Box>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: SIDEBAR_WIDTH, borderRightWidth: HAIRLINE },
  content: { paddingHorizontal: 10, paddingBottom: space.s },
  shop: { marginHorizontal: 10, marginTop: space.xl, marginBottom: space.m },
  cashier: { flexDirection: 'row', marginHorizontal: 10 },
  nextGroup: { marginTop: space.m },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TARGET,
    paddingHorizontal: 10,
    borderRadius: radius.group,
  },
  label: { flex: 1 },
});
