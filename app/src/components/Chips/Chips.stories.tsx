import { type JSX, useState } from 'react';

import { optionsOf } from '../Picker/option';

import { Chip, Chips } from './Chips';
import { FilterChip } from './FilterChip';

export default { title: 'Chips' };

const sizes = optionsOf({ s: 'S', m: 'M', l: 'L' });

export function Filters(): JSX.Element {
  const [size, setSize] = useState<'s' | 'm' | 'l'>();
  const [own, setOwn] = useState(true);
  return (
    <Chips>
      <FilterChip
        label="Size"
        options={sizes}
        value={size}
        onChange={setSize}
      />
      <Chip
        role="checkbox"
        label="Our own"
        selected={own}
        onPress={() => setOwn(!own)}
      />
    </Chips>
  );
}
