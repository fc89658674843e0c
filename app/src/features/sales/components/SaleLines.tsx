import type { JSX } from 'react';

import { sum } from '@consign/domain/money/arithmetic';
import { formatMoney } from '@consign/domain/money/format';
import type { Sale, SaleLine } from '@consign/domain/sales/schemas';
import { unrefundedLines } from '@consign/domain/sales/transfers';
import { counted } from '@consign/domain/text/words';

import { Group } from '@app/components/Group/Group';
import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { Row } from '@app/components/Row/Row';
import { getItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { ItemThumbnail } from '@app/features/photos/components/ItemThumbnail';
import { go } from '@app/navigation/navigate';

interface RowsProps {
  sale: Sale;
  lines: readonly SaleLine[];
  onPress: (line: SaleLine) => void;
  /** Makes the rows checkboxes. */
  checked?: (line: SaleLine) => boolean;
}

export function LineRows({
  sale,
  lines,
  onPress,
  checked,
}: RowsProps): JSX.Element {
  const ids = sale.lines.map(line => line.itemId);
  const items = useLocalQuery(['sale pieces', sale.id], db =>
    getItems(db, ids),
  );
  const kept = new Set(unrefundedLines(sale));
  return (
    <>
      {lines.map(line => {
        const item = items.data?.find(({ id }) => id === line.itemId);
        return (
          <ItemRow
            key={line.itemId}
            title={line.title}
            facts={[line.brand, line.size, line.consignorId && 'Consigned']}
            price={formatMoney(line.price)}
            formerPrice={
              line.discount ? formatMoney(line.listPrice) : undefined
            }
            badge={kept.has(line) ? undefined : { label: 'Refunded' }}
            thumbnail={item && <ItemThumbnail item={item} />}
            checked={checked?.(line)}
            onPress={() => onPress(line)}
          />
        );
      })}
    </>
  );
}

export function SaleLines({ sale }: { sale: Sale }): JSX.Element {
  const discounts = sum(sale.lines.map(line => line.discount));
  return (
    <Group caption={counted(sale.lines.length, 'piece')}>
      <LineRows
        sale={sale}
        lines={sale.lines}
        onPress={line => go('Item', { id: line.itemId })}
      />
      <Row
        bold
        label="Total"
        detail={
          discounts > 0 ? `After ${formatMoney(discounts)} off` : undefined
        }
        value={formatMoney(sale.total)}
      />
    </Group>
  );
}
