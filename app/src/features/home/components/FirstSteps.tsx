import type { JSX } from 'react';

import { isUnnamed } from '@consign/domain/accounts/new-shop-name';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { useAppSelector } from '@app/store/hooks';

/** Where a shop with no stock begins. */
export function FirstSteps(): JSX.Element | null {
  const { shop, isOwner } = useSession();
  const synced = useAppSelector(state => state.sync.filled);
  const anyPiece = useLocalQuery(['any piece'], db =>
    db.first('SELECT 1 FROM items LIMIT 1'),
  );
  if (!synced || anyPiece.data !== null) return null;
  return (
    <Group
      caption={i18n.t('First steps')}
      footer={i18n.t('Each piece gets a label, which the till scans.')}
    >
      {isOwner && isUnnamed(shop) && (
        <Row
          label={i18n.t('Name your shop')}
          tone="tint"
          icon="shop"
          onPress={() => go('ShopDetails')}
        />
      )}
      <Row
        label={i18n.t('Add your first piece')}
        tone="tint"
        icon="add"
        onPress={() => go('ItemForm')}
      />
      <Row
        label={i18n.t('Bring in a spreadsheet')}
        tone="tint"
        icon="import"
        onPress={() => go('ImportStock')}
      />
    </Group>
  );
}
