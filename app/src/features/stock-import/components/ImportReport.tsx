import type { JSX } from 'react';

import { formatMoney } from '@consign/domain/money/format';
import type { ImportResult } from '@consign/domain/stock-import/routes';
import { counted } from '@consign/domain/text/words';

import { Banner } from '@app/components/Banner/Banner';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { SwitchRow } from '@app/components/Row/SwitchRow';
import { StockRow } from '@app/features/stock/components/StockRow';

import { RowProblems } from './RowProblems';

export const LeftOutRows = ({
  result,
}: {
  result: ImportResult;
}): JSX.Element => (
  <RowProblems
    caption={`${counted(result.problems.length, 'row')} left out`}
    footer="If a row is wrong, mend it and import the file again. Only the missing pieces are added."
    problems={result.problems}
  />
);

interface Props {
  preview: ImportResult;
  addRepeats: boolean;
  onAddRepeats: (add: boolean) => void;
}

/** What importing the file would do. */
export function ImportReport({
  preview,
  addRepeats,
  onAddRepeats,
}: Props): JSX.Element {
  const { items, count, repeatedRows, alreadyImported } = preview;
  const rowNumbers =
    repeatedRows.slice(0, 10).join(', ') +
    (repeatedRows.length > 10 ? '…' : '');
  return (
    <>
      {alreadyImported > 0 && (
        <Banner
          tone="tint"
          message={`This file has already brought in ${counted(alreadyImported, 'piece')}. Nothing is added twice.`}
        />
      )}
      {count > 0 && (
        <Group
          caption="Preview"
          footer={
            count > items.length
              ? `And ${count - items.length} more.`
              : undefined
          }
        >
          <Row
            bold
            label={counted(count, 'piece')}
            value={formatMoney(preview.total)}
          />
          {items.map(item => (
            <StockRow key={item.id} item={item} onPress={undefined} />
          ))}
        </Group>
      )}
      {(addRepeats || repeatedRows.length > 0) && (
        <Group
          footer={
            addRepeats
              ? undefined
              : `Left out, as an earlier file had the same pieces: row ${rowNumbers}.`
          }
        >
          <SwitchRow
            label="Add repeated rows too"
            detail="If they are new pieces that only look the same"
            value={addRepeats}
            onChange={onAddRepeats}
          />
        </Group>
      )}
      <LeftOutRows result={preview} />
      <RowProblems caption="Good to know" problems={preview.notes} />
    </>
  );
}
