import { type JSX, useEffect, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { usualFloatLeft } from '@consign/domain/drawer/rules';
import {
  type CashCount,
  type CloseRequest,
  countTotal,
  type DrawerReport,
} from '@consign/domain/drawer/schemas';

import { AmountField, TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { amountFieldText } from '@app/components/Input/NumberRow';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';

import { shownDifference, words } from '../wording';

import { CountPopup } from './CountPopup';

interface Props {
  form: UseFormReturn<CloseRequest>;
  report: DrawerReport;
}

export function CountGroup({ form, report }: Props): JSX.Element {
  const { control, setValue } = form;
  const [counting, setCounting] = useState(false);
  const [countedCash, floatLeft, count = []] = useWatch({
    control,
    name: ['countedCash', 'floatLeft', 'count'],
  });

  // A total typed by hand replaces the count of notes and coins.
  const outdated = count.length > 0 && countTotal(count) !== countedCash;
  useEffect(() => {
    if (outdated) setValue('count', []);
  }, [outdated, setValue]);

  const known = Number.isInteger(countedCash);
  const usual = usualFloatLeft(report.openingFloat, countedCash);
  const toRemove = countedCash - (floatLeft ?? usual);

  function takeCount(piles: CashCount) {
    setValue('count', piles);
    const changed = { shouldDirty: true, shouldValidate: true };
    setValue('countedCash', countTotal(piles), changed);
  }

  return (
    <Group
      caption={i18n.t('Your count')}
      footer={
        known && toRemove > 0
          ? i18n.t('Take {amount} out of the drawer once it is closed.', {
              amount: i18n.money(toRemove),
            })
          : undefined
      }
    >
      <AmountField
        control={control}
        name="countedCash"
        label={words().counted}
      />
      <Row
        label={i18n.t('Count by notes and coins')}
        tone="tint"
        onPress={() => setCounting(true)}
      />
      {known && (
        <>
          <Row
            bold
            label={words().difference}
            {...shownDifference(countedCash - report.expectedCash)}
          />
          <AmountField
            control={control}
            name="floatLeft"
            label={i18n.t('Leave in the drawer as the next float')}
            placeholder={amountFieldText(usual)}
          />
          <TextField
            control={control}
            name="note"
            label={i18n.t('Note (optional)')}
          />
        </>
      )}
      {counting && (
        <CountPopup
          count={count}
          onDone={takeCount}
          onClose={() => setCounting(false)}
        />
      )}
    </Group>
  );
}
