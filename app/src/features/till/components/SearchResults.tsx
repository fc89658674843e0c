import { type JSX, memo, useCallback, useLayoutEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { itemFacts, statusName } from '@consign/domain/items/names';
import type { Item } from '@consign/domain/items/schemas';
import type { PriceList } from '@consign/domain/promotions/price-list';
import { offerPrice, struckPrice } from '@consign/domain/sales/pricing';
import { afterSale } from '@consign/domain/till/availability';
import { holds } from '@consign/domain/till/cart';

import { errorMessage } from '@app/api/errors';
import { Group } from '@app/components/Group/Group';
import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { useShared } from '@app/components/KitProvider/shared-value';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { ListQuery } from '@app/components/Text/Highlight';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { hasKeyboard, reveal, useShortcuts } from '@app/device/keyboard';
import { ItemThumbnail } from '@app/features/photos/components/ItemThumbnail';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { useAppSelector } from '@app/store/hooks';
import { space } from '@app/theme/metrics';

import { usePieceNote } from '../hooks/usePieceNote';
import type { OpenPopup } from '../popups';
import { promotionBadge, useTillPrices } from '../prices';
import { findPieces, type FoundPieces, type TillSearch } from '../search';

interface Props {
  search: TillSearch;
  /** An empty field lists the newest pieces. Otherwise it draws nothing. */
  browse: boolean;
  /** Whether there is a list on screen, which on a phone takes the cart's place. */
  onListing: (listing: boolean) => void;
  onPick: (item: Item) => void;
  open: OpenPopup;
}

function captionOf({ text, items, more }: FoundPieces): string | undefined {
  const count = items.length;
  if (count === 0) return undefined;
  if (text === '') return i18n.t('Newest in stock');
  if (!items.some(item => item.status === 'in_stock'))
    return i18n.t('None in stock');
  return more
    ? i18n.t('{count}+ in stock', { count })
    : i18n.t('{count} in stock', { count });
}

export const SearchResults = memo(function Results(
  props: Props,
): JSX.Element | null {
  const { search, browse, onListing, onPick, open } = props;
  const wanted = useShared(search.wanted);
  const searching = wanted.text !== '';
  const { data: found, error } = useLocalQuery(
    ['till-search', wanted],
    db => findPieces(db, wanted),
    { keepPrevious: true, enabled: browse || searching },
  );
  const listing = browse || (searching && Boolean(found?.text || error));
  useLayoutEffect(() => onListing(listing), [listing, onListing]);

  if (!listing) return null;
  return <ResultList {...{ search, found, error, onPick, open }} />;
});

/** Apart from the search itself, so that a key redraws it once: when the pieces are found. */
const ResultList = memo(function List(
  props: Pick<Props, 'search' | 'onPick' | 'open'> & {
    found?: FoundPieces;
    error: Error | null;
  },
): JSX.Element {
  const { search, found, error, onPick, open } = props;
  const active = useShared(search.active);
  const noteOf = usePieceNote();
  const { offerFor } = useTillPrices();
  const searching = Boolean(found?.text);

  const last = (found?.items.length ?? 1) - 1;
  const move = (by: number) =>
    search.active.set(Math.max(0, Math.min(active + by, last)));
  useShortcuts(
    searching ? { ArrowDown: () => move(1), ArrowUp: () => move(-1) } : {},
  );

  const sellUnlabelled = useCallback(
    () => open({ name: 'new-piece', title: search.typed.get().trim() }),
    [open, search],
  );

  const marked = searching && (hasKeyboard || active > 0) ? active : null;
  return (
    <ScrollView
      testID={`results for ${found?.text}`}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.results}
    >
      {error ? (
        <Group>
          <Notice
            icon="error"
            title={i18n.t('The search failed')}
            message={errorMessage(error)}
          />
        </Group>
      ) : (
        found && (
          <ListQuery value={found.text}>
            <Group caption={captionOf(found)}>
              {/* Keyed by place: a keystroke then rewrites rows instead of remaking them. */}
              {found.items.map((item, place) => (
                <ResultRow
                  key={place}
                  found={item}
                  note={noteOf(item)}
                  offerFor={offerFor}
                  active={place === marked}
                  follow={place === marked && place > 0}
                  onPick={onPick}
                />
              ))}
              {found.more && (
                <Row
                  label={i18n.t('Show more')}
                  tone="tint"
                  onPress={search.showMore}
                />
              )}
              {found.items.length === 0 && (
                <NoPieces searched={found.text !== ''} />
              )}
            </Group>
            <Group>
              <Row
                label={i18n.t('Sell a piece with no label')}
                tone="tint"
                onPress={sellUnlabelled}
              />
            </Group>
          </ListQuery>
        )
      )}
    </ScrollView>
  );
});

function NoPieces({ searched }: { searched: boolean }): JSX.Element {
  return searched ? (
    <Notice
      title={i18n.t('No piece matches')}
      message={i18n.t('Try fewer words, or the digits on its label.')}
    />
  ) : (
    <Notice
      icon="stock"
      title={i18n.t('Nothing in stock')}
      message={i18n.t('Pieces appear here once they are entered.')}
      action={{ label: i18n.t('Open Stock'), onPress: () => go('Stock') }}
    />
  );
}

const ResultRow = memo(function Result(props: {
  found: Item;
  note: string;
  offerFor: PriceList;
  active: boolean;
  /** The arrow keys have reached it. */
  follow: boolean;
  onPick: (item: Item) => void;
}): JSX.Element {
  const { found, note, active, follow, onPick } = props;
  const inCart = useAppSelector(({ till }) => holds(till.cart, found.id));
  const offSale = useAppSelector(({ till }) => {
    const item = afterSale(found, till.lastSale);
    return item.status === 'in_stock' ? null : statusName(i18n, item);
  });
  const offer = props.offerFor(found);
  const struck = struckPrice(offer);
  const mark = inCart
    ? ({ icon: 'done', color: 'success' } as const)
    : ({ icon: 'addFilled' } as const);
  return (
    <>
      {follow && <ScrollHere />}
      <ItemRow
        title={found.title}
        facts={
          inCart
            ? [found.brand, found.size, i18n.t('In the cart')]
            : itemFacts(i18n, found)
        }
        note={note}
        price={i18n.money(offerPrice(offer))}
        formerPrice={struck === null ? undefined : i18n.money(struck)}
        thumbnail={<ItemThumbnail item={found} />}
        badge={
          offSale ? { label: offSale, tone: 'warning' } : promotionBadge(offer)
        }
        mark={offSale ? undefined : mark}
        active={active}
        onPress={() => onPick(found)}
      />
    </>
  );
});

function ScrollHere(): JSX.Element {
  return <View ref={reveal} />;
}

const styles = StyleSheet.create({
  // Sized by the room left, a browser need not measure its rows at each key.
  scroll: { flex: 1 },
  results: { paddingTop: space.s },
});
