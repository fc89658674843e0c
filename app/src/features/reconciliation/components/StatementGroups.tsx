import { type JSX, useState } from 'react';

import { removeStatement } from '@consign/domain/reconciliation/routes';
import {
  type Comparison,
  MAX_LISTED,
  type Reconciliation,
} from '@consign/domain/reconciliation/schemas';

import { useApiMutation } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { IconButton } from '@app/components/Button/IconButton';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import {
  type PickedFile,
  pickTableFile,
} from '@app/features/files/pick-table-file';
import { i18n } from '@app/language/i18n';

import { rowCount } from '../wording';

import { EntryRow } from './EntryRow';
import { StatementLine } from './StatementLine';
import { StatementPopup } from './StatementPopup';

const withCount = (list: string, count: number) =>
  count > MAX_LISTED
    ? i18n.t('{list}: the first {shown} of {count}', {
        list,
        shown: MAX_LISTED,
        count,
      })
    : i18n.t('{list}: {count}', { list, count });

function Differences({ comparison }: { comparison: Comparison }): JSX.Element {
  const { onlyInTill, onlyInTillCount, onlyInStatement, onlyInStatementCount } =
    comparison;
  if (onlyInTillCount + onlyInStatementCount === 0) {
    return (
      <Banner
        tone="success"
        icon="done"
        message={i18n.t('Every payment matches your statements.')}
      />
    );
  }
  return (
    <>
      {onlyInStatementCount > 0 && (
        <Group
          caption={withCount(
            i18n.t('Only on a statement'),
            onlyInStatementCount,
          )}
          footer={i18n.t(
            'The provider moved this money, but the till has no such payment. Look for a mistyped amount, a card charged twice or a sale that was not rung up.',
          )}
        >
          {onlyInStatement.map((row, index) => (
            <StatementLine key={index} row={row} />
          ))}
        </Group>
      )}
      {onlyInTillCount > 0 && (
        <Group
          caption={withCount(i18n.t('Only in the till'), onlyInTillCount)}
          footer={i18n.t(
            'No statement shows these. If you have another provider, load its statement too.',
          )}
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
  const [file, setFile] = useState<PickedFile | null>(null);
  const remove = useApiMutation(removeStatement);

  async function askToRemove({ id, name }: { id: string; name: string }) {
    const sure = await confirm({
      title: i18n.t('Remove {name}?', { name }),
      message: i18n.t('Your sales do not change, and you can load it again.'),
      confirmLabel: i18n.t('Remove'),
      destructive: true,
    });
    if (sure) remove.mutate({ params: { id } }, { onError: toastError });
  }

  return (
    <>
      <Group
        caption={i18n.t('Your provider’s statement')}
        footer={
          comparison
            ? undefined
            : i18n.t(
                'Download the month’s transactions from your provider as a spreadsheet or a CSV file. Each row is checked against the till.',
              )
        }
      >
        {statements.map(statement => (
          <Row
            key={statement.id}
            label={statement.name}
            detail={rowCount(statement.rows)}
            trailing={
              <IconButton
                icon="delete"
                color="danger"
                label={i18n.t('Remove {name}', { name: statement.name })}
                onPress={() => askToRemove(statement)}
              />
            }
          />
        ))}
        {comparison && (
          <>
            <Row
              label={i18n.t('Matched')}
              value={rowCount(comparison.matched)}
            />
            <Row
              label={i18n.t('Gross less refunds')}
              detail={i18n.t('The till has {amount}', {
                amount: i18n.money(month.gross - month.refunds),
              })}
              value={i18n.money(comparison.total)}
            />
            {comparison.fees !== null && (
              <Row
                label={i18n.t('Fees charged')}
                detail={i18n.t('The till expects {amount}', {
                  amount: i18n.money(month.fees),
                })}
                value={i18n.money(comparison.fees)}
              />
            )}
          </>
        )}
        <Row
          label={
            comparison
              ? i18n.t('Load another statement')
              : i18n.t('Load a statement')
          }
          tone="tint"
          onPress={async () => setFile(await pickTableFile())}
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
