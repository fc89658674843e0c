import type { JSX } from 'react';

import type { Balance } from '@consign/domain/ledger/schemas';

import { Block } from '@app/components/Group/Block';
import { Text } from '@app/components/Text/Text';
import { Tile } from '@app/components/Tile/Tile';
import { i18n } from '@app/language/i18n';

export function BalanceTiles({ dueLater, toPay }: Balance): JSX.Element {
  return (
    <>
      <Block row>
        <Tile
          icon="waiting"
          label={i18n.t('Due later')}
          value={i18n.money(dueLater)}
        />
        <Tile
          icon="euro"
          tone={toPay < 0 ? 'danger' : 'success'}
          label={toPay < 0 ? i18n.t('Carried forward') : i18n.t('To pay')}
          value={i18n.money(toPay)}
        />
      </Block>
      <Block>
        <Text variant="footnote" color="secondary" centered>
          {i18n.t('Owed in all: {amount}', {
            amount: i18n.money(dueLater + toPay),
          })}
        </Text>
      </Block>
    </>
  );
}
