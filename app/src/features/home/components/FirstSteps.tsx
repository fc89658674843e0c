import type { JSX } from 'react';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { go } from '@app/navigation/navigate';
import { useAppSelector } from '@app/store/hooks';

/** Where a shop with no stock begins. */
export function FirstSteps(): JSX.Element | null {
  const synced = useAppSelector(state => state.sync.filled);
  const anyPiece = useLocalQuery(['any piece'], db =>
    db.first('SELECT 1 FROM items LIMIT 1'),
  );
  if (!synced || anyPiece.data !== null) return null;
  return (
    <Group
      caption="Start with your stock"
      footer="Each piece gets a label, which the till scans."
    >
      <Row
        label="Add your first piece"
        tone="tint"
        icon="add"
        onPress={() => go('ItemForm')}
      />
      <Row
        label="Bring in a spreadsheet"
        tone="tint"
        icon="import"
        onPress={() => go('ImportStock')}
      />
    </Group>
  );
}
