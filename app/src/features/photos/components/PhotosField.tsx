import { type JSX, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { MAX_PHOTOS } from '@consign/domain/items/schemas';

import { errorMessage } from '@app/api/errors';
import { type Choice, choose } from '@app/components/Dialog/dialogs';
import { Icon } from '@app/components/Icon/Icon';
import { FieldFrame } from '@app/components/Input/FieldFrame';
import { Popup } from '@app/components/Modal/Popup';
import { Notice } from '@app/components/Notice/Notice';
import { Tappable } from '@app/components/Tappable/Tappable';
import { Text } from '@app/components/Text/Text';
import { offersCamera, takePhotos } from '@app/device/camera/pictures';
import type { PhotoSource } from '@app/device/camera/types';
import { i18n } from '@app/language/i18n';
import { radius, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { savePhoto } from '../photo-files';

import { ItemThumbnail } from './ItemThumbnail';

const SIDE = 68;

const sources = () =>
  [
    {
      source: 'camera',
      icon: 'camera',
      word: i18n.t({ id: 'Take (a photo)', message: 'Take' }),
      label: i18n.t('Take a photo'),
    },
    {
      source: 'library',
      icon: 'photo',
      word: i18n.t('Choose'),
      label: i18n.t('Choose photos'),
    },
  ] as const;

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** A field that holds photo ids, the main one first. */
  name: FieldPath<Values>;
}

export function PhotosField<Values extends FieldValues, Output>({
  control,
  name,
}: Props<Values, Output>): JSX.Element {
  const { field, fieldState } = useController({ control, name });
  const photos: string[] = field.value ?? [];
  const [progress, setProgress] = useState<string>();
  const [failure, setFailure] = useState<string>();
  const backgroundColor = usePalette().tintSoft;

  async function add(source: PhotoSource) {
    setFailure(undefined);
    const fail = (error: unknown) => setFailure(errorMessage(error));
    const chosen =
      (await takePhotos(source, MAX_PHOTOS - photos.length).catch(fail)) ?? [];
    const ids = [...photos];
    for (const [place, read] of chosen.entries()) {
      setProgress(
        i18n.t('Photo {number} of {count}', {
          number: place + 1,
          count: chosen.length,
        }),
      );
      // One unreadable file does not stop the others.
      await read()
        .then(savePhoto)
        .then(id => ids.push(id), fail);
    }
    if (ids.length > photos.length) field.onChange(ids);
    setProgress(undefined);
  }

  async function edit(id: string, place: number) {
    const choices: Choice<'first' | 'remove'>[] = [
      { value: 'first', label: i18n.t('Make it the main photo') },
      { value: 'remove', label: i18n.t('Remove photo'), kind: 'danger' },
    ];
    const choice = await choose({
      title: i18n.t('Photo {number}', { number: place + 1 }),
      choices: choices.slice(place === 0 ? 1 : 0),
    });
    const others = photos.filter(other => other !== id);
    if (choice) field.onChange(choice === 'first' ? [id, ...others] : others);
  }

  const offered = sources().slice(offersCamera() ? 0 : 1);
  return (
    <FieldFrame
      label={i18n.t('Photos')}
      error={failure ?? fieldState.error?.message}
    >
      <View style={styles.grid}>
        {photos.map((id, place) => (
          <Tappable
            key={id}
            aria-label={i18n.t('Photo {number}', { number: place + 1 })}
            onPress={() => edit(id, place)}
          >
            <ItemThumbnail item={{ title: '', photos: [id] }} size={SIDE} />
          </Tappable>
        ))}
        {photos.length < MAX_PHOTOS &&
          offered.map(({ source, icon, word, label }) => (
            <Tappable
              key={source}
              aria-label={label}
              onPress={() => add(source)}
              style={[styles.add, { backgroundColor }]}
            >
              <Icon name={icon} />
              <Text variant="footnote" color="tint">
                {word}
              </Text>
            </Tappable>
          ))}
      </View>
      {/* It covers the form, which must not be saved without its photos. */}
      {progress && (
        <Popup
          title={i18n.t('Adding photos')}
          cancelLabel={null}
          onClose={() => {}}
        >
          <Notice loading message={progress} />
        </Popup>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    paddingTop: 6,
    paddingBottom: space.m,
  },
  add: {
    minWidth: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.thumbnail,
  },
});
