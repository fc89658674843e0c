import type { JSX } from 'react';

import { type IconName, icons } from '@app/theme/icons';

import { Block } from '../Group/Block';

import { IconSquare } from './IconSquare';

export default { title: 'Icon' };

export function EveryIcon(): JSX.Element {
  return (
    <Block row>
      {(Object.keys(icons) as IconName[]).map(name => (
        <IconSquare key={name} name={name} color="blue" />
      ))}
    </Block>
  );
}
