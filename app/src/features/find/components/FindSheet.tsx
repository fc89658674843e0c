import { type JSX, useState } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';

import { IconButton } from '@app/components/Button/IconButton';
import { optionsOf } from '@app/components/Picker/option';
import { Segments } from '@app/components/Segments/Segments';
import { AskPanel } from '@app/features/assistant/components/AskPanel';
import { i18n } from '@app/language/i18n';
import { openLink } from '@app/navigation/links';
import { closeFind } from '@app/navigation/navigate';
import { MODAL_WIDTH, MOTION_MS, radius, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { SearchPane, type SearchText } from './SearchPane';

const modes = () => optionsOf({ search: i18n.t('Search'), ask: i18n.t('Ask') });
const snapPoints = ['94%'];
// A browser scrolls any frame with hidden overflow to reach the field as it slides
// in. So there the sheet is detached, which shows its overflow, and the root clips it.
const onWeb = Platform.OS === 'web';
const unscrollable: object = onWeb ? { overflow: 'clip' } : {};
const motion = { duration: MOTION_MS };

/** It keeps one height, so that the field stays put while results come and go. */
export function FindSheet(search: SearchText): JSX.Element {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(
    0,
    (useWindowDimensions().width - MODAL_WIDTH) / 2,
  );
  const [mode, setMode] = useState<'search' | 'ask'>('search');
  const [question, setQuestion] = useState<string>();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={i18n.t('Find')}
      onRequestClose={closeFind}
    >
      <GestureHandlerRootView style={[styles.fill, unscrollable]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={closeFind}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.veil }]}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={snapPoints}
          topInset={insets.top}
          enableDynamicSizing={false}
          enablePanDownToClose
          enableContentPanningGesture={false}
          animationConfigs={motion}
          onClose={closeFind}
          containerStyle={{ marginHorizontal }}
          detached={onWeb}
          backgroundComponent={Ground}
          handleComponent={Grip}
        >
          <View style={styles.top}>
            <View style={styles.fill}>
              <Segments
                label={i18n.t('Find by')}
                options={modes()}
                value={mode}
                onChange={picked => {
                  setQuestion(undefined);
                  setMode(picked);
                }}
              />
            </View>
            <IconButton
              icon="close"
              label={i18n.t('Close')}
              color="secondary"
              onPress={closeFind}
            />
          </View>
          {mode === 'search' ? (
            <SearchPane
              {...search}
              onAsk={asked => {
                setQuestion(asked);
                setMode('ask');
              }}
            />
          ) : (
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              automaticallyAdjustKeyboardInsets
            >
              <AskPanel initialQuestion={question} onOpenLink={openLink} />
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

// The library's own ground and handle present themselves as sliders.

function Ground(): JSX.Element {
  const { page, separator } = usePalette();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.ground,
        { backgroundColor: page, borderColor: separator },
      ]}
    />
  );
}

function Grip(): JSX.Element {
  return (
    <View style={[styles.grip, { backgroundColor: usePalette().separator }]} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: {
    flexDirection: 'row',
    gap: space.s,
    paddingLeft: space.l,
    paddingRight: space.s,
    marginBottom: space.m,
  },
  ground: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: 3,
    marginVertical: 10,
  },
});
