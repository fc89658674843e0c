import { type JSX, useState } from 'react';

import type { Item } from '@consign/domain/items/schemas';

import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { PendingModal } from '@app/components/Modal/PendingModal';
import { SearchField } from '@app/components/SearchField/SearchField';
import { itemsWhere } from '@app/db/record-source';
import { RecordList } from '@app/features/sync/components/RecordList';
import { i18n } from '@app/language/i18n';
import type { ScreenProps } from '@app/navigation/params';

import { MergeChoices } from '../components/MergeChoices';
import { StockRow } from '../components/StockRow';
import { noSuchPiece, useItem } from '../hooks/useItem';
import { textClause } from '../stock-queries';

export function MergeItemsScreen({
  route,
  navigation,
}: ScreenProps<'MergeItems'>): JSX.Element {
  const { id, otherId } = route.params;
  const first = useItem(id);
  const second = useItem(otherId);
  if (first.data && second.data)
    return <MergeChoices pair={[first.data, second.data]} />;
  if (first.data && !otherId) {
    return (
      <PickOther
        item={first.data}
        onPick={other => navigation.setParams({ otherId: other.id })}
      />
    );
  }
  return (
    <PendingModal query={first.data ? second : first} missing={noSuchPiece()} />
  );
}

function PickOther({
  item,
  onPick,
}: {
  item: Item;
  onPick: (other: Item) => void;
}) {
  const [text, setText] = useState('');
  return (
    <ModalScreen scroll={false}>
      <SearchField
        label={i18n.t('Search for the other record')}
        value={text}
        onChangeText={setText}
      />
      <RecordList<Item>
        source={itemsWhere(
          ["status = 'in_stock' AND id <> ?", item.id],
          ['consignor_id IS ?', item.consignorId],
          textClause(text),
        )}
        caption={() => i18n.t('Same piece as {title}', { title: item.title })}
        empty={{
          message: i18n.t(
            'No other piece in stock matches. Both must have the same owner.',
          ),
        }}
        renderRecord={other => (
          <StockRow item={other} query={text} onPress={() => onPick(other)} />
        )}
      />
    </ModalScreen>
  );
}
