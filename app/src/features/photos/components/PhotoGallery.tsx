import { type JSX, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { Popup } from '@app/components/Modal/Popup';
import { Tappable } from '@app/components/Tappable/Tappable';
import { Thumbnail } from '@app/components/Thumbnail/Thumbnail';
import { i18n } from '@app/language/i18n';
import { radius, space } from '@app/theme/metrics';

import { usePhoto } from '../hooks/usePhoto';

function Photo({ id, label }: { id: string; label: string }): JSX.Element {
  const [open, setOpen] = useState(false);
  const small = usePhoto(id, 'small');
  const uri = usePhoto(id, 'large') ?? small;
  return (
    <>
      <Tappable
        aria-label={label}
        disabled={!uri}
        onPress={() => setOpen(true)}
        style={styles.photo}
      >
        <Thumbnail uri={uri} size={168} />
      </Tappable>
      {open && (
        <Popup
          title={label}
          cancelLabel={i18n.t('Close')}
          scroll={false}
          onClose={() => setOpen(false)}
        >
          <Image
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={styles.whole}
          />
        </Popup>
      )}
    </>
  );
}

/** A piece's photos in a line. Each opens at full size. */
export function PhotoGallery({
  photos,
}: {
  photos: readonly string[];
}): JSX.Element | null {
  if (photos.length === 0) return null;
  return (
    <View style={styles.gallery}>
      <ScrollView horizontal contentContainerStyle={styles.line}>
        {photos.map((id, place) => (
          <Photo
            key={id}
            id={id}
            label={i18n.t('Photo {number} of {count}', {
              number: place + 1,
              count: photos.length,
            })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { marginBottom: space.xl },
  line: { gap: space.s, paddingHorizontal: space.l },
  photo: { borderRadius: radius.group, overflow: 'hidden' },
  whole: { flex: 1, marginBottom: space.l },
});
