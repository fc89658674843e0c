import type { JSX } from 'react';

import type { Sale } from '@consign/domain/sales/schemas';
import { piecesTitle } from '@consign/domain/sales/title';
import { facts } from '@consign/domain/text/facts';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';

/** For a sale that was set aside or begun on another till: what to look for among the slips. */
export function WhichSale({ sale }: { sale: Sale }): JSX.Element {
  const { timeZone } = useShop();
  return (
    <Group>
      <Row
        icon="receipt"
        label={piecesTitle(i18n, sale)}
        detail={facts(
          i18n.instant(sale.createdAt, timeZone),
          sale.userName,
          sale.customer?.name,
        )}
      />
    </Group>
  );
}
