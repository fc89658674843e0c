import { type JSX, useState } from 'react';

import { Group } from '@app/components/Group/Group';
import { TextRow } from '@app/components/Input/TextRow';
import { Popup } from '@app/components/Modal/Popup';

interface Props {
  initial: string;
  onDone: (slip: string) => void;
  onClose: () => void;
}

/** Shorter than any card's number, so that one cannot be typed here by mistake. */
const LONGEST_SLIP = 12;

export function SlipPopup({ initial, onDone, onClose }: Props): JSX.Element {
  const [slip, setSlip] = useState(initial);
  function save() {
    onDone(slip.trim());
    onClose();
  }
  return (
    <Popup title="Card slip" saveLabel="Done" onSave={save} onClose={onClose}>
      <Group footer="The authorisation number on the slip. It helps to match the bank’s statement.">
        <TextRow
          label="Slip number"
          kind="code"
          maxLength={LONGEST_SLIP}
          autoFocus
          value={slip}
          onChange={setSlip}
          onSubmitEditing={save}
        />
      </Group>
    </Popup>
  );
}
