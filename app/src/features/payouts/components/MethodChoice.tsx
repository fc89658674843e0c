import { View } from 'react-native';
import type { JSX } from 'react';

import { formatIban } from '@consign/domain/money/iban';
import {
  type PayoutMethod,
  payoutMethod,
  payoutMethodLabels,
} from '@consign/domain/payouts/schemas';

import { Group } from '@app/components/Group/Group';
import { Row, type RowProps } from '@app/components/Row/Row';

const looks: Record<PayoutMethod, Pick<RowProps, 'icon' | 'iconColor'>> = {
  cash: { icon: 'cash', iconColor: 'green' },
  transfer: { icon: 'bank', iconColor: 'blue' },
  sepa_file: { icon: 'document', iconColor: 'purple' },
};

interface Props {
  method: PayoutMethod | null;
  onChange: (method: PayoutMethod) => void;
  iban: string | null | undefined;
  /** Why there can be no SEPA file, if so. */
  sepaProblem: string | null;
}

export function MethodChoice({
  method,
  onChange,
  iban,
  sepaProblem,
}: Props): JSX.Element {
  const details: Record<PayoutMethod, string> = {
    cash: 'Taken out of the drawer',
    transfer: `You make it at your bank${iban ? `, to ${formatIban(iban)}` : ''}`,
    sepa_file: sepaProblem ?? 'A file that you upload to your bank',
  };
  return (
    <Group caption="Method">
      <View role="radiogroup" aria-label="Method">
        {payoutMethod.options.map(option => (
          <Row
            key={option}
            {...looks[option]}
            label={payoutMethodLabels[option]}
            detail={details[option]}
            checked={option === method}
            disabled={option === 'sepa_file' && sepaProblem !== null}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Group>
  );
}
