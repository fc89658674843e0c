import { StyleSheet } from 'react-native';
import type { JSX } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@app/device/bare-views';
import { i18n } from '@app/language/i18n';
import { space, TARGET } from '@app/theme/metrics';

import { IconButton } from '../Button/IconButton';
import { Icon } from '../Icon/Icon';
import { Tappable } from '../Tappable/Tappable';
import { Text } from '../Text/Text';

import type { HeaderProps } from './header-props';
import { PracticeMark } from './PracticeMark';

const LONG_TITLE = 18;

export function ScreenHeader({
  title,
  subtitle,
  accessory,
  back,
  actions = [],
}: HeaderProps): JSX.Element {
  const { top } = useSafeAreaInsets();
  const buttons = (
    <Box style={styles.actions}>
      {actions.map(action => (
        <IconButton key={action.label} {...action} />
      ))}
    </Box>
  );
  return (
    <Box
      style={[styles.header, { paddingTop: top + (back ? space.xs : space.l) }]}
    >
      {back && (
        <Box style={styles.line}>
          <Tappable
            aria-label={i18n.t('Back to {screen}', { screen: back.title })}
            onPress={back.go}
            style={styles.back}
          >
            <Icon name="back" size={30} />
            <Text color="tint" numberOfLines={1} style={styles.shrinks}>
              {back.title}
            </Text>
          </Tappable>
          {buttons}
        </Box>
      )}
      <Box style={styles.line}>
        <Text
          role="heading"
          variant={title.length > LONG_TITLE ? 'title' : 'largeTitle'}
          numberOfLines={2}
          style={!accessory && styles.shrinks}
        >
          {title}
        </Text>
        {accessory ? (
          <Box style={styles.accessory}>{accessory}</Box>
        ) : (
          <PracticeMark />
        )}
        {!back && buttons}
      </Box>
      {accessory && (
        <Box style={styles.subtitle}>
          <PracticeMark />
          {subtitle ? (
            <Text
              variant="footnote"
              color="secondary"
              numberOfLines={1}
              style={styles.shrinks}
            >
              {subtitle}
            </Text>
          ) : null}
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.l, paddingRight: 6, paddingBottom: space.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: TARGET,
  },
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    minHeight: TARGET,
    marginLeft: -10,
    paddingRight: space.s,
  },
  subtitle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginTop: -space.xs,
  },
  accessory: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginRight: -space.s,
  },
  shrinks: { flexShrink: 1 },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
});
