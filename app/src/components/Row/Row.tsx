import { type JSX, memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@app/device/bare-views';
import type { SquareColor, Tone } from '@app/theme/colors';
import type { IconName } from '@app/theme/icons';
import { ROW_HEIGHT, space } from '@app/theme/metrics';

import { Icon } from '../Icon/Icon';
import { IconSquare } from '../Icon/IconSquare';
import { Spinner } from '../Spinner/Spinner';
import { Tappable } from '../Tappable/Tappable';
import { Text } from '../Text/Text';

import { Separator } from './Separator';

export interface RowProps {
  label: ReactNode;
  /** A grey line under the label. */
  detail?: string;
  value?: string;
  valueTone?: Tone | 'text';
  /** Makes it an action: `tint`, or `danger` for one that destroys. */
  tone?: Tone;
  /** For a total. */
  bold?: boolean;
  icon?: IconName;
  /** Sets the icon on a coloured square. */
  iconColor?: SquareColor;
  /** Shown at the end; not a control, if the row is one. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  /** By default, a row that is pressed and has no tone shows one. */
  chevron?: boolean;
  /** Makes it one of several choices, with a tick when true. */
  checked?: boolean;
  role?: 'radio' | 'checkbox' | 'switch';
  disabled?: boolean;
  busy?: boolean;
}

const ICON_WIDTH = 29;

export const Row = memo(function Line(props: RowProps): JSX.Element {
  const { label, detail, value, tone, bold, icon, iconColor, onPress } = props;
  const { checked, disabled, busy, trailing, valueTone } = props;
  const role = props.role ?? (checked === undefined ? 'button' : 'radio');
  const chevron = props.chevron ?? (onPress && !tone && role === 'button');
  const content = (
    <>
      {icon && (
        <Box style={styles.icon}>
          {iconColor ? (
            <IconSquare name={icon} color={iconColor} />
          ) : (
            <Icon name={icon} color={disabled ? 'secondary' : tone} />
          )}
        </Box>
      )}
      <Box style={styles.texts}>
        <Box style={[styles.labels, detail ? styles.withDetail : null]}>
          <Text bold={bold} color={disabled ? 'secondary' : tone}>
            {label}
          </Text>
          {detail ? (
            <Text variant="footnote" color="secondary">
              {detail}
            </Text>
          ) : null}
        </Box>
        {value ? (
          <Text
            variant={bold ? 'headline' : 'callout'}
            color={valueTone ?? (bold ? 'text' : 'secondary')}
            selectable={!onPress}
            style={styles.value}
          >
            {value}
          </Text>
        ) : null}
      </Box>
      {busy ? <Spinner /> : trailing}
      {role === 'radio' && (
        <Box style={styles.tick}>
          {checked && <Icon name="check" size={22} />}
        </Box>
      )}
      {role === 'checkbox' && (
        <Icon
          name={checked ? 'done' : 'unchecked'}
          color={checked ? 'tint' : 'secondary'}
        />
      )}
      {chevron && (
        <Box style={styles.chevron}>
          <Icon name="forward" size={20} color="secondary" />
        </Box>
      )}
      <Separator inset={icon ? space.l + ICON_WIDTH + space.m : space.l} />
    </>
  );
  if (!onPress) return <Box style={styles.row}>{content}</Box>;
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      feedback="highlight"
      disabled={disabled || busy}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
  },
  icon: { width: ICON_WIDTH, alignItems: 'center' },
  // A value too long to sit beside its label moves under it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    paddingVertical: 10,
  },
  labels: { flexShrink: 1, gap: 1 },
  withDetail: { flexGrow: 1, flexBasis: 120 },
  value: { flexShrink: 1 },
  tick: { width: 22 },
  chevron: { marginHorizontal: -6 },
});
