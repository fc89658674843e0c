import { Modal } from 'react-native';
import type { JSX } from 'react';

import { EnterContext } from '../Input/input';

import { ModalCard, type ModalCardProps } from './ModalCard';
import { confirmDiscard, useSaving } from './useSaving';

export interface PopupProps extends Omit<ModalCardProps, 'onCancel'> {
  onClose: () => void;
  /** Asks before closing. */
  dirty?: boolean;
  /** Enter in a field presses the save button. */
  enterSaves?: boolean;
}

/** A modal with no URL, open while it is mounted. It can take callbacks. */
export function Popup({
  onClose,
  dirty,
  enterSaves,
  onSave,
  ...card
}: PopupProps): JSX.Element {
  const { save, saving, failure, maybeSaved } = useSaving(onSave);
  async function cancel() {
    if (!dirty || maybeSaved || (await confirmDiscard())) onClose();
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={card.title}
      onRequestClose={cancel}
    >
      <EnterContext value={enterSaves ? save : undefined}>
        <ModalCard
          compact
          {...card}
          onCancel={cancel}
          onSave={save}
          saving={saving || card.saving}
          error={card.error ?? failure}
        />
      </EnterContext>
    </Modal>
  );
}
