import type { JSX } from 'react';

import { sum } from '@consign/domain/money/arithmetic';
import { formatMoney } from '@consign/domain/money/format';
import type { Sale } from '@consign/domain/sales/schemas';
import { formatInstant } from '@consign/domain/time/format';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { useShop } from '@app/features/session/hooks/useSession';
import { go } from '@app/navigation/navigate';

export function SaleFacts({ sale }: { sale: Sale }): JSX.Element {
  const { timeZone } = useShop();
  const { customer, lines, voidedAt } = sale;
  const shares = lines.flatMap(line => line.consignorShare ?? []);
  const when = (instant: string) => formatInstant(instant, timeZone);
  return (
    <Group caption="Details">
      <Row label="Date" value={when(sale.paidAt ?? sale.createdAt)} />
      {voidedAt && <Row label="Voided" value={when(voidedAt)} />}
      <Row
        label="Served by"
        detail={sale.approvedBy ? 'The owner approved the discount' : undefined}
        value={sale.userName}
      />
      {customer && (
        <Row
          label="Customer"
          detail={customer.name && customer.email}
          value={customer.name || customer.email}
          onPress={() =>
            go('Sales', { customer: customer.email || customer.name })
          }
        />
      )}
      <Row label="VAT" value={formatMoney(sum(lines.map(line => line.vat)))} />
      {shares.length > 0 && (
        <Row label="Consignors’ share" value={formatMoney(sum(shares))} />
      )}
    </Group>
  );
}
