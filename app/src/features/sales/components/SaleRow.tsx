import { StyleSheet, View } from 'react-native';
import type { JSX } from 'react';

import { formatMoney } from '@consign/domain/money/format';
import { formatReceiptNumber } from '@consign/domain/sales/codes';
import type { Sale } from '@consign/domain/sales/schemas';
import { piecesTitle } from '@consign/domain/sales/title';
import { formatTime } from '@consign/domain/time/format';

import { IconSquare } from '@app/components/Icon/IconSquare';
import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { THUMBNAIL_SIZE } from '@app/components/Thumbnail/Thumbnail';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { methodIcon, methodsUsed, saleBadge } from '../wording';

function squareColor({ status, method }: Sale) {
  if (status !== 'paid') return 'grey';
  if (method === 'credit_note') return 'orange';
  return method === 'cash' ? 'green' : 'blue';
}

export function SaleRow({ sale }: { sale: Sale }): JSX.Element {
  const { timeZone } = useShop();
  return (
    <ItemRow
      title={piecesTitle(i18n, sale)}
      facts={[
        formatTime(sale.paidAt ?? sale.createdAt, timeZone),
        sale.number !== null && formatReceiptNumber(sale.number),
        methodsUsed(sale),
        sale.customer?.name || sale.customer?.email,
      ]}
      price={formatMoney(sale.total)}
      badge={saleBadge(sale) ?? undefined}
      thumbnail={
        <View style={styles.square}>
          <IconSquare
            name={methodIcon(sale.method)}
            color={squareColor(sale)}
          />
        </View>
      }
      onPress={() => go('Sale', { id: sale.id })}
    />
  );
}

const styles = StyleSheet.create({
  square: { width: THUMBNAIL_SIZE, alignItems: 'center' },
});
