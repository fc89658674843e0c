import { type JSX, memo, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';

import type { Item } from '@consign/domain/items/schemas';

import type { InputHandle } from '@app/components/Input/input';
import { Screen } from '@app/components/Screen/Screen';
import { Box } from '@app/device/bare-views';
import { keys } from '@app/device/function-keys';
import {
  hasKeyboard,
  KeyboardScanner,
  useShortcuts,
} from '@app/device/keyboard';
import { FirstSyncBanner } from '@app/features/sync/components/FirstSyncBanner';
import { NoStorageBanners } from '@app/features/sync/components/StorageBanners';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';
import { useAppStore } from '@app/store/hooks';
import { useScreenWidth } from '@app/theme/useWide';

import { CartList } from '../components/CartList';
import { CartPane } from '../components/CartPane';
import { CartUpkeep } from '../components/CartUpkeep';
import { PayBar } from '../components/PayBar';
import { SearchResults } from '../components/SearchResults';
import { TillCamera } from '../components/TillCamera';
import { FIELD_ID, TillField } from '../components/TillField';
import { TillNotice } from '../components/TillNotice';
import { TillPopups } from '../components/TillPopups';
import { useHoldLinks } from '../hooks/useHoldLinks';
import { useTillLayout } from '../hooks/useTillLayout';
import { offerOtherOptions } from '../other-options';
import type { OpenPopup, TillPopup } from '../popups';
import { addPiece } from '../scanning';
import { createTillSearch } from '../search';
import { tillActions } from '../slice';

/** Below this, a full-size camera would leave the cart no room. */
const ROOM_FOR_CAMERA = 800;
/** Below this, the header's names would crowd out the title and the cashier. */
const ROOM_FOR_CAPTIONS = 900;

export const TillScreen = memo(function Till(
  props: ScreenProps<'Till'>,
): JSX.Element {
  const { dispatch, getState } = useAppStore();
  const layout = useTillLayout();
  const tablet = layout === 'tablet';
  const roomy = useScreenWidth() >= ROOM_FOR_CAPTIONS && tablet;
  const low = useWindowDimensions().height < ROOM_FOR_CAMERA && !tablet;
  const [search] = useState(() => createTillSearch(dispatch));
  const [listing, setListing] = useState(false);
  const [camera, setCamera] = useState(false);
  const [popup, setPopup] = useState<TillPopup | null>(null);
  const open: OpenPopup = setPopup;
  const field = useRef<InputHandle>(null);
  useHoldLinks(props, open);

  useFocusEffect(
    useCallback(() => {
      if (hasKeyboard) field.current?.focus();
    }, []),
  );

  useShortcuts({
    [keys.discount]: () =>
      getState().till.cart.pieces.length > 0 &&
      open({ name: 'discount', itemId: null }),
    [keys.park]: () => open({ name: 'parked' }),
    [keys.options]: () => dispatch(offerOtherOptions(open)),
    Escape: () => search.setText(''),
  });

  const pick = useCallback(
    (item: Item) => {
      // Beside the cart, the results stay for the next piece.
      if (!dispatch(addPiece(item)) || tablet) return;
      search.setText('');
      if (!hasKeyboard) Keyboard.dismiss();
    },
    [dispatch, search, tablet],
  );

  function toggleCamera() {
    if (!camera) dispatch(tillActions.cameraOpened());
    setCamera(!camera);
  }

  const asides = {
    phone: null,
    tablet: <CartPane open={open} />,
    sideways: (
      <Box style={styles.atTheBottom}>
        <PayBar open={open} />
      </Box>
    ),
  };
  return (
    <Screen
      scroll={false}
      actions={[
        {
          icon: 'park',
          label: i18n.t('Park or resume a cart'),
          caption: roomy ? i18n.t('Park') : undefined,
          onPress: () => open({ name: 'parked' }),
        },
        {
          icon: 'receipt',
          label: i18n.t('Today’s sales'),
          caption: roomy ? i18n.t('Sales') : undefined,
          onPress: () => go('Sales', { day: 'today' }),
        },
        {
          icon: 'more',
          label: i18n.t('Other options'),
          caption: roomy ? i18n.t('Options') : undefined,
          onPress: () => dispatch(offerOtherOptions(open)),
        },
      ]}
      top={
        <TillField
          ref={field}
          search={search}
          captions={tablet}
          onPhoto={() => open({ name: 'photo' })}
          onCamera={toggleCamera}
        />
      }
      aside={asides[layout]}
      bottom={
        !tablet && (
          <>
            <TillNotice />
            {layout === 'phone' && !listing && (
              <PayBar open={open} compact={camera && low} />
            )}
          </>
        )
      }
    >
      <CartUpkeep search={search} />
      {!popup && <KeyboardScanner fieldId={FIELD_ID} onScan={search.submit} />}
      <NoStorageBanners />
      <FirstSyncBanner />
      {camera && !popup && (
        <TillCamera
          low={low}
          onClose={() => setCamera(false)}
          onUnavailable={() => {
            setCamera(false);
            field.current?.focus();
          }}
        />
      )}
      <SearchResults
        search={search}
        browse={tablet}
        onListing={setListing}
        onPick={pick}
        open={open}
      />
      {!tablet && !listing && <CartList open={open} />}
      {popup && (
        <TillPopups
          popup={popup}
          open={open}
          onClose={() => setPopup(null)}
          onAdded={() => search.setText('')}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  atTheBottom: { flex: 1, justifyContent: 'flex-end' },
});
