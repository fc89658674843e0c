import type { JSX } from 'react';

import type { ConsignorSummary } from '@consign/domain/consignors/schemas';
import { formatMoney } from '@consign/domain/money/format';

import { Row } from '@app/components/Row/Row';
import { go } from '@app/navigation/navigate';

export function ConsignorRow({
  id,
  name,
  dueLater,
  toPay,
}: ConsignorSummary): JSX.Element {
  return (
    <Row
      label={name}
      detail={`Due later ${formatMoney(dueLater)}`}
      value={
        toPay < 0
          ? `Owes ${formatMoney(-toPay)}`
          : `To pay ${formatMoney(toPay)}`
      }
      valueTone={toPay > 0 ? 'success' : undefined}
      onPress={() => go('Consignor', { id })}
    />
  );
}
