import type { JSX } from 'react';

import { isOnShelf } from '@consign/domain/items/give-back';
import type { Item } from '@consign/domain/items/schemas';

import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toast, toastError } from '@app/components/Toast/toast';
import { saveGiveBack } from '@app/db/writes';
import { PhotoGallery } from '@app/features/photos/components/PhotoGallery';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { ItemFacts, ItemStanding } from '../components/ItemFacts';
import { PriceChanges } from '../components/PriceChanges';
import { NO_SUCH_PIECE, useItem } from '../hooks/useItem';

async function giveBack(item: Item) {
  const sure = await confirm({
    title: `Give “${item.title}” back?`,
    message: 'It leaves the stock for good and can no longer be sold.',
    confirmLabel: 'Give back',
    destructive: true,
  });
  if (!sure) return;
  await saveGiveBack(item.id).then(() => toast('Given back'), toastError);
}

export function ItemScreen({ route }: ScreenProps<'Item'>): JSX.Element {
  const { id } = route.params;
  const query = useItem(id);
  const editable = query.data && query.data.status !== 'merged';
  return (
    <Screen
      title={query.data?.title}
      actions={
        editable
          ? [
              {
                icon: 'edit',
                label: 'Edit',
                onPress: () => go('ItemForm', { id }),
              },
            ]
          : []
      }
    >
      <Loaded query={query} isEmpty={item => !item} empty={NO_SUCH_PIECE}>
        {item =>
          item && (
            <>
              <PhotoGallery photos={item.photos} />
              <ItemStanding item={item} />
              <ItemFacts item={item} />
              <PriceChanges itemId={id} />
              {isOnShelf(item) && (
                <Group>
                  <Row
                    tone="tint"
                    label="Merge with another record"
                    onPress={() => go('MergeItems', { id })}
                  />
                  {item.ownership === 'consigned' && (
                    <Row
                      tone="danger"
                      label="Give back to consignor"
                      onPress={() => giveBack(item)}
                    />
                  )}
                </Group>
              )}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
