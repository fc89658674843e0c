import { type JSX, useState } from 'react';

import { badInput } from '@consign/domain/api/refusal';
import type { CsvOptions } from '@consign/domain/csv/schemas';
import { explain } from '@consign/domain/language/reason';
import { reconciliationReasons } from '@consign/domain/reconciliation/reasons';
import { loadStatement } from '@consign/domain/reconciliation/routes';
import type {
  Meaning,
  Meanings,
  StatementReading,
} from '@consign/domain/reconciliation/schemas';
import { statementFields } from '@consign/domain/reconciliation/statement-fields';

import { call } from '@app/api/client';
import { useApiMutation } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { Group } from '@app/components/Group/Group';
import { Popup } from '@app/components/Modal/Popup';
import { optionsOf } from '@app/components/Picker/option';
import { PickerRow } from '@app/components/Picker/PickerRow';
import { Row } from '@app/components/Row/Row';
import { FilePreview } from '@app/features/files/components/FilePreview';
import { RowProblems } from '@app/features/files/components/RowProblems';
import { useFilePreview } from '@app/features/files/hooks/useFilePreview';
import {
  type PickedFile,
  SLOW_CALL,
} from '@app/features/files/pick-table-file';
import { i18n } from '@app/language/i18n';

import { rowCount } from '../wording';

import { StatementLine } from './StatementLine';

function Reading({
  reading,
  period,
}: {
  reading: StatementReading;
  period: string;
}) {
  const { blockerReason, total, rows, otherMonths, skipped } = reading;
  if (blockerReason)
    return <Banner tone="danger" message={explain(i18n, blockerReason)} />;
  return (
    <>
      <Group caption={i18n.month(period)}>
        <Row
          bold
          label={rowCount(reading.rowCount)}
          value={i18n.money(total)}
        />
        {rows.slice(0, 3).map((row, index) => (
          <StatementLine key={index} row={row} />
        ))}
        {otherMonths > 0 && (
          <Row
            label={i18n.t('Left out: other months')}
            value={i18n.number(otherMonths)}
          />
        )}
        {skipped > 0 && (
          <Row
            label={i18n.t('Left out: not card payments')}
            detail={i18n.t('Failed payments, cash, payouts and totals')}
            value={i18n.number(skipped)}
          />
        )}
      </Group>
      <RowProblems
        caption={i18n.t(
          '{count, plural, one {# row that cannot be read} other {# rows that cannot be read}}',
          { count: reading.problemCount },
        )}
        problems={reading.problems}
      />
    </>
  );
}

interface WordsProps extends Pick<StatementReading, 'words'> {
  onClass: (key: string, meaning: Meaning) => void;
}

function Words({ words, onClass }: WordsProps) {
  if (words.length === 0) return null;
  const options = optionsOf<Meaning>({
    paid: i18n.t('Card payment'),
    refund: i18n.t('Card refund'),
    ignored: i18n.t('Not counted'),
  });
  return (
    <Group
      caption={i18n.t('Other statuses')}
      footer={i18n.t(
        'A row counts only when it is known to be paid. What you choose here is kept for your next statements.',
      )}
    >
      {words.map(({ key, word, rows, total, meaning }) => (
        <PickerRow
          key={key}
          label={i18n.t(
            '{word}: {count, plural, one {# row} other {# rows}}, {total}',
            {
              word: word || i18n.t('No status'),
              count: rows,
              total: i18n.money(total),
            },
          )}
          options={options}
          value={meaning}
          error={meaning ? undefined : i18n.t('Say whether this money came')}
          onChange={chosen => chosen && onClass(key, chosen)}
        />
      ))}
    </Group>
  );
}

interface Props {
  file: PickedFile;
  period: string;
  onClose: () => void;
}

/** Shows how a statement is read, lets the owner correct that, and loads it. */
export function StatementPopup({ file, period, onClose }: Props): JSX.Element {
  const [options, setOptions] = useState<CsvOptions>({});
  const [meanings, setMeanings] = useState<Meanings>({});
  const query = {
    ...options,
    period,
    name: file.name.slice(0, 200),
    meanings: Object.entries(meanings)
      .map(pair => pair.join('='))
      .join(),
  };
  const body = file.bytes;
  const preview = useFilePreview(file, query, () =>
    call(loadStatement, { query: { ...query, preview: '1' }, body }, SLOW_CALL),
  );
  const load = useApiMutation(loadStatement, {
    ...SLOW_CALL,
    onSavedLate: onClose,
  });

  async function save() {
    const words = (preview.data ?? (await preview.refetch()).data)?.words;
    const open = words?.find(({ key, meaning }) => !(meanings[key] ?? meaning));
    if (open) throw badInput(reconciliationReasons.wordNotClassed());
    await load.mutateAsync({ query, body });
    onClose();
  }

  return (
    <Popup
      compact={false}
      title={i18n.t('Load a statement')}
      saveLabel={i18n.t('Load')}
      onSave={save}
      onClose={onClose}
    >
      <FilePreview
        preview={preview}
        fields={statementFields}
        options={options}
        onChange={setOptions}
      >
        {reading => (
          <>
            <Reading reading={reading} period={period} />
            <Words
              words={reading.words}
              onClass={(key, meaning) =>
                setMeanings({ ...meanings, [key]: meaning })
              }
            />
          </>
        )}
      </FilePreview>
    </Popup>
  );
}
