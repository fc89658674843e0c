import { type JSX, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';

import type { Item } from '@consign/domain/items/schemas';
import { isEmpty } from '@consign/domain/till/cart';
import { codeReadings } from '@consign/domain/till/scanner';

import { choose } from '@app/components/Dialog/dialogs';
import type { InputHandle } from '@app/components/Input/input';
import { Screen } from '@app/components/Screen/Screen';
import {
  hasKeyboard,
  KeyboardScanner,
  useShortcuts,
} from '@app/device/keyboard';
import { keys } from '@app/features/payment/shortcuts';
import { CameraScanner } from '@app/features/photos/components/CameraScanner';
import { FirstSyncBanner } from '@app/features/sync/components/FirstSyncBanner';
import { go } from '@app/navigation/navigate';
import { useAppDispatch, useAppSelector, useAppStore } from '@app/store/hooks';
import { space } from '@app/theme/metrics';
import { useScreenWidth } from '@app/theme/useWide';

import { CartList } from '../components/CartList';
import { CartPane } from '../components/CartPane';
import { PayBar } from '../components/PayBar';
import { SearchResults } from '../components/SearchResults';
import { FIELD_ID, TillField } from '../components/TillField';
import { TillNotice } from '../components/TillNotice';
import { TillPopups } from '../components/TillPopups';
import { useCartUpkeep } from '../hooks/useCartUpkeep';
import { useTillSearch } from '../hooks/useTillSearch';
import type { OpenPopup, TillPopup } from '../popups';
import { addPiece, takeScan } from '../scanning';
import { tillActions } from '../slice';

const TWO_PANES_FROM = 720;

export function TillScreen(): JSX.Element {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const twoPanes = useScreenWidth() >= TWO_PANES_FROM;
  const onTop = useIsFocused();
  const search = useTillSearch(twoPanes);
  const { setText, searching } = search;
  const field = useRef<InputHandle>(null);
  const [popup, setPopup] = useState<TillPopup | null>(null);
  const open: OpenPopup = setPopup;
  const [camera, setCamera] = useState(false);
  useCartUpkeep();

  useFocusEffect(
    useCallback(() => {
      if (hasKeyboard) field.current?.focus();
    }, []),
  );

  // The next customer starts with an empty search.
  const lastSaleId = useAppSelector(state => state.till.lastSale?.id);
  useEffect(() => setText(''), [lastSaleId, setText]);

  const hasPieces = () => store.getState().till.cart.pieces.length > 0;
  useShortcuts({
    [keys.discount]: () =>
      hasPieces() && open({ name: 'discount', itemId: null }),
    [keys.park]: () => open({ name: 'parked' }),
    Escape: () => setText(''),
    ...(searching && {
      ArrowDown: () => search.moveActive(1),
      ArrowUp: () => search.moveActive(-1),
    }),
  });

  const pick = useCallback(
    (item: Item) => {
      // Beside the cart, the results stay for the next piece.
      if (!dispatch(addPiece(item)) || twoPanes) return;
      setText('');
      if (!hasKeyboard) Keyboard.dismiss();
    },
    [dispatch, setText, twoPanes],
  );

  async function showMore() {
    const empty = isEmpty(store.getState().till.cart);
    const name = await choose({
      title: 'This sale',
      choices: [
        { value: 'new-piece', label: 'Sell a piece with no label' },
        { value: 'customer', label: 'Name the customer' },
        { value: 'credit-note', label: 'Use a credit note' },
        ...(empty
          ? []
          : [
              {
                value: 'clear',
                label: 'Clear the cart',
                kind: 'danger',
              } as const,
            ]),
      ],
    });
    if (name === 'clear') dispatch(tillActions.cartCleared());
    else if (name) open({ name });
  }

  function cameraUnavailable(text: string) {
    setCamera(false);
    dispatch(tillActions.noticeSet({ tone: 'warning', text }));
    field.current?.focus();
  }

  const showResults =
    twoPanes || (searching && Boolean(search.results?.text || search.error));
  const bottom = showResults ? <TillNotice /> : <PayBar open={open} />;
  return (
    <Screen
      scroll={false}
      actions={[
        {
          icon: 'park',
          label: 'Park or resume a cart',
          onPress: () => open({ name: 'parked' }),
        },
        {
          icon: 'receipt',
          label: 'Today’s sales',
          onPress: () => go('Sales', { day: 'today' }),
        },
        { icon: 'more', label: 'Other options', onPress: showMore },
      ]}
      top={
        <TillField
          ref={field}
          search={search}
          onPhoto={() => open({ name: 'photo' })}
          onCamera={() => setCamera(!camera)}
        />
      }
      aside={twoPanes && <CartPane open={open} />}
      bottom={!twoPanes && bottom}
    >
      {!popup && <KeyboardScanner fieldId={FIELD_ID} onScan={search.submit} />}
      <FirstSyncBanner />
      {camera && onTop && !popup && (
        <CameraScanner
          onScan={code => dispatch(takeScan(codeReadings(code)))}
          onClose={() => setCamera(false)}
          onUnavailable={cameraUnavailable}
        />
      )}
      {showResults ? (
        <ScrollView
          testID={`results for ${search.results?.text}`}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.results}
        >
          <SearchResults
            results={search.results}
            error={search.error}
            active={searching && hasKeyboard ? search.active : null}
            onPick={pick}
            onMore={search.showMore}
            open={open}
          />
        </ScrollView>
      ) : (
        <CartList open={open} />
      )}
      {popup && (
        <TillPopups
          popup={popup}
          open={open}
          onClose={() => setPopup(null)}
          onAdded={() => setText('')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ results: { paddingTop: space.s } });
