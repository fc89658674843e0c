import { type JSX, useState } from 'react';

import { explain } from '@consign/domain/language/reason';
import type { ImportResult } from '@consign/domain/stock-import/routes';

import { Group } from '@app/components/Group/Group';
import { optionsOf } from '@app/components/Picker/option';
import { Row } from '@app/components/Row/Row';
import { Segments } from '@app/components/Segments/Segments';
import { Text } from '@app/components/Text/Text';
import { i18n } from '@app/language/i18n';

type Verdict = 'same' | 'new';

/** What the user says of each row, and of those not named. */
export interface Verdicts {
  rest?: Verdict;
  rows: Record<number, Verdict>;
}

type Found = Pick<ImportResult, 'lookAlikes' | 'lookAlikeCount'>;

export const countUndecided = (
  found: Found,
  { rest, rows }: Verdicts,
): number =>
  rest ? 0 : found.lookAlikes.filter(({ row }) => !rows[row]).length;

/** The route's `addRows`. */
export function rowsToAdd({ rest, rows }: Verdicts): string {
  if (rest === 'new') return 'all';
  return Object.keys(rows)
    .filter(row => rows[Number(row)] === 'new')
    .join();
}

interface Props extends Found {
  verdicts: Verdicts;
  onChange: (verdicts: Verdicts) => void;
}

/** Asks, row by row, whether a row is a piece that the shop knows. */
export function LookAlikes({
  lookAlikes,
  lookAlikeCount: count,
  verdicts: { rest, rows },
  onChange,
}: Props): JSX.Element | null {
  const [shown, setShown] = useState(10);
  if (count === 0) return null;

  function choose(row: number, verdict: Verdict) {
    const listed = rest ? lookAlikes.map(each => [each.row, rest]) : [];
    onChange({
      rows: { ...Object.fromEntries(listed), ...rows, [row]: verdict },
    });
  }
  const question = {
    caption: i18n.t(
      '{count, plural, one {# row may be a known piece} other {# rows may be known pieces}}',
      { count },
    ),
    footer: i18n.t(
      'A new piece is added, with a register line that stays for good. A known piece is not changed: edit it in Stock.',
    ),
  };
  return (
    <>
      {count > 1 && (
        <Group {...question}>
          <Row
            label={i18n.t('All are known pieces')}
            role="radio"
            checked={rest === 'same'}
            onPress={() => onChange({ rest: 'same', rows: {} })}
          />
          <Row
            label={i18n.t('All are new pieces')}
            role="radio"
            checked={rest === 'new'}
            onPress={() => onChange({ rest: 'new', rows: {} })}
          />
        </Group>
      )}
      {lookAlikes.slice(0, shown).map(({ row, title, salePrice, reason }) => (
        <Group key={row} padded {...(count === 1 && question)}>
          <Text>
            {i18n.t('Row {row}: {title}, {price}', {
              row,
              title,
              price: i18n.money(salePrice),
            })}
          </Text>
          <Text variant="subhead" color="secondary">
            {explain(i18n, reason)}
          </Text>
          <Segments
            label={i18n.t('Row {row}', { row })}
            options={optionsOf({
              same: i18n.t('Known piece'),
              new: i18n.t('New piece'),
            })}
            value={rows[row] ?? rest ?? null}
            onChange={verdict => choose(row, verdict)}
          />
        </Group>
      ))}
      {lookAlikes.length > shown && (
        <Group>
          <Row
            tone="tint"
            label={i18n.t('Show more ({count} left)', {
              count: lookAlikes.length - shown,
            })}
            onPress={() => setShown(shown + 50)}
          />
        </Group>
      )}
    </>
  );
}
