import type { JSX } from 'react';

import type { Sale } from '@consign/domain/sales/schemas';

import { Group } from '@app/components/Group/Group';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';

import type { LineChoice } from '../hooks/useLineChoice';

import { LineRows, VoucherRows } from './SaleLines';

interface Props {
  sale: Sale;
  choice: LineChoice;
  footer: string;
}

function whyNothing({ status }: Sale): string {
  if (status === 'refunded')
    return i18n.t('Every piece of this sale is refunded already.');
  return status === 'paid'
    ? i18n.t(
        'A gift card or a deposit cannot be refunded once any of it is spent.',
      )
    : i18n.t('Only a paid sale can be refunded.');
}

export function LineChooser({ sale, choice, footer }: Props): JSX.Element {
  const { lines, vouchers, offered, itemIds, choose } = choice;
  if (offered.length === 0) {
    return (
      <Group>
        <Notice icon="info" message={whyNothing(sale)} />
      </Group>
    );
  }
  const ticking = {
    sale,
    checked: (id: string) => itemIds.includes(id),
    onPress: (id: string) =>
      choose(
        itemIds.includes(id)
          ? itemIds.filter(other => other !== id)
          : [...itemIds, id],
      ),
  };
  const all = itemIds.length === offered.length;
  const pieces = lines.length > 0;
  return (
    <Group
      caption={pieces ? i18n.t('Pieces coming back') : i18n.t('To refund')}
      footer={
        pieces
          ? footer
          : i18n.t('Its code stops working once the refund is made.')
      }
    >
      <LineRows {...ticking} lines={lines} />
      <VoucherRows {...ticking} vouchers={vouchers} />
      {offered.length > 2 && (
        <Row
          label={all ? i18n.t('Choose none') : i18n.t('Choose all')}
          tone="tint"
          onPress={() => choose(all ? [] : offered)}
        />
      )}
    </Group>
  );
}
