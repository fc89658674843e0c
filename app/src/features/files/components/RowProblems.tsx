import { type JSX, useState } from 'react';

import type { FileReport, RowProblem } from '@consign/domain/csv/schemas';
import { explain } from '@consign/domain/language/reason';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';

interface Props {
  caption: string;
  footer?: string;
  problems: readonly RowProblem[];
}

/** Each cause's first row comes first, so that a thousand sold pieces hide no mistake. */
function eachCauseFirst(problems: readonly RowProblem[]): RowProblem[] {
  const firsts = new Map<string, RowProblem>();
  for (const problem of problems)
    if (!firsts.has(problem.reason.code))
      firsts.set(problem.reason.code, problem);
  return [...new Set([...firsts.values(), ...problems])];
}

/** A file's rows with what is wrong with each; nothing if there are none. */
export function RowProblems({ problems, ...group }: Props): JSX.Element | null {
  const [shown, setShown] = useState(5);
  if (problems.length === 0) return null;
  const listed = eachCauseFirst(problems)
    .slice(0, shown)
    .sort((a, b) => a.row - b.row);
  return (
    <Group {...group}>
      {listed.map(({ row, message, reason }) => (
        <Row
          key={`${row} ${message}`}
          label={i18n.t('Row {row}', { row })}
          detail={explain(i18n, reason)}
        />
      ))}
      {problems.length > shown && (
        <Row
          tone="tint"
          label={i18n.t('Show more ({count} left)', {
            count: problems.length - shown,
          })}
          onPress={() => setShown(shown + 100)}
        />
      )}
    </Group>
  );
}

/** The rows that an import leaves out, and what else it has to say. */
export function RowReport({
  problems,
  problemCount,
  notes,
}: Omit<FileReport, 'columns'>): JSX.Element {
  return (
    <>
      <RowProblems
        caption={i18n.t(
          '{count, plural, one {# row left out} other {# rows left out}}',
          { count: problemCount },
        )}
        footer={i18n.t(
          'If a row is wrong, mend it and import the file again. Only what is missing is added.',
        )}
        problems={problems}
      />
      <RowProblems caption={i18n.t('Good to know')} problems={notes} />
    </>
  );
}
