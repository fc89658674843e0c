import { type JSX, useState } from 'react';

import { getAnswerDetails } from '@consign/domain/assistant/routes';
import { MOST_RECORDS } from '@consign/domain/assistant/schemas';

import { useApi } from '@app/api/hooks';
import { LongList } from '@app/components/LongList/LongList';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { i18n } from '@app/language/i18n';
import { openLink } from '@app/navigation/links';
import type { ScreenProps } from '@app/navigation/params';

import { AnswerCard } from '../components/AnswerCard';

const PAGE = 200;

/** The filtered view of a figure that no everyday screen shows: the figure, then the records that make it. */
export function AnswerScreen({ route }: ScreenProps<'Answer'>): JSX.Element {
  const [limit, setLimit] = useState(PAGE);
  const query = useApi(
    getAnswerDetails,
    { params: { id: route.params.id }, query: { limit } },
    { keepPrevious: true },
  );
  const { data } = query;
  // An answer that is itself a list of records is shown once, and whole.
  const isList = data?.payload.rows?.every(
    ({ link }, at) => link && link === data.records[at]?.link,
  );
  const payload =
    data &&
    (isList ? { ...data.payload, rows: [], note: undefined } : data.payload);
  return (
    <Screen scroll={false}>
      <LongList
        data={data?.records.map((record, at) => ({ ...record, at }))}
        query={query}
        header={
          data &&
          payload && (
            <AnswerCard
              answer={{
                answerType: data.answerType,
                payload,
                screenLink: null,
                proposedAction: null,
              }}
              onOpenLink={openLink}
            />
          )
        }
        caption={i18n.t('What makes it up')}
        footer={
          data?.more && limit === MOST_RECORDS
            ? i18n.t(
                'Only the first {count} are listed. The figure counts them all.',
                { count: i18n.number(limit) },
              )
            : undefined
        }
        keyOf={record => String(record.at)}
        renderRow={({ label, detail, value, link }) => (
          <Row
            label={label}
            detail={detail}
            value={value === undefined ? undefined : i18n.money(value)}
            valueTone="text"
            onPress={link ? () => openLink(link) : undefined}
          />
        )}
        onEndReached={() =>
          data?.more &&
          !query.isFetching &&
          setLimit(Math.min(limit + PAGE, MOST_RECORDS))
        }
        empty={{ message: i18n.t('Nothing is recorded for this.') }}
      />
    </Screen>
  );
}
