import { Platform, StyleSheet, View } from 'react-native';
import type { JSX } from 'react';
import Svg, { Rect, Text } from 'react-native-svg';

import type { LabelFormatId } from '@consign/documents/labels/formats';
import { layoutLabel } from '@consign/documents/labels/layout';
import type { Item } from '@consign/domain/items/schemas';

import { useLocalQuery } from '@app/db/useLocalQuery';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { BLACK, WHITE } from '@app/theme/colors';
import { usePalette } from '@app/theme/usePalette';

import { labelItems } from '../label-items';

const FONT = Platform.select({ web: 'system-ui, sans-serif' });

/** Draws the very layout that the PDF gets. */
export function LabelPreview({
  item,
  format,
}: {
  item: Item;
  format: LabelFormatId;
}): JSX.Element {
  const shop = useShop();
  const [label = item] =
    useLocalQuery(['label', item], db => labelItems(db, [item], shop.timeZone))
      .data ?? [];
  const { width, height, marks } = layoutLabel(label, { format, shop });
  const borderColor = usePalette().separator;
  return (
    <View
      accessible
      role="img"
      aria-label={i18n.t('Label of {title} at {price}', {
        title: item.title,
        price: i18n.money(item.salePrice),
      })}
      style={[styles.label, { aspectRatio: width / height, borderColor }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {marks.map((mark, index) =>
          mark.kind === 'box' ? (
            <Rect
              key={index}
              x={mark.x}
              y={mark.y}
              width={mark.width}
              height={mark.height}
              fill={BLACK}
            />
          ) : (
            <Text
              key={index}
              x={mark.x}
              y={mark.y}
              fill={BLACK}
              fontFamily={FONT}
              fontSize={mark.size}
              fontWeight={mark.bold ? '700' : '400'}
              textAnchor={mark.anchor}
            >
              {mark.text}
            </Text>
          ),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    width: '100%',
    maxWidth: 300,
    alignSelf: 'center',
    borderWidth: 1,
    borderRadius: 8,
    backgroundColor: WHITE,
  },
});
