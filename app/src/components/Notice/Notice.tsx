import { StyleSheet } from 'react-native';
import type { JSX } from 'react';

import { Box } from '@app/device/bare-views';
import type { IconName } from '@app/theme/icons';
import { space } from '@app/theme/metrics';

import { Button } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { Separator } from '../Row/Separator';
import { Spinner } from '../Spinner/Spinner';
import { Text } from '../Text/Text';

export interface NoticeProps {
  icon?: IconName;
  title?: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; onPress: () => unknown };
  loading?: boolean;
}

/** An empty, loading or failed state. It sits inside its group. */
export function Notice({
  icon,
  title,
  message,
  action,
  loading,
}: NoticeProps): JSX.Element {
  return (
    <Box style={[styles.notice, action && styles.withAction]}>
      {loading && <Spinner />}
      {icon && <Icon name={icon} size={36} color="secondary" />}
      {title ? (
        <Text variant="headline" centered>
          {title}
        </Text>
      ) : null}
      {message ? (
        <Text
          variant="subhead"
          color="secondary"
          centered
          style={styles.message}
        >
          {message}
        </Text>
      ) : null}
      {action && <Button kind="plain" {...action} />}
      <Separator />
    </Box>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.xl,
    paddingVertical: 28,
  },
  withAction: { paddingBottom: space.l },
  message: { maxWidth: 380 },
});
