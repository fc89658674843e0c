import { type ComponentRef, type JSX, memo, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { itemFacts, statusNames } from '@consign/domain/items/names';
import type { Item } from '@consign/domain/items/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { afterSale } from '@consign/domain/till/availability';
import { holds } from '@consign/domain/till/cart';

import { Group } from '@app/components/Group/Group';
import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { reveal } from '@app/device/keyboard';
import { ItemThumbnail } from '@app/features/photos/components/ItemThumbnail';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { useAppSelector } from '@app/store/hooks';

import type { SearchResults as Results } from '../hooks/useTillSearch';
import type { OpenPopup } from '../popups';

interface Props {
  results: Results | undefined;
  error: Error | null;
  /** The row that Enter takes, if that is worth showing. */
  active: number | null;
  onPick: (item: Item) => void;
  onMore: () => void;
  open: OpenPopup;
}

function captionOf({ text, items, more }: Results): string | undefined {
  if (items.length === 0) return undefined;
  if (text === '') return 'Newest in stock';
  if (!items.some(item => item.status === 'in_stock')) return 'None in stock';
  return `${items.length}${more ? '+' : ''} in stock`;
}

export const SearchResults = memo(function Results({
  results,
  error,
  active,
  onPick,
  onMore,
  open,
}: Props): JSX.Element | null {
  if (error) {
    return (
      <Group>
        <Notice
          icon="error"
          title="The search failed"
          message={error.message}
        />
      </Group>
    );
  }
  if (!results) return null;
  const { text, items, more } = results;
  return (
    <>
      <Group caption={captionOf(results)}>
        {/* Keyed by place: a keystroke then rewrites rows instead of remaking them. */}
        {items.map((item, place) => (
          <ResultRow
            key={place}
            found={item}
            query={text}
            active={place === active}
            follow={place === active && place > 0}
            onPick={onPick}
          />
        ))}
        {more && <Row label="Show more" tone="tint" onPress={onMore} />}
        {items.length === 0 &&
          (text === '' ? (
            <Notice
              icon="stock"
              title="Nothing in stock"
              message="Pieces appear here once they are entered."
              action={{ label: 'Open Stock', onPress: () => go('Stock') }}
            />
          ) : (
            <Notice
              title="No piece matches"
              message="Try fewer words, or the digits on its label."
            />
          ))}
      </Group>
      <Group>
        <Row
          label="Sell a piece with no label"
          tone="tint"
          onPress={() => open({ name: 'new-piece', title: text })}
        />
      </Group>
    </>
  );
});

const ResultRow = memo(function Result(props: {
  found: Item;
  query: string;
  active: boolean;
  /** The arrow keys have reached it. */
  follow: boolean;
  onPick: (item: Item) => void;
}): JSX.Element {
  const { found, query, active, follow, onPick } = props;
  const inCart = useAppSelector(({ till }) => holds(till.cart, found.id));
  const status = useAppSelector(
    ({ till }) => afterSale(found, till.lastSale).status,
  );
  const row = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (follow) reveal(row.current);
  }, [follow]);
  const forSale = status === 'in_stock';
  const mark = inCart
    ? ({ icon: 'done', color: 'success' } as const)
    : ({ icon: 'addFilled' } as const);
  return (
    <View ref={row}>
      <ItemRow
        title={found.title}
        facts={
          inCart
            ? [found.brand, found.size, 'In the cart']
            : itemFacts(i18n, found)
        }
        price={formatMoney(found.salePrice)}
        thumbnail={<ItemThumbnail item={found} />}
        badge={
          forSale
            ? undefined
            : { label: statusNames(i18n)[status], tone: 'warning' }
        }
        mark={forSale ? mark : undefined}
        query={query}
        active={active}
        onPress={() => onPick(found)}
      />
    </View>
  );
});
