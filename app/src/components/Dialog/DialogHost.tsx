import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import type { JSX } from 'react';

import { HAIRLINE, radius, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { Button } from '../Button/Button';
import { useShared } from '../KitProvider/shared-value';
import { TopLayer } from '../KitProvider/TopLayer';
import { Text } from '../Text/Text';

import { type OpenDialog, openDialogs } from './dialogs';

export function DialogHost(): JSX.Element | null {
  const [dialog] = useShared(openDialogs);
  if (!dialog) return null;
  const card = <DialogCard dialog={dialog} />;
  // iOS cannot present a Modal from the root while another one is up.
  if (Platform.OS === 'ios') return <TopLayer>{card}</TopLayer>;
  return (
    <Modal
      key={dialog.id}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={dialog.title}
      onRequestClose={() => dialog.answer(null)}
    >
      {card}
    </Modal>
  );
}

function DialogCard({ dialog }: { dialog: OpenDialog }): JSX.Element {
  const { veil, group, separator } = usePalette();
  return (
    <View
      aria-modal={Platform.OS === 'ios' || undefined}
      style={[styles.veil, { backgroundColor: veil }]}
    >
      <ScrollView
        style={[
          styles.card,
          { backgroundColor: group, borderColor: separator },
        ]}
        contentContainerStyle={styles.content}
      >
        {/* It takes the focus first, so that a scanner's Enter answers nothing. */}
        <View tabIndex={0} style={styles.wording}>
          <Text role="heading" variant="headline" centered>
            {dialog.title}
          </Text>
          {dialog.message ? (
            <Text variant="subhead" color="secondary" centered>
              {dialog.message}
            </Text>
          ) : null}
        </View>
        {dialog.choices.map((choice, place) => (
          <Button
            key={place}
            label={choice.label}
            kind={choice.kind ?? 'secondary'}
            onPress={() => dialog.answer(place)}
          />
        ))}
        <Button
          label={dialog.cancelLabel}
          kind={dialog.choices.length > 1 ? 'plain' : 'secondary'}
          onPress={() => dialog.answer(null)}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  veil: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    borderRadius: radius.card,
    borderWidth: HAIRLINE,
  },
  content: { padding: space.l, gap: space.s },
  wording: { gap: 6, padding: space.s, outlineStyle: 'solid', outlineWidth: 0 },
});
