import { type JSX, useState } from 'react';

import { Popup } from '@app/components/Modal/Popup';
import { PieceChecklist } from '@app/features/stock/components/PieceChecklist';
import { i18n } from '@app/language/i18n';

interface Props {
  itemIds: readonly string[];
  onSave: (itemIds: string[]) => void;
  onClose: () => void;
}

export function PiecesPopup({ itemIds, onSave, onClose }: Props): JSX.Element {
  const [chosen, setChosen] = useState(itemIds);

  return (
    <Popup
      title={i18n.t('Chosen pieces')}
      scroll={false}
      dirty={chosen !== itemIds}
      saveLabel={i18n.t('Done')}
      onSave={() => {
        onSave([...chosen]);
        onClose();
      }}
      onClose={onClose}
    >
      <PieceChecklist chosen={chosen} onChange={setChosen} />
    </Popup>
  );
}
