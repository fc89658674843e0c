import { type JSX, useState } from 'react';

import { getJournalTotals } from '@consign/domain/journal/routes';
import type { TotalsPeriod } from '@consign/domain/journal/schemas';

import { useApi } from '@app/api/hooks';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { optionsOf } from '@app/components/Picker/option';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { Segments } from '@app/components/Segments/Segments';
import { i18n } from '@app/language/i18n';

import { ChainChecks } from '../components/ChainChecks';
import { JournalEntries } from '../components/JournalEntries';
import { PeriodTotals } from '../components/PeriodTotals';

const views = () => ({
  day: i18n.t('Days'),
  month: i18n.t('Months'),
  year: i18n.t('Years'),
  entries: i18n.t('Entries'),
});

export function JournalScreen(): JSX.Element {
  const [view, setView] = useState<TotalsPeriod | 'entries'>('day');
  const { data } = useApi(getJournalTotals, { query: { limit: 1 } });
  const header = (
    <>
      <Group>
        <Row
          bold
          label={i18n.t('Grand total')}
          detail={i18n.t('Since the first sale. It never resets.')}
          value={data ? i18n.money(data.grandTotal) : '–'}
        />
      </Group>
      <ChainChecks />
    </>
  );
  return (
    <Screen
      scroll={false}
      top={
        <Block>
          <Segments
            label={i18n.t('Show')}
            options={optionsOf(views())}
            value={view}
            onChange={setView}
          />
        </Block>
      }
    >
      {view === 'entries' ? (
        <JournalEntries header={header} />
      ) : (
        <PeriodTotals by={view} header={header} />
      )}
    </Screen>
  );
}
