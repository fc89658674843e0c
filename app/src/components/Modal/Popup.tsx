import { Modal } from 'react-native';
import type { JSX } from 'react';

import { ModalCard, type ModalCardProps } from './ModalCard';
import { confirmDiscard, useSaving } from './useSaving';

interface Props extends Omit<ModalCardProps, 'onCancel'> {
  onClose: () => void;
  /** Asks before closing. */
  dirty?: boolean;
}

/** A modal with no URL, open while it is mounted. It can take callbacks. */
export function Popup({ onClose, dirty, onSave, ...card }: Props): JSX.Element {
  const { save, saving, failure } = useSaving(onSave);
  async function cancel() {
    if (!dirty || (await confirmDiscard())) onClose();
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={card.title}
      onRequestClose={cancel}
    >
      <ModalCard
        compact
        {...card}
        onCancel={cancel}
        onSave={save}
        saving={saving || card.saving}
        error={card.error ?? failure}
      />
    </Modal>
  );
}
