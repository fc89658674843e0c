import { type JSX, useState } from 'react';

import type { CreditNote } from '@consign/domain/sales/schemas';

import { errorMessage } from '@app/api/errors';
import { Group } from '@app/components/Group/Group';
import { TextRow } from '@app/components/Input/TextRow';
import { Popup } from '@app/components/Modal/Popup';
import { i18n } from '@app/language/i18n';

import { creditNoteIn, spendableCreditNote } from '../credit-notes';

interface Props {
  onDone: (note: CreditNote) => void;
  onClose: () => void;
}

export function CreditNotePopup({ onDone, onClose }: Props): JSX.Element {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  async function use() {
    const code = creditNoteIn(typed);
    if (!code) return setError(i18n.t('Enter the 16 digits under its barcode'));
    try {
      onDone(await spendableCreditNote(code));
      onClose();
    } catch (problem) {
      setError(errorMessage(problem));
    }
  }

  return (
    <Popup
      title={i18n.t('Credit note')}
      saveLabel={i18n.t('Use')}
      enterSaves
      onSave={use}
      onClose={onClose}
    >
      <Group footer={i18n.t('Scan its barcode, or type the digits under it.')}>
        <TextRow
          label={i18n.t('Credit note code')}
          kind="code"
          inputMode="numeric"
          maxLength={40}
          autoFocus
          value={typed}
          error={error}
          onChange={setTyped}
        />
      </Group>
    </Popup>
  );
}
