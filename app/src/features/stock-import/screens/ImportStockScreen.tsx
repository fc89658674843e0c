import { type JSX, useEffect, useEffectEvent, useState } from 'react';

import type { CsvOptions } from '@consign/domain/csv/schemas';
import { stockFields } from '@consign/domain/stock-import/fields';
import {
  importItems,
  type ImportResult,
} from '@consign/domain/stock-import/routes';

import { call } from '@app/api/client';
import { useApiMutation } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { Group } from '@app/components/Group/Group';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { FilePreview } from '@app/features/files/components/FilePreview';
import { ImportScreen } from '@app/features/files/components/ImportScreen';
import { RowReport } from '@app/features/files/components/RowProblems';
import { useFilePreview } from '@app/features/files/hooks/useFilePreview';
import {
  type PickedFile,
  pickTableFile,
  SLOW_CALL,
} from '@app/features/files/pick-table-file';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { type ImportChoices, ImportReport } from '../components/ImportReport';
import { countUndecided, rowsToAdd } from '../components/LookAlikes';

const PREVIEWED = 3;

export function ImportStockScreen(): JSX.Element {
  const { isOwner } = useSession();
  const [file, setFile] = useState<PickedFile>();
  const pick = async () => setFile((await pickTableFile()) ?? file);
  if (file) return <StockImport key={file.id} file={file} onPick={pick} />;
  return (
    <Screen>
      <Group
        footer={i18n.t(
          'English and French headings are recognised, and those of common tills and web shops. You see a preview before anything is saved.',
        )}
      >
        <Notice
          icon="import"
          title={i18n.t('Bring in your stock')}
          message={i18n.t(
            'Choose a spreadsheet (.xlsx, .ods or CSV) with one row for each piece. It needs a title and a sale price.',
          )}
          action={{ label: i18n.t('Choose a file'), onPress: pick }}
        />
      </Group>
      {isOwner && (
        <Group
          footer={i18n.t(
            'If you have a list of consignors, import it first: the register copies their details as each piece comes in.',
          )}
        >
          <Row
            label={i18n.t('Import consignors')}
            onPress={() => go('ImportConsignors')}
          />
        </Group>
      )}
    </Screen>
  );
}

interface Props {
  file: PickedFile;
  onPick: () => unknown;
}

function Imported({ file, onPick, result }: Props & { result: ImportResult }) {
  const { count, total, problems, problemCount } = result;
  return (
    <Screen>
      <Banner
        tone="success"
        message={i18n.t(
          '{count, plural, one {# piece imported} other {# pieces imported}}, worth {total}.',
          { count, total: i18n.money(total) },
        )}
      />
      <Group>
        <Row label={i18n.t('See the stock')} onPress={() => go('Stock')} />
        <Row
          label={i18n.t('Print their labels')}
          onPress={() => go('Labels', { importId: file.id })}
        />
        <Row
          tone="tint"
          label={i18n.t('Import another file')}
          onPress={onPick}
        />
      </Group>
      <RowReport problems={problems} problemCount={problemCount} notes={[]} />
    </Screen>
  );
}

function buttonLabel(count: number | undefined, undecided: number): string {
  if (count === undefined) return i18n.t('Import');
  if (undecided > 0) {
    return i18n.t(
      '{count, plural, one {Choose for # row first} other {Choose for # rows first}}',
      { count: undecided },
    );
  }
  return count > 0
    ? i18n.t('{count, plural, one {Import # piece} other {Import # pieces}}', {
        count,
      })
    : i18n.t('Nothing to import');
}

function StockImport({ file, onPick }: Props) {
  const [options, setOptions] = useState<CsvOptions>({});
  const [choices, setChoices] = useState<ImportChoices>({
    createConsignors: false,
    anyStatus: false,
    addRepeats: false,
    verdicts: { rows: {} },
  });
  const query = {
    ...options,
    id: file.id,
    createConsignors: String(choices.createConsignors),
    anyStatus: String(choices.anyStatus),
    addRepeats: String(choices.addRepeats),
    addRows: rowsToAdd(choices.verdicts),
    limit: PREVIEWED,
  };
  const body = file.bytes;
  const preview = useFilePreview(file, query, () =>
    call(importItems, { query: { ...query, preview: '1' }, body }, SLOW_CALL),
  );
  const [result, setResult] = useState<ImportResult>();
  const saving = useApiMutation(importItems, {
    ...SLOW_CALL,
    onSavedLate: setResult,
  });
  // After an upgrade, the old plan's refusal no longer holds.
  const plan = useSession().shop.effectivePlan;
  const forgetFailure = useEffectEvent(() => saving.isError && saving.reset());
  useEffect(() => void forgetFailure(), [plan]);

  if (result) return <Imported file={file} onPick={onPick} result={result} />;

  /** What was said of rows holds no longer once they are read another way. */
  function readAnotherWay(next: CsvOptions) {
    setOptions(next);
    setChoices({ ...choices, verdicts: { rows: {} } });
  }
  const { data } = preview;
  const undecided = data ? countUndecided(data, choices.verdicts) : 0;
  return (
    <ImportScreen
      fileName={file.name}
      onPick={onPick}
      saving={saving}
      button={{
        label: buttonLabel(data?.count, undecided),
        disabled: !data?.count || undecided > 0,
        busy: preview.isFetching,
        onPress: () => saving.mutate({ query, body }, { onSuccess: setResult }),
      }}
    >
      <FilePreview
        preview={preview}
        fields={stockFields}
        options={options}
        onChange={readAnotherWay}
      >
        {reply => (
          <ImportReport
            preview={reply}
            choices={choices}
            onChange={changes => setChoices({ ...choices, ...changes })}
          />
        )}
      </FilePreview>
    </ImportScreen>
  );
}
