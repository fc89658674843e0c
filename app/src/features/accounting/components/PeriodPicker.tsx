import type { JSX } from 'react';

import { periodKind, periodOf } from '@consign/domain/accounting/period';

import { Block } from '@app/components/Group/Block';
import { optionsOf } from '@app/components/Picker/option';
import { Segments } from '@app/components/Segments/Segments';
import { i18n } from '@app/language/i18n';

import { PeriodStepper } from './PeriodStepper';

interface Props {
  period: string;
  /** The month to keep in view when the kind of period changes. */
  month: string;
  thisMonth: string;
  onChange: (period: string) => void;
}

export function PeriodPicker({ month, ...stepper }: Props): JSX.Element {
  return (
    <>
      <Block>
        <Segments
          label={i18n.t('Period')}
          options={optionsOf({
            month: i18n.t('Month'),
            quarter: i18n.t('Quarter'),
            year: i18n.t('Year'),
          })}
          value={periodKind(stepper.period)}
          onChange={kind => stepper.onChange(periodOf(month, kind))}
        />
      </Block>
      <PeriodStepper {...stepper} />
    </>
  );
}
