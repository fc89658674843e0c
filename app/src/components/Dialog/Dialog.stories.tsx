import type { JSX } from 'react';

import { Button } from '../Button/Button';
import { Block } from '../Group/Block';

import { confirm } from './dialogs';

export default { title: 'Dialog' };

const ask = () =>
  confirm({
    title: 'Clear the cart?',
    message: 'Its 3 pieces stay in stock.',
    confirmLabel: 'Clear',
    destructive: true,
  });

export function Question(): JSX.Element {
  return (
    <Block>
      <Button label="Open" onPress={ask} />
    </Block>
  );
}
