import type { JSX } from 'react';

import { Block } from '../Group/Block';
import { toast } from '../Toast/toast';

import { Tile } from './Tile';

export default { title: 'Tile' };

export function Today(): JSX.Element {
  return (
    <Block row>
      <Tile
        icon="euro"
        tone="success"
        value="€486.49"
        label="Sales today"
        onPress={() => toast('Opened')}
      />
      <Tile icon="sales" value="11" label="Number of sales" />
    </Block>
  );
}
