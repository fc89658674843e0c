import { type JSX, useState } from 'react';

import { itemFacts } from '@consign/domain/items/names';

import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { LongList } from '@app/components/LongList/LongList';
import { Popup } from '@app/components/Modal/Popup';
import { SearchField } from '@app/components/SearchField/SearchField';
import { searchItems, selectItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { ItemThumbnail } from '@app/features/photos/components/ItemThumbnail';
import { i18n } from '@app/language/i18n';

const SHOWN = 200;

interface Props {
  itemIds: readonly string[];
  onSave: (itemIds: string[]) => void;
  onClose: () => void;
}

export function PiecesPopup({ itemIds, onSave, onClose }: Props): JSX.Element {
  const [chosen, setChosen] = useState(itemIds);
  const [search, setSearch] = useState('');
  const pieces = useLocalQuery(
    ['on-sale', search],
    db =>
      search.trim()
        ? searchItems(db, search, { status: 'in_stock', limit: SHOWN })
        : selectItems(
            db,
            "WHERE status = 'in_stock' ORDER BY created_at DESC LIMIT ?",
            [SHOWN],
          ),
    { keepPrevious: true },
  );
  const toggle = (id: string) =>
    setChosen(
      chosen.includes(id)
        ? chosen.filter(each => each !== id)
        : [...chosen, id],
    );

  return (
    <Popup
      title={i18n.t('Chosen pieces')}
      scroll={false}
      dirty={chosen !== itemIds}
      saveLabel={i18n.t('Done')}
      onSave={() => {
        onSave([...chosen]);
        onClose();
      }}
      onClose={onClose}
    >
      <LongList
        header={
          <SearchField
            label={i18n.t('Search pieces')}
            value={search}
            onChangeText={setSearch}
          />
        }
        caption={i18n.t(
          '{count, plural, one {# piece chosen} other {# pieces chosen}}',
          { count: chosen.length },
        )}
        data={pieces.data}
        query={pieces}
        keyOf={piece => piece.id}
        renderRow={piece => (
          <ItemRow
            title={piece.title}
            facts={itemFacts(i18n, piece)}
            price={i18n.money(piece.salePrice)}
            thumbnail={<ItemThumbnail item={piece} />}
            query={search}
            checked={chosen.includes(piece.id)}
            onPress={() => toggle(piece.id)}
          />
        )}
        footer={
          pieces.data?.length === SHOWN
            ? i18n.t('Search to find older pieces.')
            : undefined
        }
        empty={{
          message: i18n.t('No piece on sale matches. Try other words.'),
        }}
      />
    </Popup>
  );
}
