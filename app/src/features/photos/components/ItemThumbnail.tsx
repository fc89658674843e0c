import type { JSX } from 'react';

import { Thumbnail } from '@app/components/Thumbnail/Thumbnail';

import { usePhoto } from '../hooks/usePhoto';

interface Props {
  item: { title: string; photos: readonly string[] };
  size?: number;
}

export function ItemThumbnail({ item, size }: Props): JSX.Element {
  return (
    <Thumbnail
      uri={usePhoto(item.photos[0], 'small')}
      seed={item.title}
      size={size}
    />
  );
}
