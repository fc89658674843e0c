import { type JSX, useState } from 'react';

import type { Item } from '@consign/domain/items/schemas';

import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/Button/ButtonRow';
import type { IconAction } from '@app/components/Button/IconButton';
import { Group } from '@app/components/Group/Group';
import type { NoticeProps } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { BottomBar } from '@app/components/Screen/BottomBar';
import { Screen } from '@app/components/Screen/Screen';
import { SearchField } from '@app/components/SearchField/SearchField';
import { localDb } from '@app/db/current';
import { findItemByCode } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { useShop } from '@app/features/session/hooks/useSession';
import { FirstSyncBanner } from '@app/features/sync/components/FirstSyncBanner';
import { RecordList } from '@app/features/sync/components/RecordList';
import { StorageBanners } from '@app/features/sync/components/StorageBanners';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { NO_FILTERS, StockChips } from '../components/StockChips';
import { StockRow } from '../components/StockRow';
import { stockSource } from '../stock-queries';

const noStock = (): NoticeProps => ({
  icon: 'stock',
  title: i18n.t('No pieces yet'),
  message: i18n.t(
    'Each piece gets its own label and a line in the police register.',
  ),
  action: {
    label: i18n.t('Add the first piece'),
    onPress: () => go('ItemForm'),
  },
});

export function StockScreen({
  route,
  navigation,
}: ScreenProps<'Stock'>): JSX.Element {
  const filters = route.params ?? {};
  const { timeZone } = useShop();
  const [text, setText] = useState('');
  const [selected, setSelected] = useState<string[] | null>(null);
  const isBare = useLocalQuery(
    ['stock-is-bare'],
    async db => !(await db.first('SELECT 1 FROM items LIMIT 1')),
  ).data;

  const toggle = (id: string) =>
    setSelected(ids =>
      ids?.includes(id)
        ? ids.filter(other => other !== id)
        : [...(ids ?? []), id],
    );
  async function takeScanned(code: string) {
    const item = await findItemByCode(await localDb(), code);
    if (!item) return;
    setText('');
    if (selected) toggle(item.id);
    else go('Item', { id: item.id });
  }

  const actions: IconAction[] = selected
    ? [
        {
          icon: 'close',
          label: i18n.t('Stop selecting'),
          onPress: () => setSelected(null),
        },
      ]
    : [
        {
          icon: 'import',
          label: i18n.t('Import stock'),
          onPress: () => go('ImportStock'),
        },
        {
          icon: 'select',
          label: i18n.t('Select pieces'),
          disabled: isBare,
          onPress: () => setSelected([]),
        },
        {
          icon: 'add',
          label: i18n.t('Add a piece'),
          onPress: () => go('ItemForm'),
        },
      ];
  const noMatch: NoticeProps = {
    icon: 'find',
    message: text
      ? i18n.t('No piece matches. Try fewer letters.')
      : i18n.t('No piece matches these filters.'),
    action: {
      label: i18n.t('Look among all pieces'),
      onPress: () => navigation.setParams({ ...NO_FILTERS, status: 'all' }),
    },
  };
  const seesAll = Object.values(filters).filter(Boolean).join() === 'all';

  return (
    <Screen
      scroll={false}
      actions={actions}
      top={
        isBare === false && (
          <>
            <SearchField
              label={i18n.t('Search stock')}
              value={text}
              onChangeText={setText}
              submitBehavior="submit"
              onSubmitEditing={event => takeScanned(event.nativeEvent.text)}
            />
            <StockChips filters={filters} onChange={navigation.setParams} />
          </>
        )
      }
      bottom={
        selected && (
          <SelectionBar ids={selected} onDone={() => setSelected(null)} />
        )
      }
    >
      <StorageBanners />
      <FirstSyncBanner />
      <RecordList<Item>
        source={stockSource(filters, text, timeZone)}
        caption={count =>
          i18n.t('{count, plural, one {# piece} other {# pieces}}', { count })
        }
        empty={
          isBare
            ? noStock()
            : { ...noMatch, ...(seesAll && { action: undefined }) }
        }
        header={
          isBare && (
            <Group>
              <Row
                icon="import"
                iconColor="orange"
                label={i18n.t('Start from a spreadsheet')}
                detail={i18n.t('A CSV file from Excel, Sheets or Shopify')}
                onPress={() => go('ImportStock')}
              />
            </Group>
          )
        }
        renderRecord={item => (
          <StockRow
            item={item}
            query={text}
            {...(selected && {
              checked: selected.includes(item.id),
              onPress: () => toggle(item.id),
            })}
          />
        )}
      />
    </Screen>
  );
}

function SelectionBar({ ids, onDone }: { ids: string[]; onDone: () => void }) {
  const [id = '', otherId] = ids;
  return (
    <BottomBar>
      <ButtonRow>
        <Button
          kind="secondary"
          icon="merge"
          label={i18n.t('Merge two')}
          disabled={ids.length !== 2}
          onPress={() => {
            onDone();
            go('MergeItems', { id, otherId });
          }}
        />
        <Button
          label={
            ids.length
              ? i18n.t(
                  '{count, plural, one {Print # label} other {Print # labels}}',
                  { count: ids.length },
                )
              : i18n.t('Print labels')
          }
          disabled={ids.length === 0}
          onPress={() => {
            onDone();
            go('PrintLabels', { ids: ids.join() });
          }}
        />
      </ButtonRow>
    </BottomBar>
  );
}
