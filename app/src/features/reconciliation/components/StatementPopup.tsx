import { type JSX, useState } from 'react';

import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { FileReply } from '@consign/domain/api/route';
import type { CsvOptions } from '@consign/domain/csv/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { loadStatement } from '@consign/domain/reconciliation/routes';
import type {
  DateOrder,
  StatementReading,
} from '@consign/domain/reconciliation/schemas';
import { statementFields } from '@consign/domain/reconciliation/statement-fields';
import { counted } from '@consign/domain/text/words';
import { formatMonth } from '@consign/domain/time/format';

import { call } from '@app/api/client';
import { useApiMutation } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Popup } from '@app/components/Modal/Popup';
import { optionsOf } from '@app/components/Picker/option';
import { PickerRow } from '@app/components/Picker/PickerRow';
import { Row } from '@app/components/Row/Row';
import { ColumnMapping } from '@app/features/stock-import/components/ColumnMapping';
import { RowProblems } from '@app/features/stock-import/components/RowProblems';

import { StatementLine } from './StatementLine';

const dateOrders = optionsOf<DateOrder>({
  'day-first': 'Day first: 31/01',
  'month-first': 'Month first: 01/31',
});

function Reading({
  reading,
  period,
}: {
  reading: StatementReading;
  period: string;
}): JSX.Element {
  const {
    blocker,
    rowCount,
    total,
    rows,
    otherMonths,
    skipped,
    problemCount,
    problems,
  } = reading;
  if (blocker) return <Banner tone="danger" message={blocker} />;
  return (
    <>
      <Group caption={formatMonth(period)}>
        <Row bold label={counted(rowCount, 'row')} value={formatMoney(total)} />
        {rows.slice(0, 3).map(row => (
          <StatementLine key={row.row} row={row} />
        ))}
        {otherMonths > 0 && (
          <Row label="Left out: other months" value={String(otherMonths)} />
        )}
        {skipped > 0 && (
          <Row
            label="Left out: not card payments"
            detail="Failed payments, cash, payouts and totals"
            value={String(skipped)}
          />
        )}
      </Group>
      <RowProblems
        caption={`${counted(problemCount, 'row')} that cannot be read`}
        problems={problems}
      />
    </>
  );
}

interface Props {
  file: FileReply;
  period: string;
  onClose: () => void;
}

/** Shows how a statement is read, lets the owner correct that, and loads it. */
export function StatementPopup({ file, period, onClose }: Props): JSX.Element {
  const [options, setOptions] = useState<CsvOptions>({});
  const [dateOrder, setDateOrder] = useState<DateOrder | null>(null);
  const query = {
    ...options,
    period,
    dateOrder: dateOrder ?? undefined,
    name: file.name.slice(0, 200),
  };
  const preview = useQuery({
    queryKey: ['card-statement', query],
    queryFn: () =>
      call(loadStatement, {
        query: { ...query, preview: '1' },
        body: file.bytes,
      }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const load = useApiMutation(loadStatement);

  async function save() {
    await load.mutateAsync({ query, body: file.bytes });
    onClose();
  }

  return (
    <Popup
      compact={false}
      title="Load a statement"
      saveLabel="Load"
      onSave={save}
      onClose={onClose}
    >
      <Loaded query={preview}>
        {reading => <Reading reading={reading} period={period} />}
      </Loaded>
      <ColumnMapping
        fields={statementFields}
        columns={preview.data?.columns}
        options={options}
        onChange={setOptions}
      />
      <Group>
        <PickerRow
          label="Order of dates"
          options={dateOrders}
          noneLabel="As the file shows"
          value={dateOrder}
          onChange={setDateOrder}
        />
      </Group>
    </Popup>
  );
}
