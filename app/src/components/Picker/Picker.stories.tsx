import { type JSX, useState } from 'react';

import { Group } from '../Group/Group';

import { PickerRow } from './PickerRow';

export default { title: 'Picker' };

const brands = [
  'A.P.C.',
  'Agnès b.',
  'Ba&sh',
  'Chloé',
  'Hermès',
  'Lacoste',
  'Levi’s',
  'Maje',
  'Sandro',
  'Sézane',
].map(label => ({ value: label, label }));

export function WithSearch(): JSX.Element {
  const [brand, setBrand] = useState<string | null>(null);
  return (
    <Group>
      <PickerRow
        label="Brand"
        options={brands}
        value={brand}
        onChange={setBrand}
      />
    </Group>
  );
}
