import { type JSX, useState } from 'react';

import type { Item } from '@consign/domain/items/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { counted } from '@consign/domain/text/words';

import { Button } from '@app/components/Button/Button';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { BottomBar } from '@app/components/Screen/BottomBar';
import { Screen } from '@app/components/Screen/Screen';
import { Segments } from '@app/components/Segments/Segments';
import { toastError } from '@app/components/Toast/toast';
import { localDb } from '@app/db/current';
import { countRecords, readRecords } from '@app/db/record-source';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { StockRow } from '@app/features/stock/components/StockRow';
import { RecordList } from '@app/features/sync/components/RecordList';
import type { ScreenProps } from '@app/navigation/params';

import { FormatRows } from '../components/FormatRows';
import { usePrintLabels } from '../hooks/usePrintLabels';
import { type LabelList, labelList, labelLists } from '../label-lists';

/** A whole number of sheets of either size. */
const MOST_AT_ONCE = 600;

const emptyMessages: Record<LabelList, string> = {
  changed:
    'Nothing to reprint. A piece shows here when its price differs from its label.',
  unprinted: 'Every piece in stock has a label.',
};

export function LabelsScreen({
  route,
  navigation,
}: ScreenProps<'Labels'>): JSX.Element {
  const printing = usePrintLabels();
  const chosen = labelList.safeParse(route.params?.list).data;
  const setChosen = (list: LabelList) => navigation.setParams({ list });
  const [busy, setBusy] = useState(false);
  const counts = useLocalQuery(['label-counts'], async db => ({
    changed: await countRecords(db, labelLists.changed),
    unprinted: await countRecords(db, labelLists.unprinted),
  })).data ?? { changed: 0, unprinted: 0 };
  const list =
    chosen ??
    (counts.changed === 0 && counts.unprinted > 0 ? 'unprinted' : 'changed');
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
  const verb = list === 'changed' ? 'Reprint' : 'Print';
  const part = count < counts[list] ? 'the first ' : '';
  return (
    <Screen
      scroll={false}
      top={
        <Block>
          <Segments
            label="Labels to print"
            value={list}
            onChange={setChosen}
            options={[
              { value: 'changed', label: `Reprint (${counts.changed})` },
              {
                value: 'unprinted',
                label: `No label yet (${counts.unprinted})`,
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
              label={`${verb} ${part}${counted(count, 'label')}`}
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
        empty={{ icon: 'label', message: emptyMessages[list] }}
        renderRecord={item => (
          <StockRow
            item={item}
            formerPrice={
              item.labelPrintedPrice === null
                ? undefined
                : formatMoney(item.labelPrintedPrice)
            }
          />
        )}
      />
    </Screen>
  );
}
