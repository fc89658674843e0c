import type { JSX } from 'react';

import { typeScale } from '@app/theme/metrics';

import { Block } from '../Group/Block';

import { Text } from './Text';

export default { title: 'Text' };

const variants = Object.keys(typeScale) as (keyof typeof typeScale)[];

export function Scale(): JSX.Element {
  return (
    <Block>
      {variants.map(variant => (
        <Text key={variant} variant={variant}>
          {variant}
        </Text>
      ))}
    </Block>
  );
}
