import { type JSX, useMemo, useState } from 'react';

import { itemFacts } from '@consign/domain/items/names';
import type { Item } from '@consign/domain/items/schemas';

import { Button } from '@app/components/Button/Button';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { BottomBar } from '@app/components/Screen/BottomBar';
import { Screen } from '@app/components/Screen/Screen';
import { Segments } from '@app/components/Segments/Segments';
import { toastError } from '@app/components/Toast/toast';
import { localDb } from '@app/db/current';
import { countRecords, readRecords } from '@app/db/record-source';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { ItemThumbnail } from '@app/features/photos/components/ItemThumbnail';
import { RecordList } from '@app/features/sync/components/RecordList';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { FormatRows } from '../components/FormatRows';
import { usePrintLabels } from '../hooks/usePrintLabels';
import { type LabelList, labelList, labelListsOf } from '../label-lists';

/** A whole number of sheets of either size. */
const MOST_AT_ONCE = 600;

const emptyMessage = (list: LabelList, importId?: string) =>
  importId
    ? i18n.t(
        'No piece of this import needs a label. Those with a code already have one.',
      )
    : list === 'changed'
      ? i18n.t(
          'Nothing to reprint. A piece shows here when its price or size differs from its label.',
        )
      : i18n.t('Every piece in stock has a label.');

function printLabel(list: LabelList, count: number, isPart: boolean) {
  if (isPart) {
    return list === 'changed'
      ? i18n.t('Reprint the first {count} labels', { count })
      : i18n.t('Print the first {count} labels', { count });
  }
  return list === 'changed'
    ? i18n.t(
        '{count, plural, one {Reprint # label} other {Reprint # labels}}',
        { count },
      )
    : i18n.t('{count, plural, one {Print # label} other {Print # labels}}', {
        count,
      });
}

export function LabelsScreen({
  route,
  navigation,
}: ScreenProps<'Labels'>): JSX.Element {
  const printing = usePrintLabels();
  const importId = route.params?.importId;
  const labelLists = useMemo(() => labelListsOf(importId), [importId]);
  const chosen = labelList.safeParse(route.params?.list).data;
  const setChosen = (list: LabelList) => navigation.setParams({ list });
  const [busy, setBusy] = useState(false);
  const counts = useLocalQuery(['label-counts', importId], async db => ({
    changed: await countRecords(db, labelLists.changed),
    unprinted: await countRecords(db, labelLists.unprinted),
  })).data ?? { changed: 0, unprinted: 0 };
  const list =
    chosen ??
    (importId || (counts.changed === 0 && counts.unprinted > 0)
      ? 'unprinted'
      : 'changed');
  const count = Math.min(counts[list], MOST_AT_ONCE);

  async function print() {
    setChosen(list);
    setBusy(true);
    try {
      await printing.print(
        await readRecords<Item>(await localDb(), labelLists[list], count),
      );
    } catch (error) {
      toastError(error);
    }
    setBusy(false);
  }
  return (
    <Screen
      scroll={false}
      top={
        <Block>
          <Segments
            label={i18n.t('Labels to print')}
            value={list}
            onChange={setChosen}
            options={[
              {
                value: 'changed',
                label: i18n.t('Reprint ({changed})', counts),
              },
              {
                value: 'unprinted',
                label: i18n.t('No label yet ({unprinted})', counts),
              },
            ]}
          />
        </Block>
      }
      bottom={
        count > 0 && (
          <BottomBar>
            <Button
              icon="print"
              label={printLabel(list, count, count < counts[list])}
              busy={busy}
              onPress={print}
            />
          </BottomBar>
        )
      }
    >
      <RecordList<Item>
        source={labelLists[list]}
        header={
          <Group>
            <FormatRows printing={printing} />
          </Group>
        }
        empty={{ icon: 'label', message: emptyMessage(list, importId) }}
        renderRecord={item => (
          <ItemRow
            title={item.title}
            facts={itemFacts(i18n, item)}
            price={i18n.money(item.salePrice)}
            thumbnail={<ItemThumbnail item={item} />}
            onPress={() => go('Item', { id: item.id })}
            formerPrice={
              item.labelPrintedPrice === null ||
              item.labelPrintedPrice === item.salePrice
                ? undefined
                : i18n.money(item.labelPrintedPrice)
            }
          />
        )}
      />
    </Screen>
  );
}
