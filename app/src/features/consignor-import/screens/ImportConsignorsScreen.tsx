import { type JSX, useState } from 'react';

import { consignorColumns } from '@consign/domain/consignor-import/fields';
import {
  type ConsignorImport,
  importConsignors,
} from '@consign/domain/consignor-import/routes';
import type { CsvOptions } from '@consign/domain/csv/schemas';
import { facts } from '@consign/domain/text/facts';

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

const PREVIEWED = 3;

export function ImportConsignorsScreen(): JSX.Element {
  const { isOwner } = useSession();
  const [file, setFile] = useState<PickedFile>();
  const pick = async () => setFile((await pickTableFile()) ?? file);
  if (file) return <ConsignorFile key={file.id} file={file} onPick={pick} />;
  return (
    <Screen>
      <Group footer={i18n.t('You see a preview before anything is saved.')}>
        <Notice
          icon="import"
          title={i18n.t('Bring in your consignors')}
          message={
            isOwner
              ? i18n.t(
                  'Choose a spreadsheet (.xlsx, .ods or CSV) with one row for each person. It needs their name, and may give their number, contact details, IBAN, commission and what you owe them.',
                )
              : i18n.t('Only the shop’s owner can do this.')
          }
          action={
            isOwner
              ? { label: i18n.t('Choose a file'), onPress: pick }
              : undefined
          }
        />
      </Group>
    </Screen>
  );
}

function Totals({ consignors, completed, unchanged, total }: ConsignorImport) {
  return (
    <Group
      footer={
        total === 0 ? undefined : i18n.t('An opening balance is due at once.')
      }
    >
      <Row
        bold
        label={i18n.t('New consignors')}
        value={i18n.number(consignors.length)}
      />
      {completed > 0 && (
        <Row
          label={i18n.t('Known, with details to add')}
          value={i18n.number(completed)}
        />
      )}
      {unchanged > 0 && (
        <Row
          label={i18n.t('Known, and unchanged')}
          value={i18n.number(unchanged)}
        />
      )}
      <Row bold label={i18n.t('Opening balances')} value={i18n.money(total)} />
    </Group>
  );
}

function Report({ reply }: { reply: ConsignorImport }) {
  const first = reply.consignors.slice(0, PREVIEWED);
  return (
    <>
      <Totals {...reply} />
      {first.length > 0 && (
        <Group caption={i18n.t('Preview')}>
          {first.map(person => (
            <Row
              key={person.id}
              label={person.name}
              detail={facts(
                person.number &&
                  i18n.t('No. {number}', { number: person.number }),
                i18n.t('Commission {rate}', {
                  rate: i18n.percent(person.commissionPct),
                }),
                person.email,
                person.phone,
              )}
              value={i18n.money(person.openingBalance)}
            />
          ))}
        </Group>
      )}
      <RowReport {...reply} />
    </>
  );
}

const countOf = ({ consignors, completed }: ConsignorImport) =>
  consignors.length + completed;

function buttonLabel(reply: ConsignorImport | undefined): string {
  if (!reply) return i18n.t('Import');
  const count = countOf(reply);
  return count > 0
    ? i18n.t(
        '{count, plural, one {Import # consignor} other {Import # consignors}}',
        { count },
      )
    : i18n.t('Nothing to import');
}

function ConsignorFile({
  file,
  onPick,
}: {
  file: PickedFile;
  onPick: () => unknown;
}) {
  const [query, setQuery] = useState<CsvOptions>({});
  const body = file.bytes;
  const preview = useFilePreview(file, query, () =>
    call(
      importConsignors,
      { query: { ...query, preview: '1' }, body },
      SLOW_CALL,
    ),
  );
  const [result, setResult] = useState<ConsignorImport>();
  const saving = useApiMutation(importConsignors, {
    ...SLOW_CALL,
    onSavedLate: setResult,
  });

  if (result) {
    // The reply also finds them known when it follows an attempt that was cut short.
    const count =
      countOf(result) + result.unchanged - (preview.data?.unchanged ?? 0);
    return (
      <Screen>
        <Banner
          tone="success"
          message={i18n.t(
            '{count, plural, one {# consignor imported} other {# consignors imported}}.',
            { count },
          )}
        />
        <Group>
          <Row
            label={i18n.t('Import stock')}
            onPress={() => go('ImportStock')}
          />
          <Row
            label={i18n.t('See the consignors')}
            onPress={() => go('Consignors')}
          />
          <Row
            tone="tint"
            label={i18n.t('Import another file')}
            onPress={onPick}
          />
        </Group>
        <RowReport {...result} />
      </Screen>
    );
  }
  return (
    <ImportScreen
      fileName={file.name}
      onPick={onPick}
      saving={saving}
      button={{
        label: buttonLabel(preview.data),
        disabled: !preview.data || countOf(preview.data) === 0,
        busy: preview.isFetching,
        onPress: () => saving.mutate({ query, body }, { onSuccess: setResult }),
      }}
    >
      <FilePreview
        preview={preview}
        fields={consignorColumns}
        options={query}
        onChange={setQuery}
      >
        {reply => <Report reply={reply} />}
      </FilePreview>
    </ImportScreen>
  );
}
