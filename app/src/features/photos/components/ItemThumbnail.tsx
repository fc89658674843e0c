import type { JSX } from 'react';

import { Thumbnail } from '@app/components/Thumbnail/Thumbnail';

import { usePhoto } from '../hooks/usePhoto';

interface Props {
  item: { title: string; photos: readonly string[] };
  size?: number;
}

function Photo({ item, size }: Props): JSX.Element {
  return (
    <Thumbnail
      uri={usePhoto(item.photos[0], 'small')}
      seed={item.title}
      size={size}
    />
  );
}

export function ItemThumbnail({ item, size }: Props): JSX.Element {
  return item.photos.length > 0 ? (
    <Photo item={item} size={size} />
  ) : (
    <Thumbnail seed={item.title} size={size} />
  );
}
