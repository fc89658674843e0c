import { type JSX, useState } from 'react';

import type { RowProblem } from '@consign/domain/csv/schemas';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';

interface Props {
  caption: string;
  footer?: string;
  problems: readonly RowProblem[];
}

/** A file's rows with what is wrong with each; nothing if there are none. */
export function RowProblems({ problems, ...group }: Props): JSX.Element | null {
  const [shown, setShown] = useState(5);
  if (problems.length === 0) return null;
  return (
    <Group {...group}>
      {problems.slice(0, shown).map(({ row, message }) => (
        <Row key={`${row} ${message}`} label={`Row ${row}`} detail={message} />
      ))}
      {problems.length > shown && (
        <Row
          tone="tint"
          label={`Show more (${problems.length - shown} left)`}
          onPress={() => setShown(shown + 100)}
        />
      )}
    </Group>
  );
}
