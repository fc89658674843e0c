import {
  describePeriod,
  describeQuery,
} from '@consign/domain/assistant/describe';
import { measureNote } from '@consign/domain/assistant/names';
import { measures, type Query } from '@consign/domain/assistant/query';
import {
  type Answer,
  type AnswerRow,
  formatValue,
} from '@consign/domain/assistant/schemas';
import { divide, totalOf, valueOf } from '@consign/domain/assistant/tallies';

import {
  type Body,
  figure,
  MOST_ROWS,
  type ShapeOf,
  USUAL_ROWS,
} from './answer-body';
import { readRecords } from './figures/records';
import { tally } from './figures/tally';
import { average, groupCount, groups } from './grouped-answers';
import type { Scope } from './scope';

const total = async (scope: Scope, query: Query) =>
  totalOf(await tally(scope, query));

async function share(scope: Scope, query: Query): Promise<Body> {
  const { i18n } = scope;
  const { unit } = measures[query.measure];
  const part = (await total(scope, query)).top;
  const whole = (await total(scope, { ...query, filters: {} })).top;
  return figure(
    scope,
    divide(part * 100, whole, 1),
    'percent',
    i18n.t('{part} of {whole}.', {
      part: formatValue(i18n, part, unit),
      whole: formatValue(i18n, whole, unit),
    }),
  );
}

async function comparison(
  scope: Scope,
  query: Query,
  { other }: ShapeOf<'comparison'>,
): Promise<Body> {
  const { i18n } = scope;
  const rows: AnswerRow[] = [];
  for (const period of [query.period ?? other, other]) {
    const value = valueOf(
      query.measure,
      await total(scope, { ...query, period }),
    );
    rows.push({
      label: describePeriod(i18n, period, scope.today),
      value: value ?? undefined,
    });
  }
  return {
    type: 'list',
    unit: measures[query.measure].unit,
    rows,
    note: measureNote(scope.i18n, query.measure),
  };
}

async function records(
  scope: Scope,
  query: Query,
  { order, limit }: ShapeOf<'records'>,
): Promise<Body> {
  const { i18n } = scope;
  const wanted = Math.min(limit ?? 2 * USUAL_ROWS, MOST_ROWS);
  const found = await readRecords(scope, query, { order, limit: wanted + 1 });
  if (found.length === 0) return figure(scope, null, 'money');
  const rows = found.slice(0, wanted);
  const notes = [
    found.length > wanted &&
      wanted !== limit &&
      i18n.t('These are the first {count}. Open the screen for the rest.', {
        count: wanted,
      }),
    query.measure === 'piecesSold' &&
      i18n.t('Pieces refunded since are left out.'),
  ];
  return {
    type: 'list',
    unit: 'money',
    rows,
    // The oldest piece is asked for by its age, which its price must not be taken for.
    ...(limit === 1 && order !== 'oldest' && { value: rows[0]?.value }),
    note: notes.filter(Boolean).join(' ') || undefined,
  };
}

async function bodyFor(scope: Scope, query: Query): Promise<Body> {
  const { shape, measure } = query;
  switch (shape.kind) {
    case 'total':
      return figure(
        scope,
        valueOf(measure, await total(scope, query)),
        measures[measure].unit,
        measureNote(scope.i18n, query.measure),
      );
    case 'groups':
      return groups(scope, query, shape);
    case 'groupCount':
      return groupCount(scope, query, shape);
    case 'average':
      return average(scope, query, shape);
    case 'share':
      return share(scope, query);
    case 'comparison':
      return comparison(scope, query, shape);
    case 'records':
      return records(scope, query, shape);
  }
}

export async function answerQuery(
  scope: Scope,
  query: Query,
): Promise<Pick<Answer, 'answerType' | 'payload'>> {
  const { type, ...payload } = await bodyFor(scope, query);
  return {
    answerType: type,
    payload: {
      reading: describeQuery(scope.i18n, query, scope.today),
      understood: true,
      ...payload,
    },
  };
}
