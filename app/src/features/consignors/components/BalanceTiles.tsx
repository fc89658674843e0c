import type { JSX } from 'react';

import type { Balance } from '@consign/domain/ledger/schemas';
import { formatMoney } from '@consign/domain/money/format';

import { Block } from '@app/components/Group/Block';
import { Tile } from '@app/components/Tile/Tile';

export function BalanceTiles({ dueLater, toPay }: Balance): JSX.Element {
  return (
    <Block row>
      <Tile icon="waiting" label="Due later" value={formatMoney(dueLater)} />
      <Tile
        icon="euro"
        tone={toPay < 0 ? 'danger' : 'success'}
        label={toPay < 0 ? 'Carried forward' : 'To pay'}
        value={formatMoney(toPay)}
      />
    </Block>
  );
}
