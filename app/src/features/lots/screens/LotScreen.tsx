import type { JSX } from 'react';

import { itemFacts } from '@consign/domain/items/names';
import type { Item } from '@consign/domain/items/schemas';
import { explain } from '@consign/domain/language/reason';

import { Banner } from '@app/components/Banner/Banner';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { itemsWhere } from '@app/db/record-source';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { saveItems } from '@app/db/writes';
import { useShop } from '@app/features/session/hooks/useSession';
import { StockRow } from '@app/features/stock/components/StockRow';
import { readLotCosts } from '@app/features/stock/lot-costs';
import { RecordList } from '@app/features/sync/components/RecordList';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { splitModeNames } from '../lot-form';

export function LotScreen({ route }: ScreenProps<'Lot'>): JSX.Element {
  const { id } = route.params;
  const { timeZone } = useShop();
  const { lot, problem, mend } =
    useLocalQuery(['lot', id], db => readLotCosts(db, id)).data ?? {};
  return (
    <Screen title={lot?.supplier} scroll={false}>
      <RecordList<Item>
        source={{ ...itemsWhere(['lot_id = ?', id]), orderBy: 'n' }}
        caption={count =>
          i18n.t('{count, plural, one {# piece} other {# pieces}}', { count })
        }
        empty={{
          icon: 'lot',
          message: i18n.t(
            'This lot is not on this device. It may come with the next sync.',
          ),
        }}
        header={
          lot && (
            <>
              {problem && (
                <Banner
                  message={explain(i18n, problem)}
                  action={
                    mend
                      ? {
                          label: i18n.t('Share out'),
                          onPress: () => saveItems(mend).catch(toastError),
                        }
                      : undefined
                  }
                />
              )}
              <Group>
                <Row
                  bold
                  label={i18n.t('Total cost')}
                  value={i18n.money(lot.totalCost)}
                />
                <Row
                  label={i18n.t('Cost split')}
                  value={splitModeNames()[lot.splitMode]}
                />
                <Row
                  label={i18n.t('Entered')}
                  value={i18n.instant(lot.createdAt, timeZone)}
                />
                <Row
                  tone="tint"
                  label={i18n.t('Print labels')}
                  onPress={() => go('PrintLabels', { lotId: id })}
                />
              </Group>
            </>
          )
        }
        renderRecord={item => (
          <StockRow
            item={item}
            facts={[
              i18n.t('Cost {amount}', {
                amount: i18n.money(item.purchasePrice ?? 0),
              }),
              ...itemFacts(i18n, item),
            ]}
          />
        )}
      />
    </Screen>
  );
}
