import type { JSX } from 'react';

import { Group } from '../Group/Group';
import { toast } from '../Toast/toast';

import { ItemRow } from './ItemRow';

export default { title: 'ItemRow' };

const remove = {
  icon: 'remove',
  label: 'Remove Wool coat',
  onPress: () => toast('Removed'),
} as const;

export function Pieces(): JSX.Element {
  return (
    <Group>
      <ItemRow
        title="Wool coat"
        facts={['Sézane', '', '38', null]}
        price="€108.00"
        formerPrice="€120.00"
        action={remove}
        onPress={() => toast('Opened')}
      />
      <ItemRow
        title="Mohair cardigan"
        facts={['Sézane', 'M']}
        query="seza"
        price="€55.00"
        mark={{ icon: 'addFilled' }}
        active
      />
      <ItemRow
        title="Hand-embroidered silk kimono jacket with a quilted lining"
        price="€1,240.00"
        badge={{ label: 'Sold' }}
      />
    </Group>
  );
}
