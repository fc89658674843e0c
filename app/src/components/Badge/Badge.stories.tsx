import type { JSX } from 'react';

import { Block } from '../Group/Block';

import { Badge } from './Badge';

export default { title: 'Badge' };

export function Tones(): JSX.Element {
  return (
    <Block row>
      <Badge label="Sold" />
      <Badge label="Reserved" tone="tint" />
      <Badge label="Paid" tone="success" />
      <Badge label="To check" tone="warning" />
      <Badge label="Failed" tone="danger" />
    </Block>
  );
}
