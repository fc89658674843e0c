import type { JSX } from 'react';

import {
  conditionNames,
  statusName,
  vatSchemeNames,
} from '@consign/domain/items/names';
import type { Item } from '@consign/domain/items/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { isBorrowed, isLent } from '@consign/domain/pop-ups/rules';
import { formatInstant } from '@consign/domain/time/format';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { useConsignorOptions } from '../hooks/useConsignorOptions';

function labelNote({ labelPrintedPrice, salePrice }: Item) {
  if (labelPrintedPrice === null) return 'Not printed yet';
  return labelPrintedPrice === salePrice
    ? 'Up to date'
    : `Still shows ${formatMoney(labelPrintedPrice)}`;
}

/** Its price, where it stands, and what comes next. */
export function ItemStanding({ item }: { item: Item }): JSX.Element {
  const { timeZone } = useShop();
  const { id, saleId, soldAt, soldPrice, mergedIntoId } = item;
  const stale = (item.labelPrintedPrice ?? item.salePrice) !== item.salePrice;
  return (
    <Group>
      <Row bold label="Sale price" value={formatMoney(item.salePrice)} />
      <Row label="Status" value={statusName(i18n, item)} />
      {(saleId || (soldAt && isLent(item))) && (
        <Row
          label={soldAt ? 'Sale' : 'Held by a pending sale'}
          detail={soldAt ? formatInstant(soldAt, timeZone) : undefined}
          value={soldPrice === null ? undefined : formatMoney(soldPrice)}
          // A pop-up's sale is the host's, and opens only there.
          onPress={saleId ? () => go('Sale', { id: saleId }) : undefined}
        />
      )}
      {mergedIntoId && (
        <Row
          label="The record that was kept"
          onPress={() => go('Item', { id: mergedIntoId })}
        />
      )}
      {item.status === 'in_stock' && (
        <Row
          tone="tint"
          label="Print label"
          value={labelNote(item)}
          valueTone={stale ? 'warning' : undefined}
          onPress={() => go('PrintLabels', { ids: id })}
        />
      )}
    </Group>
  );
}

export function ItemFacts({ item }: { item: Item }): JSX.Element {
  const shop = useShop();
  const { id, consignorId, lotId, purchasePrice } = item;
  const consignor = useConsignorOptions().find(
    ({ value }) => value === consignorId,
  );
  const details = {
    Brand: item.brand,
    Size: item.size,
    Condition: item.condition && conditionNames(i18n)[item.condition],
    SKU: item.sku,
    'Earlier barcode': item.code,
  };
  const borrowed = isBorrowed(item);
  return (
    <>
      <Group caption="Details">
        {Object.entries(details).map(([label, value]) =>
          value ? <Row key={label} label={label} value={value} /> : null,
        )}
      </Group>
      <Group caption="Origin">
        {consignor ? (
          <Row
            label="Consignor"
            value={consignor.label}
            onPress={() => go('Consignor', { id: consignor.value })}
          />
        ) : (
          <Row
            label="Owner"
            value={
              borrowed
                ? 'Another shop'
                : consignorId
                  ? 'A consignor'
                  : 'The shop'
            }
          />
        )}
        {!consignorId && (
          <Row
            label="Purchase price"
            value={
              purchasePrice === null ? 'Not known' : formatMoney(purchasePrice)
            }
          />
        )}
        <Row
          label="VAT"
          value={
            consignorId
              ? 'On the commission'
              : vatSchemeNames(i18n)[item.vatScheme ?? shop.vatMode]
          }
        />
        <Row
          label="Entered"
          value={formatInstant(item.createdAt, shop.timeZone)}
        />
        {lotId && (
          <Row label="Purchase lot" onPress={() => go('Lot', { id: lotId })} />
        )}
        {!borrowed && (
          <Row
            label="Police register line"
            onPress={() => go('RegisterLine', { id })}
          />
        )}
      </Group>
    </>
  );
}
