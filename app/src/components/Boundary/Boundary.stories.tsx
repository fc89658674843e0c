import { type JSX, useState } from 'react';

import { Button } from '../Button/Button';
import { Block } from '../Group/Block';

import { Boundary } from './Boundary';

export default { title: 'Boundary' };

function Fragile(): JSX.Element {
  const [broken, setBroken] = useState(false);
  if (broken) throw new Error('A sample fault');
  return (
    <Block>
      <Button label="Crash" onPress={() => setBroken(true)} />
    </Block>
  );
}

export function AroundACrash(): JSX.Element {
  return (
    <Boundary>
      <Fragile />
    </Boundary>
  );
}
