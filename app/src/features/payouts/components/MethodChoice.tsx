import { View } from 'react-native';
import type { JSX } from 'react';

import { explain, type Reason } from '@consign/domain/language/reason';
import { formatIban } from '@consign/domain/money/iban';
import {
  type PayoutMethod,
  payoutMethod,
  payoutMethodName,
} from '@consign/domain/payouts/schemas';

import { Group } from '@app/components/Group/Group';
import { Row, type RowProps } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';

const looks: Record<PayoutMethod, Pick<RowProps, 'icon' | 'iconColor'>> = {
  cash: { icon: 'cash', iconColor: 'green' },
  transfer: { icon: 'bank', iconColor: 'blue' },
  sepa_file: { icon: 'document', iconColor: 'purple' },
};

interface Props {
  method: PayoutMethod | null;
  onChange: (method: PayoutMethod) => void;
  iban: string | null | undefined;
  /** Why a method cannot be used, if so. */
  problemWith: (method: PayoutMethod) => Reason | null;
}

export function MethodChoice({
  method,
  onChange,
  iban,
  problemWith,
}: Props): JSX.Element {
  const details: Record<PayoutMethod, string> = {
    cash: i18n.t('Taken out of the drawer'),
    transfer: iban
      ? i18n.t('You make it at your bank, to {iban}', {
          iban: formatIban(iban),
        })
      : i18n.t('You make it at your bank'),
    sepa_file: i18n.t('A file that you upload to your bank'),
  };
  function detailOf(option: PayoutMethod) {
    const problem = problemWith(option);
    return problem ? explain(i18n, problem) : details[option];
  }
  return (
    <Group caption={i18n.t('Method')}>
      <View role="radiogroup" aria-label={i18n.t('Method')}>
        {payoutMethod.options.map(option => (
          <Row
            key={option}
            {...looks[option]}
            label={payoutMethodName(i18n, option)}
            detail={detailOf(option)}
            checked={option === method}
            disabled={problemWith(option) !== null}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Group>
  );
}
