import type { JSX } from 'react';

import type { ConsignorSummary } from '@consign/domain/consignors/schemas';
import { facts } from '@consign/domain/text/facts';

import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

export function ConsignorRow({
  id,
  number,
  name,
  dueLater,
  toPay,
}: ConsignorSummary): JSX.Element {
  return (
    <Row
      label={name}
      detail={facts(
        i18n.t('No. {number}', { number }),
        i18n.t('Due later {amount}', { amount: i18n.money(dueLater) }),
      )}
      value={
        toPay < 0
          ? i18n.t('Owes {amount}', { amount: i18n.money(-toPay) })
          : i18n.t('To pay {amount}', { amount: i18n.money(toPay) })
      }
      valueTone={toPay > 0 ? 'success' : undefined}
      onPress={() => go('Consignor', { id })}
    />
  );
}
