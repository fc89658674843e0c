import type { JSX } from 'react';

import { itemFacts } from '@consign/domain/items/names';
import type { Item } from '@consign/domain/items/schemas';
import type { Lot } from '@consign/domain/lots/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { counted } from '@consign/domain/text/words';
import { formatInstant } from '@consign/domain/time/format';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { selectRecords } from '@app/db/database';
import { itemsWhere } from '@app/db/record-source';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { useShop } from '@app/features/session/hooks/useSession';
import { StockRow } from '@app/features/stock/components/StockRow';
import { RecordList } from '@app/features/sync/components/RecordList';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { splitModeNames } from '../lot-form';

export function LotScreen({ route }: ScreenProps<'Lot'>): JSX.Element {
  const { id } = route.params;
  const { timeZone } = useShop();
  const [lot] =
    useLocalQuery(['lot', id], db =>
      selectRecords<Lot>(db, 'SELECT data FROM lots WHERE id = ?', [id]),
    ).data ?? [];
  return (
    <Screen title={lot?.supplier} scroll={false}>
      <RecordList<Item>
        source={{ ...itemsWhere(['lot_id = ?', id]), orderBy: 'n' }}
        caption={count => counted(count, 'piece')}
        empty={{
          icon: 'lot',
          message:
            'This lot is not on this device. It may come with the next sync.',
        }}
        header={
          lot && (
            <Group>
              <Row bold label="Total cost" value={formatMoney(lot.totalCost)} />
              <Row label="Cost split" value={splitModeNames[lot.splitMode]} />
              <Row
                label="Entered"
                value={formatInstant(lot.createdAt, timeZone)}
              />
              <Row
                tone="tint"
                label="Print labels"
                onPress={() => go('PrintLabels', { lotId: id })}
              />
            </Group>
          )
        }
        renderRecord={item => (
          <StockRow
            item={item}
            facts={[
              `Cost ${formatMoney(item.purchasePrice ?? 0)}`,
              ...itemFacts(i18n, item),
            ]}
          />
        )}
      />
    </Screen>
  );
}
