import type { JSX } from 'react';

import { Row } from '../Row/Row';

import { Group } from './Group';

export default { title: 'Group' };

export function WithCaptionAndFooter(): JSX.Element {
  return (
    <Group caption="Balance" footer="An amount is due 14 days after its sale.">
      <Row label="Due later" value="€30.00" />
      <Row label="To pay" value="€412.50" />
    </Group>
  );
}
