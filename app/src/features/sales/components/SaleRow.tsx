import { StyleSheet, View } from 'react-native';
import type { ComponentProps, JSX } from 'react';

import { formatReceiptNumber } from '@consign/domain/sales/codes';
import { tenders } from '@consign/domain/sales/methods';
import type { Sale } from '@consign/domain/sales/schemas';
import { piecesTitle } from '@consign/domain/sales/title';
import { shopTime } from '@consign/domain/time/shop-time';

import { IconSquare } from '@app/components/Icon/IconSquare';
import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { THUMBNAIL_SIZE } from '@app/components/Thumbnail/Thumbnail';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { methodIcon } from '@app/theme/method-icon';

import { methodsUsed, saleBadge } from '../wording';

function squareColor({ status, method }: Sale) {
  if (status !== 'paid') return 'grey';
  const colors = {
    by_hand: 'green',
    from_records: 'orange',
    by_device: 'blue',
  } as const;
  return colors[tenders[method].paid];
}

export function SquareThumbnail(
  icon: ComponentProps<typeof IconSquare>,
): JSX.Element {
  return (
    <View style={styles.square}>
      <IconSquare {...icon} />
    </View>
  );
}

export function SaleRow({ sale }: { sale: Sale }): JSX.Element {
  const { timeZone } = useShop();
  return (
    <ItemRow
      title={piecesTitle(i18n, sale)}
      facts={[
        shopTime(sale.paidAt ?? sale.createdAt, timeZone),
        sale.number !== null && formatReceiptNumber(sale.number),
        methodsUsed(sale),
        sale.customer?.name || sale.customer?.email,
      ]}
      price={i18n.money(sale.total)}
      badge={saleBadge(sale) ?? undefined}
      thumbnail={
        <SquareThumbnail
          name={methodIcon(sale.method)}
          color={squareColor(sale)}
        />
      }
      onPress={() => go('Sale', { id: sale.id })}
    />
  );
}

const styles = StyleSheet.create({
  square: { width: THUMBNAIL_SIZE, alignItems: 'center' },
});
