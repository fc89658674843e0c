import type { JSX } from 'react';

import { Block } from '../Group/Block';
import { Text } from '../Text/Text';
import { toast } from '../Toast/toast';

import { Tappable } from './Tappable';

export default { title: 'Tappable' };

export function AroundText(): JSX.Element {
  return (
    <Block>
      <Tappable feedback="highlight" onPress={() => toast('Pressed')}>
        <Text>Press me</Text>
      </Tappable>
    </Block>
  );
}
