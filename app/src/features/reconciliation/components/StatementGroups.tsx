import { type JSX, useState } from 'react';

import type { FileReply } from '@consign/domain/api/route';
import { formatMoney } from '@consign/domain/money/format';
import { removeStatement } from '@consign/domain/reconciliation/routes';
import {
  type Comparison,
  MAX_LISTED,
  type Reconciliation,
} from '@consign/domain/reconciliation/schemas';
import { counted } from '@consign/domain/text/words';

import { useApiMutation } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { IconButton } from '@app/components/Button/IconButton';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { pickFile } from '@app/device/files';

import { EntryRow } from './EntryRow';
import { StatementLine } from './StatementLine';
import { StatementPopup } from './StatementPopup';

const withCount = (caption: string, count: number) =>
  count > MAX_LISTED
    ? `${caption}: the first ${MAX_LISTED} of ${count}`
    : `${caption}: ${count}`;

function Differences({ comparison }: { comparison: Comparison }): JSX.Element {
  const { onlyInTill, onlyInTillCount, onlyInStatement, onlyInStatementCount } =
    comparison;
  if (onlyInTillCount + onlyInStatementCount === 0) {
    return (
      <Banner
        tone="success"
        icon="done"
        message="Every payment matches your statements."
      />
    );
  }
  return (
    <>
      {onlyInStatementCount > 0 && (
        <Group
          caption={withCount('Only on a statement', onlyInStatementCount)}
          footer="The provider moved this money, but the till has no such payment. Look for a mistyped amount, a card charged twice or a sale that was not rung up."
        >
          {onlyInStatement.map((row, index) => (
            <StatementLine key={index} row={row} />
          ))}
        </Group>
      )}
      {onlyInTillCount > 0 && (
        <Group
          caption={withCount('Only in the till', onlyInTillCount)}
          footer="No statement shows these. If you have another provider, load its statement too."
        >
          {onlyInTill.map(entry => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </Group>
      )}
    </>
  );
}

export function StatementGroups({
  month,
}: {
  month: Reconciliation;
}): JSX.Element {
  const { period, statements, comparison } = month;
  const [file, setFile] = useState<FileReply | null>(null);
  const remove = useApiMutation(removeStatement);

  async function askToRemove({ id, name }: { id: string; name: string }) {
    const sure = await confirm({
      title: `Remove ${name}?`,
      message: 'Your sales do not change, and you can load it again.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (sure) remove.mutate({ params: { id } }, { onError: toastError });
  }

  return (
    <>
      <Group
        caption="Your provider’s statement"
        footer={
          comparison
            ? undefined
            : 'Download the month’s transactions from your provider as a CSV file. Each row is checked against the till.'
        }
      >
        {statements.map(statement => (
          <Row
            key={statement.id}
            label={statement.name}
            detail={counted(statement.rows, 'row')}
            trailing={
              <IconButton
                icon="delete"
                color="danger"
                label={`Remove ${statement.name}`}
                onPress={() => askToRemove(statement)}
              />
            }
          />
        ))}
        {comparison && (
          <>
            <Row label="Matched" value={counted(comparison.matched, 'row')} />
            <Row
              label="Gross less refunds"
              detail={`The till has ${formatMoney(month.gross - month.refunds)}`}
              value={formatMoney(comparison.total)}
            />
            {comparison.fees !== null && (
              <Row
                label="Fees charged"
                detail={`The till expects ${formatMoney(month.fees)}`}
                value={formatMoney(comparison.fees)}
              />
            )}
          </>
        )}
        <Row
          label={comparison ? 'Load another statement' : 'Load a statement'}
          tone="tint"
          onPress={() =>
            pickFile({ types: ['text/csv', 'text/plain'] }).then(
              setFile,
              toastError,
            )
          }
        />
      </Group>
      {comparison && <Differences comparison={comparison} />}
      {file && (
        <StatementPopup
          file={file}
          period={period}
          onClose={() => setFile(null)}
        />
      )}
    </>
  );
}
