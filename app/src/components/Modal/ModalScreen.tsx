import { type JSX, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useModalKeys } from '@app/device/modal-keys';
import { isDeliberate } from '@app/navigation/deliberate';

import { FrameContext } from '../Screen/frame';

import { ModalCard, type ModalCardProps } from './ModalCard';
import { confirmDiscard, useSaving } from './useSaving';

interface Props extends Omit<ModalCardProps, 'title'> {
  title?: string;
  /** Asks before the user leaves. `goBack()`, and leaving in `onSave`, never ask. */
  dirty?: boolean;
}

/** The shell of a modal screen. What `onSave` throws is shown, and the draft stays. */
export function ModalScreen({
  dirty = false,
  onSave,
  ...card
}: Props): JSX.Element {
  const navigation = useNavigation();
  const frame = useContext(FrameContext);
  const { save, saving, running, failure, maybeSaved } = useSaving(onSave);
  const title = card.title ?? frame.title;
  const cancel = card.onCancel ?? (() => navigation.goBack());

  const unsaved = dirty && !maybeSaved;
  usePreventRemove(unsaved, async ({ data: { action } }) => {
    if (running.current || isDeliberate(action) || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  });
  const keys = useModalKeys({
    onEscape: card.cancelLabel === null ? undefined : cancel,
    unsaved,
  });

  return (
    <View {...keys} role="dialog" aria-label={title} style={styles.fill}>
      <ModalCard
        {...card}
        title={title}
        onCancel={cancel}
        onSave={save}
        saving={saving || card.saving}
        error={card.error ?? failure}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
