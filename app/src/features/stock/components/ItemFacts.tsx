import type { JSX } from 'react';

import { labelSizeDiffers, needsReprint } from '@consign/domain/items/label';
import {
  fieldLabels,
  fieldText,
  statusName,
  vatSchemeNames,
  writeOffNames,
} from '@consign/domain/items/names';
import type { Item } from '@consign/domain/items/schemas';
import { isBorrowed, isLent } from '@consign/domain/pop-ups/rules';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { useRegisterLine } from '@app/features/police-register/hooks/useRegisterLine';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { useConsignorOptions } from '../hooks/useConsignorOptions';

function labelNote(item: Item) {
  const { labelPrintedPrice, labelPrintedSize, salePrice } = item;
  if (labelPrintedPrice === null) return i18n.t('Not printed yet');
  if (labelPrintedPrice !== salePrice)
    return i18n.t('Still shows {price}', {
      price: i18n.money(labelPrintedPrice),
    });
  if (!labelSizeDiffers(item)) return i18n.t('Up to date');
  return labelPrintedSize
    ? i18n.t('Still shows size {size}', { size: labelPrintedSize })
    : i18n.t('Shows no size');
}

/** Its price, where it stands, and what comes next. */
export function ItemStanding({ item }: { item: Item }): JSX.Element {
  const { timeZone } = useShop();
  const { id, saleId, soldAt, soldPrice, mergedIntoId } = item;
  const { writeOffReason, writtenOffAt } = item;
  return (
    <Group>
      <Row
        bold
        label={i18n.t('Sale price')}
        value={i18n.money(item.salePrice)}
      />
      <Row label={i18n.t('Status')} value={statusName(i18n, item)} />
      {(saleId || (soldAt && isLent(item))) && (
        <Row
          label={soldAt ? i18n.t('Sale') : i18n.t('Held by a pending sale')}
          detail={soldAt ? i18n.instant(soldAt, timeZone) : undefined}
          value={soldPrice === null ? undefined : i18n.money(soldPrice)}
          // A pop-up's sale is the host's, and opens only there.
          onPress={saleId ? () => go('Sale', { id: saleId }) : undefined}
        />
      )}
      {writeOffReason && writtenOffAt && (
        <Row
          label={writeOffNames(i18n)[writeOffReason]}
          value={i18n.instant(writtenOffAt, timeZone)}
        />
      )}
      {mergedIntoId && (
        <Row
          label={i18n.t('The record that was kept')}
          onPress={() => go('Item', { id: mergedIntoId })}
        />
      )}
      {item.status === 'in_stock' && (
        <Row
          tone="tint"
          label={i18n.t('Print label')}
          value={labelNote(item)}
          valueTone={needsReprint(item) ? 'warning' : undefined}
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
  const labels = fieldLabels(i18n);
  const details = [
    [labels.brand, item.brand],
    [labels.size, item.size],
    [labels.condition, fieldText(i18n, item, 'condition')],
    [i18n.t('SKU'), item.sku],
    [labels.code, item.code],
  ];
  const seq = useRegisterLine(id).data?.seq;
  const borrowed = isBorrowed(item);
  return (
    <>
      <Group caption={i18n.t('Details')}>
        {details.map(([label, value]) =>
          value ? <Row key={label} label={label} value={value} /> : null,
        )}
      </Group>
      <Group caption={i18n.t('Origin')}>
        {consignor ? (
          <Row
            label={i18n.t('Consignor')}
            value={consignor.label}
            onPress={() => go('Consignor', { id: consignor.value })}
          />
        ) : (
          <Row
            label={i18n.t({ id: 'Owner (of a piece)', message: 'Owner' })}
            value={
              borrowed
                ? i18n.t('Another shop')
                : consignorId
                  ? i18n.t('A consignor')
                  : i18n.t('The shop')
            }
          />
        )}
        {!consignorId && (
          <Row
            label={i18n.t('Purchase price')}
            value={
              purchasePrice === null
                ? i18n.t('Not known')
                : i18n.money(purchasePrice)
            }
          />
        )}
        <Row
          label={i18n.t('VAT')}
          value={
            consignorId
              ? i18n.t('On the commission')
              : vatSchemeNames(i18n)[item.vatScheme ?? shop.vatMode]
          }
        />
        {typeof item.commissionPct === 'number' && (
          <Row
            label={i18n.t('Its own commission')}
            value={i18n.percent(item.commissionPct)}
          />
        )}
        {item.depositedOn && (
          <Row
            label={i18n.t('Date of deposit')}
            value={i18n.day(item.depositedOn)}
          />
        )}
        <Row
          label={i18n.t('Entered')}
          value={i18n.instant(item.createdAt, shop.timeZone)}
        />
        {lotId && (
          <Row
            label={i18n.t('Purchase lot')}
            onPress={() => go('Lot', { id: lotId })}
          />
        )}
        {!borrowed && (
          <Row
            label={i18n.t('Police register line')}
            value={seq ? i18n.t('No. {seq}', { seq }) : undefined}
            onPress={() => go('RegisterLine', { id })}
          />
        )}
      </Group>
    </>
  );
}
