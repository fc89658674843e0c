import { type JSX, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import type { Unit } from '@consign/domain/assistant/query';
import { type AnswerRow, formatValue } from '@consign/domain/assistant/schemas';

import { Text } from '@app/components/Text/Text';
import { i18n } from '@app/language/i18n';
import { space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

const HEIGHT = 130;
const WIDEST_BAR = 48;

export function BarChart({
  rows,
  unit,
}: {
  rows: AnswerRow[];
  unit: Unit;
}): JSX.Element {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const values = rows.map(row => row.value ?? 0);
  const highest = Math.max(...values);
  // A day of refunds goes below the line.
  const top = Math.max(highest, 0);
  const scale = (HEIGHT - 1) / (top - Math.min(...values, 0) || 1);
  const step = width / rows.length;
  const bar = Math.min(step * 0.75, WIDEST_BAR);
  const peak = i18n.t('Highest: {value}, {label}', {
    value: formatValue(i18n, highest, unit),
    label: rows[values.indexOf(highest)]?.label ?? '',
  });
  return (
    <View style={styles.chart}>
      <Text variant="headline">{peak}</Text>
      <View
        role="img"
        aria-label={i18n.t('Bar chart. {peak}', { peak })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT}>
          {values.map((value, at) => (
            <Rect
              key={at}
              x={at * step + (step - bar) / 2}
              y={(top - Math.max(value, 0)) * scale}
              width={bar}
              height={Math.abs(value) * scale}
              rx={Math.min(bar / 4, 3)}
              fill={value < 0 ? palette.danger : palette.tint}
            />
          ))}
          <Line
            x1={0}
            x2={width}
            y1={top * scale}
            y2={top * scale}
            stroke={palette.separator}
          />
        </Svg>
      </View>
      <View style={styles.ends}>
        <Text variant="footnote" color="secondary">
          {rows[0]?.label}
        </Text>
        {rows.length > 1 && (
          <Text variant="footnote" color="secondary">
            {rows.at(-1)?.label}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.s, paddingTop: space.xs },
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: space.l },
});
