import type { JSX } from 'react';

import { Block } from '../Group/Block';

import { Thumbnail } from './Thumbnail';

export default { title: 'Thumbnail' };

export function WithoutAPhoto(): JSX.Element {
  return (
    <Block row>
      {['Wool coat', 'Jeans', 'Silk scarf', 'Bag'].map(title => (
        <Thumbnail key={title} seed={title} />
      ))}
    </Block>
  );
}
