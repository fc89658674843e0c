import { type JSX, type ReactNode, useState } from 'react';

import { itemFacts } from '@consign/domain/items/names';
import type { Item } from '@consign/domain/items/schemas';

import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { LongList } from '@app/components/LongList/LongList';
import { SearchField } from '@app/components/SearchField/SearchField';
import { searchItems, selectItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { ItemThumbnail } from '@app/features/photos/components/ItemThumbnail';
import { i18n } from '@app/language/i18n';

const SHOWN = 200;

interface Props {
  chosen: readonly string[];
  onChange: (itemIds: string[]) => void;
  /** Which of the pieces in stock are offered. All of them by default. */
  only?: (piece: Item) => boolean;
  /** Goes above the search field, and scrolls with the list. */
  header?: ReactNode;
}

/** The newest pieces in stock, with a search and a tick on each chosen one. */
export function PieceChecklist(props: Props): JSX.Element {
  const { chosen, onChange, only, header } = props;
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
    onChange(
      chosen.includes(id)
        ? chosen.filter(each => each !== id)
        : [...chosen, id],
    );

  return (
    <LongList
      header={
        <>
          {header}
          <SearchField
            label={i18n.t('Search pieces')}
            value={search}
            onChangeText={setSearch}
          />
        </>
      }
      caption={i18n.t(
        '{count, plural, one {# piece chosen} other {# pieces chosen}}',
        { count: chosen.length },
      )}
      data={only ? pieces.data?.filter(only) : pieces.data}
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
      empty={{ message: i18n.t('No piece on sale matches. Try other words.') }}
    />
  );
}
