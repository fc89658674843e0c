import type { JSX } from 'react';

import { isUnnamed } from '@consign/domain/accounts/new-shop-name';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { useAppSelector } from '@app/store/hooks';

/** Where a new shop begins. Each step stays until it is done. */
export function FirstSteps(): JSX.Element | null {
  const { shop, isOwner } = useSession();
  const synced = useAppSelector(state => state.sync.filled);
  const anyPiece = useLocalQuery(['any piece'], db =>
    db.first('SELECT 1 FROM items LIMIT 1'),
  );
  const needsName = isOwner && isUnnamed(shop);
  const needsStock = synced && anyPiece.data === null;
  if (!needsName && !needsStock) return null;
  return (
    <Group
      caption={i18n.t('First steps')}
      footer={
        needsStock
          ? i18n.t('Each piece gets a label, which the till scans.')
          : i18n.t('Until then, receipts say “{name}”.', { name: shop.name })
      }
    >
      {needsName && (
        <Row
          label={i18n.t('Name your shop')}
          tone="tint"
          icon="shop"
          onPress={() => go('ShopDetails')}
        />
      )}
      {needsStock && (
        <>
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
        </>
      )}
    </Group>
  );
}
