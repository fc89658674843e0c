import type { JSX } from 'react';

import { isOnShelf } from '@consign/domain/items/give-back';
import { writeOffNames } from '@consign/domain/items/names';
import { type Item, writeOffReason } from '@consign/domain/items/schemas';

import { choose, confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toast, toastError } from '@app/components/Toast/toast';
import { saveGiveBack, saveWriteOff } from '@app/db/writes';
import { PhotoGallery } from '@app/features/photos/components/PhotoGallery';
import { Clashes } from '@app/features/sync/components/Clashes';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { ItemFacts, ItemStanding } from '../components/ItemFacts';
import { PriceChanges } from '../components/PriceChanges';
import { noSuchPiece, useItem } from '../hooks/useItem';

async function giveBack(item: Item) {
  const sure = await confirm({
    title: i18n.t('Give “{title}” back?', { title: item.title }),
    message: i18n.t('It leaves the stock for good and can no longer be sold.'),
    confirmLabel: i18n.t('Give back'),
    destructive: true,
  });
  if (!sure) return;
  await saveGiveBack(item.id).then(
    () => toast(i18n.t('Given back')),
    toastError,
  );
}

const putBack = (id: string) =>
  saveWriteOff(id, null).then(() => toast(i18n.t('Back in stock')), toastError);

async function writeOff({ id, title, consignorId }: Item) {
  const names = writeOffNames(i18n);
  const reason = await choose({
    title: i18n.t('Write “{title}” off?', { title }),
    message: consignorId
      ? i18n.t(
          'It leaves the stock with no sale. Its consignor is credited nothing.',
        )
      : i18n.t(
          'It leaves the stock with no sale. Its police register line stays.',
        ),
    choices: writeOffReason.options.map(value => ({
      value,
      label: names[value],
    })),
  });
  if (!reason) return;
  await saveWriteOff(id, reason).then(
    () => toast(i18n.t('Written off'), { onUndo: () => putBack(id) }),
    toastError,
  );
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
                label: i18n.t('Edit'),
                onPress: () => go('ItemForm', { id }),
              },
            ]
          : []
      }
    >
      <Loaded query={query} isEmpty={item => !item} empty={noSuchPiece()}>
        {item =>
          item && (
            <>
              <Clashes itemId={id} />
              <PhotoGallery photos={item.photos} />
              <ItemStanding item={item} />
              <ItemFacts item={item} />
              <PriceChanges itemId={id} />
              {isOnShelf(item) && (
                <Group>
                  {item.consignorId && (
                    <Row
                      tone="tint"
                      label={i18n.t('Make a deposit slip')}
                      onPress={() =>
                        go('NewSlip', {
                          consignorId: item.consignorId ?? '',
                          ids: id,
                        })
                      }
                    />
                  )}
                  <Row
                    tone="tint"
                    label={i18n.t('Merge with another record')}
                    onPress={() => go('MergeItems', { id })}
                  />
                  {item.ownership === 'consigned' && (
                    <Row
                      tone="danger"
                      label={i18n.t('Give back to consignor')}
                      onPress={() => giveBack(item)}
                    />
                  )}
                  <Row
                    tone="danger"
                    label={i18n.t('Write off')}
                    onPress={() => writeOff(item)}
                  />
                </Group>
              )}
              {item.status === 'written_off' && (
                <Group>
                  <Row
                    tone="tint"
                    label={i18n.t('Put back in stock')}
                    onPress={() => putBack(id)}
                  />
                </Group>
              )}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
