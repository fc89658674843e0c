import type { JSX } from 'react';

import { Button } from '../Button/Button';
import { Block } from '../Group/Block';

import { toast } from './toast';

export default { title: 'Toast' };

const remove = () =>
  toast('Wool coat removed', { onUndo: () => toast('Put back') });

export function WithUndo(): JSX.Element {
  return (
    <Block>
      <Button label="Open" onPress={remove} />
    </Block>
  );
}
