import type { JSX } from 'react';

import type { Lot } from '@consign/domain/lots/schemas';
import { facts } from '@consign/domain/text/facts';
import { shopDay } from '@consign/domain/time/shop-time';

import { LongList } from '@app/components/LongList/LongList';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { selectRecords } from '@app/db/database';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

const addLot = () => go('LotForm');

export function LotsScreen(): JSX.Element {
  const { timeZone } = useShop();
  const query = useLocalQuery(['lots'], db =>
    selectRecords<Lot & { pieces: number }>(
      db,
      `SELECT json_set(data, '$.pieces',
         (SELECT count(*) FROM items WHERE lot_id = lots.id)) AS data
       FROM lots ORDER BY created_at DESC`,
    ),
  );
  return (
    <Screen
      scroll={false}
      actions={[{ icon: 'add', label: i18n.t('New lot'), onPress: addLot }]}
    >
      <LongList
        data={query.data}
        query={query}
        keyOf={lot => lot.id}
        empty={{
          icon: 'lot',
          title: i18n.t('No lots yet'),
          message: i18n.t(
            'Bought several pieces for one price? Enter them together and share out the cost.',
          ),
          action: { label: i18n.t('Enter a lot'), onPress: addLot },
        }}
        renderRow={lot => (
          <Row
            label={lot.supplier}
            detail={facts(
              i18n.day(shopDay(lot.createdAt, timeZone)),
              i18n.t('{count, plural, one {# piece} other {# pieces}}', {
                count: lot.pieces,
              }),
            )}
            value={i18n.money(lot.totalCost)}
            onPress={() => go('Lot', { id: lot.id })}
          />
        )}
      />
    </Screen>
  );
}
