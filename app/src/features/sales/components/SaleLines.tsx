import type { JSX } from 'react';

import { sum } from '@consign/domain/money/arithmetic';
import { formatCode } from '@consign/domain/sales/codes';
import { struckPrice } from '@consign/domain/sales/pricing';
import type { Sale, SaleLine, Voucher } from '@consign/domain/sales/schemas';
import { voucherName } from '@consign/domain/sales/title';
import {
  isPaid,
  unrefundedLines,
  unrefundedVouchers,
} from '@consign/domain/sales/transfers';

import { Group } from '@app/components/Group/Group';
import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { Row } from '@app/components/Row/Row';
import { getItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { ItemThumbnail } from '@app/features/photos/components/ItemThumbnail';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { SquareThumbnail } from './SaleRow';

interface RowsProps {
  sale: Sale;
  onPress?: (id: string) => void;
  /** Makes the rows checkboxes. */
  checked?: (id: string) => boolean;
}

const refundedBadge = (kept: boolean) =>
  kept ? undefined : { label: i18n.t('Refunded') };

function formerPriceOf(line: SaleLine): string | undefined {
  // Under a promotion, only the reference price may be struck out.
  const former = line.promotion
    ? struckPrice(line)
    : line.discount > 0 && line.listPrice;
  return former ? i18n.money(former) : undefined;
}

export function LineRows({
  sale,
  lines,
  onPress,
  checked,
}: RowsProps & { lines: readonly SaleLine[] }): JSX.Element {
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
            facts={[
              line.brand,
              line.size,
              line.consignorId && i18n.t('Consigned'),
            ]}
            note={line.promotion?.name}
            price={i18n.money(line.price)}
            formerPrice={formerPriceOf(line)}
            badge={refundedBadge(kept.has(line))}
            thumbnail={item && <ItemThumbnail item={item} />}
            checked={checked?.(line.itemId)}
            onPress={() => onPress?.(line.itemId)}
          />
        );
      })}
    </>
  );
}

export function VoucherRows({
  sale,
  vouchers,
  onPress,
  checked,
}: RowsProps & { vouchers: readonly Voucher[] }): JSX.Element {
  const kept = new Set(unrefundedVouchers(sale));
  return (
    <>
      {vouchers.map(voucher => {
        const { id, code, holdId, amount, balance } = voucher;
        const openHold = holdId ? () => go('Hold', { id: holdId }) : undefined;
        const usable = sale.status === 'paid' && kept.has(voucher);
        return (
          <ItemRow
            key={id}
            title={voucherName(i18n, voucher)}
            facts={[code && formatCode(code)]}
            note={
              usable
                ? i18n.t('{amount} left to spend', {
                    amount: i18n.money(balance),
                  })
                : undefined
            }
            price={i18n.money(amount)}
            badge={refundedBadge(kept.has(voucher))}
            thumbnail={
              <SquareThumbnail
                name={holdId ? 'hold' : 'giftCard'}
                color="orange"
              />
            }
            checked={checked?.(id)}
            onPress={onPress ? () => onPress(id) : openHold}
          />
        );
      })}
    </>
  );
}

export function SaleLines({ sale }: { sale: Sale }): JSX.Element {
  const { lines, vouchers, total } = sale;
  const count = lines.length;
  const discounts = sum(lines.map(line => line.discount));
  const refunded = sum(sale.refunds.filter(isPaid).map(each => each.value));
  return (
    <Group
      caption={
        count > 0
          ? i18n.t('{count, plural, one {# piece} other {# pieces}}', { count })
          : undefined
      }
    >
      <LineRows sale={sale} lines={lines} onPress={id => go('Item', { id })} />
      <VoucherRows sale={sale} vouchers={vouchers} />
      <Row
        bold
        label={i18n.t('Total')}
        detail={
          discounts > 0
            ? i18n.t('After {amount} off', { amount: i18n.money(discounts) })
            : undefined
        }
        value={i18n.money(total)}
      />
      {refunded > 0 && (
        <Row
          label={i18n.t('After refunds')}
          value={i18n.money(total - refunded)}
        />
      )}
    </Group>
  );
}
