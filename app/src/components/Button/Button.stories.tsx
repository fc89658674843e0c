import type { JSX } from 'react';

import { Block } from '../Group/Block';
import { toast } from '../Toast/toast';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconButton } from './IconButton';

export default { title: 'Button' };

export function Kinds(): JSX.Element {
  return (
    <Block>
      <Button label="Pay €169.99" />
      <Button label="Pay €0.00" disabled />
      <Button label="Sending" busy />
      <ButtonRow>
        <Button kind="secondary" icon="print" label="Print" />
        <Button kind="secondary" icon="email" label="E-mail" />
      </ButtonRow>
      <Button kind="danger" label="Discard" />
      <Button kind="plain" label="Not now" />
      <IconButton
        icon="park"
        label="Park the cart"
        onPress={() => toast('Parked')}
      />
    </Block>
  );
}
