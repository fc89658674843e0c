import { type JSX, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { errorMessage } from '@app/api/errors';
import { type Choice, choose } from '@app/components/Dialog/dialogs';
import { Icon } from '@app/components/Icon/Icon';
import { FieldFrame } from '@app/components/Input/FieldFrame';
import { Spinner } from '@app/components/Spinner/Spinner';
import { Tappable } from '@app/components/Tappable/Tappable';
import { Text } from '@app/components/Text/Text';
import { offersCamera, takePhotos } from '@app/device/camera/pictures';
import type { PhotoSource } from '@app/device/camera/types';
import { radius, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { savePhoto } from '../photo-files';

import { ItemThumbnail } from './ItemThumbnail';

const MOST_PHOTOS = 12;
const SIDE = 68;

const sources = [
  { source: 'camera', icon: 'camera', word: 'Take', label: 'Take a photo' },
  { source: 'library', icon: 'photo', word: 'Choose', label: 'Choose photos' },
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
  // The list may change while a photo is being prepared.
  const latest = useRef(photos);
  latest.current = photos;
  const [adding, setAdding] = useState<PhotoSource>();
  const [failure, setFailure] = useState<string>();
  const backgroundColor = usePalette().tintSoft;

  function change(ids: string[]) {
    latest.current = ids;
    field.onChange(ids);
  }

  async function add(source: PhotoSource) {
    setFailure(undefined);
    setAdding(source);
    try {
      for (const photo of await takePhotos(
        source,
        MOST_PHOTOS - photos.length,
      )) {
        const id = await savePhoto(photo);
        change([...latest.current, id].slice(0, MOST_PHOTOS));
      }
    } catch (error) {
      setFailure(errorMessage(error));
    }
    setAdding(undefined);
  }

  async function edit(id: string, place: number) {
    const choices: Choice<'first' | 'remove'>[] = [
      { value: 'first', label: 'Make it the main photo' },
      { value: 'remove', label: 'Remove photo', kind: 'danger' },
    ];
    const choice = await choose({
      title: `Photo ${place + 1}`,
      choices: choices.slice(place === 0 ? 1 : 0),
    });
    const others = latest.current.filter(other => other !== id);
    if (choice) change(choice === 'first' ? [id, ...others] : others);
  }

  const offered = sources.slice(offersCamera() ? 0 : 1);
  return (
    <FieldFrame label="Photos" error={failure ?? fieldState.error?.message}>
      <View style={styles.grid}>
        {photos.map((id, place) => (
          <Tappable
            key={id}
            aria-label={`Photo ${place + 1}`}
            onPress={() => edit(id, place)}
          >
            <ItemThumbnail item={{ title: '', photos: [id] }} size={SIDE} />
          </Tappable>
        ))}
        {photos.length < MOST_PHOTOS &&
          offered.map(({ source, icon, word, label }) => (
            <Tappable
              key={source}
              aria-label={label}
              onPress={() => add(source)}
              style={[styles.add, { backgroundColor }]}
            >
              {adding === source ? <Spinner /> : <Icon name={icon} />}
              <Text variant="footnote" color="tint">
                {word}
              </Text>
            </Tappable>
          ))}
      </View>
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
