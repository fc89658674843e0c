import { StyleSheet } from 'react-native';
import type { JSX, ReactNode } from 'react';

import { facts } from '@consign/domain/text/facts';

import { Box } from '@app/device/bare-views';
import { useBackgrounds } from '@app/theme/color-styles';
import type { Palette } from '@app/theme/colors';
import type { IconName } from '@app/theme/icons';
import { space } from '@app/theme/metrics';

import { Badge, type BadgeProps } from '../Badge/Badge';
import { type IconAction, IconButton } from '../Button/IconButton';
import { Icon } from '../Icon/Icon';
import { Separator } from '../Row/Separator';
import { Tappable } from '../Tappable/Tappable';
import { Highlight } from '../Text/Highlight';
import { Text } from '../Text/Text';
import { Thumbnail, THUMBNAIL_SIZE } from '../Thumbnail/Thumbnail';

interface Props {
  title: string;
  /** Joined by bars; empty ones are left out. */
  facts?: (string | null | undefined | false)[];
  /** A second grey line. */
  note?: string;
  price?: string;
  /** Struck out under the price. */
  formerPrice?: string;
  thumbnail?: ReactNode;
  badge?: BadgeProps;
  /** A search, whose matches are set in bold. */
  query?: string;
  onPress?: () => unknown;
  /** An icon at the end that shows what pressing the row does. */
  mark?: { icon: IconName; color?: keyof Palette };
  /** A button of its own at the end. */
  action?: IconAction;
  /** Makes the row a checkbox. */
  checked?: boolean;
  /** The row that the Enter key would take. */
  active?: boolean;
}

export function ItemRow(props: Props): JSX.Element {
  const { title, price, formerPrice, badge, query, onPress } = props;
  const { action, checked, active } = props;
  const backgrounds = useBackgrounds();
  const detail = facts(...(props.facts ?? []));
  const tick = checked
    ? ({ icon: 'done', color: 'tint' } as const)
    : ({ icon: 'unchecked', color: 'secondary' } as const);
  const mark = checked === undefined ? props.mark : tick;
  const content = (
    <>
      {props.thumbnail ?? <Thumbnail seed={title} />}
      <Box style={styles.texts}>
        <Text variant="callout" numberOfLines={2}>
          <Highlight text={title} query={query} />
        </Text>
        {detail ? (
          <Text variant="footnote" color="secondary" numberOfLines={1}>
            <Highlight text={detail} query={query} />
          </Text>
        ) : null}
        {props.note ? (
          <Text variant="footnote" color="secondary" numberOfLines={2}>
            <Highlight text={props.note} query={query} />
          </Text>
        ) : null}
      </Box>
      <Box style={styles.end}>
        {price ? <Text>{price}</Text> : null}
        {formerPrice ? (
          <Text variant="footnote" color="secondary" style={styles.former}>
            {formerPrice}
          </Text>
        ) : null}
        {badge && <Badge {...badge} />}
      </Box>
      {mark && <Icon name={mark.icon} color={mark.color} />}
    </>
  );
  const main = [styles.main, action && styles.beforeAction];
  return (
    <Box style={[styles.row, active && backgrounds.tintSoft]}>
      {onPress ? (
        <Tappable
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          feedback={action ? 'fade' : 'highlight'}
          onPress={onPress}
          style={main}
        >
          {content}
        </Tappable>
      ) : (
        <Box style={main}>{content}</Box>
      )}
      {action && (
        <Box style={styles.action}>
          <IconButton color="secondary" size={21} {...action} />
        </Box>
      )}
      <Separator inset={space.l + THUMBNAIL_SIZE + space.m} />
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: 9,
  },
  beforeAction: { paddingRight: 0 },
  texts: { flex: 1, gap: 1 },
  end: { alignItems: 'flex-end', gap: 2 },
  former: { textDecorationLine: 'line-through' },
  action: { marginRight: space.xs },
});
