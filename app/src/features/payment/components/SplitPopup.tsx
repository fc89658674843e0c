import type { JSX } from 'react';

import { cents } from '@consign/domain/api/fields';
import { formatMoney } from '@consign/domain/money/format';

import { AmountPopup } from './AmountPopup';

interface Props {
  due: number;
  part: number | null;
  /** Null when all that is due was entered. */
  onDone: (part: number | null) => void;
  onClose: () => void;
}

export function SplitPopup({ due, part, onDone, onClose }: Props): JSX.Element {
  return (
    <AmountPopup
      title="Split payment"
      label="Amount to take first"
      help={`Out of ${formatMoney(due)}. The till then asks for the rest.`}
      initial={part ?? Math.ceil(due / 2)}
      rule={cents
        .min(1, 'Must be above 0')
        .max(due, `Cannot be above ${formatMoney(due)}`)}
      onDone={amount => onDone(amount < due ? amount : null)}
      onClose={onClose}
    />
  );
}
