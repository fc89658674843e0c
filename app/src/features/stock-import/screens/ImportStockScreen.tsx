import { type JSX, useEffect, useEffectEvent, useState } from 'react';

import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { FileReply } from '@consign/domain/api/route';
import { type CsvOptions, MAX_CSV_BYTES } from '@consign/domain/csv/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { stockFields } from '@consign/domain/stock-import/fields';
import { importItems } from '@consign/domain/stock-import/routes';
import { counted } from '@consign/domain/text/words';

import { call } from '@app/api/client';
import { errorMessage } from '@app/api/errors';
import { useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { useOnline } from '@app/api/online';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { BottomBar } from '@app/components/Screen/BottomBar';
import { Screen } from '@app/components/Screen/Screen';
import { toast, toastError } from '@app/components/Toast/toast';
import { pickFile } from '@app/device/files';
import { useShop } from '@app/features/session/hooks/useSession';
import { go } from '@app/navigation/navigate';

import { ColumnMapping } from '../components/ColumnMapping';
import { ImportReport, LeftOutRows } from '../components/ImportReport';

const SLOW_CALL = { timeoutMs: 10 * 60_000 };
const PREVIEWED = 3;

const importLabel = (count: number) =>
  count > 0 ? `Import ${counted(count, 'piece')}` : 'Nothing to import';

type Picked = FileReply & { id: string };

export function ImportStockScreen(): JSX.Element {
  const [file, setFile] = useState<Picked>();
  async function pick() {
    const picked = await pickFile({
      types: ['text/csv', 'text/plain', 'text/tab-separated-values'],
    }).catch(toastError);
    if (!picked) return;
    if (picked.bytes.length <= MAX_CSV_BYTES)
      setFile({ ...picked, id: newId() });
    else toast('This file is above 10 MB. Split it in two.', { failed: true });
  }
  if (file) return <FileImport key={file.id} file={file} onPick={pick} />;
  return (
    <Screen>
      <Group footer="English, French and Shopify headings are recognised. You see a preview before anything is saved.">
        <Notice
          icon="import"
          title="Bring in your stock"
          message="Save your spreadsheet as “CSV UTF-8”, with one row for each piece. It needs a title and a sale price."
          action={{ label: 'Choose a file', onPress: pick }}
        />
      </Group>
    </Screen>
  );
}

function FileImport({ file, onPick }: { file: Picked; onPick: () => void }) {
  const online = useOnline();
  const [options, setOptions] = useState<CsvOptions>({});
  const [addRepeats, setAddRepeats] = useState(false);
  const query = {
    ...options,
    addRepeats: String(addRepeats),
    limit: PREVIEWED,
  };
  const preview = useQuery({
    queryKey: ['stock-import', file.id, query],
    queryFn: () =>
      call(
        importItems,
        { query: { ...query, preview: '1' }, body: file.bytes },
        SLOW_CALL,
      ),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  const saving = useApiMutation(importItems, SLOW_CALL);
  // After an upgrade, the old plan's refusal no longer holds.
  const plan = useShop().effectivePlan;
  const forgetFailure = useEffectEvent(() => saving.isError && saving.reset());
  useEffect(() => void forgetFailure(), [plan]);

  if (saving.data) {
    const { count, total } = saving.data;
    return (
      <Screen>
        <Banner
          tone="success"
          message={`${counted(count, 'piece')} imported, worth ${formatMoney(total)}.`}
        />
        <Group>
          <Row label="See the stock" onPress={() => go('Stock')} />
          <Row
            label="Print their labels"
            onPress={() => go('Labels', { list: 'unprinted' })}
          />
          <Row tone="tint" label="Import another file" onPress={onPick} />
        </Group>
        <LeftOutRows result={saving.data} />
      </Screen>
    );
  }

  const count = preview.data?.count ?? 0;
  return (
    <Screen
      bottom={
        <>
          {!online && (
            <Banner
              flush
              icon="offline"
              message="Importing needs a connection"
            />
          )}
          {online && saving.error && (
            <Banner flush tone="danger" message={errorMessage(saving.error)} />
          )}
          <BottomBar>
            <Button
              label={preview.data ? importLabel(count) : 'Import'}
              disabled={!online || count === 0}
              busy={saving.isPending || preview.isFetching}
              onPress={() => saving.mutate({ query, body: file.bytes })}
            />
          </BottomBar>
        </>
      }
    >
      <Group>
        <Row
          label="File"
          value={file.name}
          disabled={saving.isPending}
          onPress={onPick}
        />
      </Group>
      <Loaded query={preview}>
        {result => (
          <ImportReport
            preview={result}
            addRepeats={addRepeats}
            onAddRepeats={setAddRepeats}
          />
        )}
      </Loaded>
      <ColumnMapping
        fields={stockFields}
        columns={preview.data?.columns}
        options={options}
        onChange={setOptions}
      />
    </Screen>
  );
}
