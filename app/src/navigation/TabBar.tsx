import { StyleSheet } from 'react-native';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { JSX } from 'react';

import { Icon } from '@app/components/Icon/Icon';
import { Tappable } from '@app/components/Tappable/Tappable';
import { Text } from '@app/components/Text/Text';
import { Box } from '@app/device/bare-views';
import { i18n } from '@app/language/i18n';
import type { IconName } from '@app/theme/icons';
import { HAIRLINE } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { current } from './current';
import { stackOf, tabs } from './menu';
import { goToSection, openFind } from './navigate';

interface TabProps {
  label: string;
  icon: IconName;
  selected?: boolean;
  onPress: () => void;
}

function Tab({
  label,
  icon,
  selected = false,
  onPress,
}: TabProps): JSX.Element {
  const color = selected ? 'tint' : 'secondary';
  return (
    <Tappable
      aria-label={label}
      {...current(selected)}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={icon} color={color} size={26} />
      <Text variant="tiny" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Tappable>
  );
}

export function TabBar({ state, insets }: BottomTabBarProps): JSX.Element {
  const { bar, separator } = usePalette();
  const look = {
    backgroundColor: bar,
    borderColor: separator,
    paddingBottom: insets.bottom,
  };
  return (
    <Box
      role="navigation"
      aria-label={i18n.t('Screens')}
      style={[styles.bar, look]}
    >
      {tabs.map(({ name, label, icon }) => (
        <Tab
          key={name}
          label={label()}
          icon={icon}
          selected={state.routes[state.index]?.name === stackOf(name)}
          onPress={() => goToSection(name)}
        />
      ))}
      <Tab label={i18n.t('Find')} icon="find" onPress={openFind} />
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: HAIRLINE },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
