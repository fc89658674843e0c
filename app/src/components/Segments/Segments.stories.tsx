import { type JSX, useState } from 'react';

import { Block } from '../Group/Block';
import { optionsOf } from '../Picker/option';

import { Segments } from './Segments';

export default { title: 'Segments' };

const conditions = optionsOf({
  new: 'New with tags',
  best: 'Very good',
  good: 'Good',
  fair: 'Fair',
});

export function FourChoices(): JSX.Element {
  const [value, setValue] = useState('good');
  return (
    <Block>
      <Segments
        label="Condition"
        options={conditions}
        value={value}
        onChange={setValue}
      />
    </Block>
  );
}
