import { type JSX, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type CashCount,
  countTotal,
  denominations,
  pileSize,
} from '@consign/domain/drawer/schemas';

import { Group } from '@app/components/Group/Group';
import { NumberRow } from '@app/components/Input/NumberRow';
import { Popup } from '@app/components/Modal/Popup';
import { Text } from '@app/components/Text/Text';
import { i18n } from '@app/language/i18n';

const SMALLEST_NOTE = 500;

const sections = () => [
  {
    caption: i18n.t({ id: 'Notes (banknotes)', message: 'Notes' }),
    values: denominations.filter(value => value >= SMALLEST_NOTE),
  },
  {
    caption: i18n.t('Coins'),
    values: denominations.filter(value => value < SMALLEST_NOTE),
  },
];

const nameOf = (value: number) =>
  value < 100
    ? i18n.t('{count} cent', { count: value })
    : i18n.t('€{count}', { count: value / 100 });

interface Props {
  count: CashCount;
  onDone: (count: CashCount) => void;
  onClose: () => void;
}

export function CountPopup({ count, onDone, onClose }: Props): JSX.Element {
  const [typed, setTyped] = useState(new Map<number, number | null>());
  const sizeOf = (value: number) =>
    typed.has(value)
      ? (typed.get(value) ?? null)
      : (count.find(pile => pile.value === value)?.count ?? null);
  const errorOf = (value: number) =>
    pileSize.safeParse(sizeOf(value) ?? 0).error?.issues[0]?.message;
  const piles = denominations
    .filter(value => sizeOf(value) && !errorOf(value))
    .map(value => ({ value, count: sizeOf(value) ?? 0 }));

  function save() {
    if (denominations.some(errorOf)) return;
    onDone(piles);
    onClose();
  }

  return (
    <Popup
      title={i18n.t('Notes and coins')}
      saveLabel={i18n.t('Done')}
      dirty={typed.size > 0}
      onSave={save}
      onClose={onClose}
      bottom={
        <Text variant="headline" centered aria-live="polite">
          {i18n.t('{amount} counted', {
            amount: i18n.money(countTotal(piles)),
          })}
        </Text>
      }
    >
      {sections().map(({ caption, values }) => (
        <Group key={caption} caption={caption}>
          <View style={styles.grid}>
            {values.map(value => (
              <View key={value} style={styles.cell}>
                <NumberRow
                  unit="count"
                  label={nameOf(value)}
                  placeholder="0"
                  prefix="×"
                  value={sizeOf(value)}
                  error={errorOf(value)}
                  onChange={size => setTyped(new Map(typed).set(value, size))}
                />
              </View>
            ))}
          </View>
        </Group>
      ))}
    </Popup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%' },
});
