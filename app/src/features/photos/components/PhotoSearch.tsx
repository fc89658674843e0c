import { Fragment, type JSX, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMutation } from '@tanstack/react-query';

import { itemFacts } from '@consign/domain/items/names';
import type { Item } from '@consign/domain/items/schemas';
import { describePhoto } from '@consign/domain/photos/describe';

import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/Button/ButtonRow';
import { Group } from '@app/components/Group/Group';
import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { Popup } from '@app/components/Modal/Popup';
import { Notice } from '@app/components/Notice/Notice';
import { Outcome } from '@app/components/Outcome/Outcome';
import { Thumbnail } from '@app/components/Thumbnail/Thumbnail';
import { localDb } from '@app/db/current';
import { offersCamera, takePhotos } from '@app/device/camera/pictures';
import type { PhotoSource } from '@app/device/camera/types';
import { i18n } from '@app/language/i18n';
import { space } from '@app/theme/metrics';

import { pictureUri } from '../photo-files';
import { loadIndex, searchByPhoto } from '../search';

import { ItemThumbnail } from './ItemThumbnail';

async function search(source: PhotoSource) {
  const [read] = await takePhotos(source, 1);
  if (!read) return null;
  const photo = await read();
  return {
    uri: pictureUri({ type: 'image/jpeg', bytes: photo.small }),
    pieces: await searchByPhoto(await localDb(), describePhoto(photo.pixels)),
  };
}

interface Props {
  onPick: (item: Item) => unknown;
  onClose: () => void;
}

/** Takes or picks a photo, and offers the closest pieces in stock. It works offline. */
export function PhotoSearch({ onPick, onClose }: Props): JSX.Element {
  const {
    mutate,
    data: found,
    error,
    isPending,
    variables,
  } = useMutation({ mutationFn: search });

  // The index loads while the user aims. If that fails, the search will say so.
  useEffect(
    () =>
      void localDb()
        .then(loadIndex)
        .catch(() => {}),
    [],
  );

  const camera = offersCamera();
  const button = (source: PhotoSource, main: boolean) => (
    <Button
      label={
        source === 'camera' ? i18n.t('Take a photo') : i18n.t('Choose a photo')
      }
      kind={main && !found ? 'primary' : 'secondary'}
      busy={isPending && variables === source}
      onPress={() => mutate(source)}
    />
  );
  const Buttons = found ? ButtonRow : Fragment;
  return (
    <Popup
      title={i18n.t('Search by photo')}
      onClose={onClose}
      error={error}
      bottom={
        <Buttons>
          {camera && button('camera', true)}
          {error ? (
            <Button
              kind="secondary"
              label={i18n.t('Search by text')}
              onPress={onClose}
            />
          ) : null}
          {button('library', !camera)}
        </Buttons>
      }
    >
      {found ? (
        <>
          <View style={styles.asked}>
            <Thumbnail uri={found.uri} size={88} />
          </View>
          <Group caption={i18n.t('Closest in stock')}>
            {found.pieces.map(item => (
              <ItemRow
                key={item.id}
                title={item.title}
                facts={itemFacts(i18n, item)}
                price={i18n.money(item.salePrice)}
                thumbnail={<ItemThumbnail item={item} />}
                onPress={() => {
                  onClose();
                  onPick(item);
                }}
              />
            ))}
            {found.pieces.length === 0 && (
              <Notice
                message={i18n.t(
                  'No piece in stock has a photo yet. Add photos to your pieces, and they can be found here.',
                )}
                action={{ label: i18n.t('Search by text'), onPress: onClose }}
              />
            )}
          </Group>
        </>
      ) : (
        <Outcome
          icon="photoSearch"
          title={i18n.t('Lost its label?')}
          message={i18n.t(
            'Photograph the whole piece, upright, against a plain wall or counter of another colour.',
          )}
        />
      )}
    </Popup>
  );
}

const styles = StyleSheet.create({
  asked: { alignItems: 'center', marginBottom: space.l },
});
