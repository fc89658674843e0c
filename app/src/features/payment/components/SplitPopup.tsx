import type { JSX } from 'react';

import { cents } from '@consign/domain/api/fields';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';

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
      title={i18n.t('Split payment')}
      label={i18n.t('Amount to take first')}
      help={i18n.t('Out of {amount}. The till then asks for the rest.', {
        amount: i18n.money(due),
      })}
      initial={part ?? Math.ceil(due / 2)}
      rule={cents.min(1).max(due)}
      onDone={amount => onDone(amount < due ? amount : null)}
      onClose={onClose}
    >
      {part !== null && (
        <Group>
          <Row
            label={i18n.t('Do not split')}
            tone="danger"
            onPress={() => {
              onDone(null);
              onClose();
            }}
          />
        </Group>
      )}
    </AmountPopup>
  );
}
