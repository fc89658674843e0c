import { type JSX, useState } from 'react';

import { getJournalTotals } from '@consign/domain/journal/routes';
import { formatMoney } from '@consign/domain/money/format';

import { useApi } from '@app/api/hooks';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { optionsOf } from '@app/components/Picker/option';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { Segments } from '@app/components/Segments/Segments';

import { ChainChecks } from '../components/ChainChecks';
import { JournalEntries } from '../components/JournalEntries';
import { PeriodTotals } from '../components/PeriodTotals';

const views = {
  day: 'Days',
  month: 'Months',
  year: 'Years',
  entries: 'Entries',
};

export function JournalScreen(): JSX.Element {
  const [view, setView] = useState<keyof typeof views>('day');
  const { data } = useApi(getJournalTotals, { query: { limit: 1 } });
  const header = (
    <>
      <Group>
        <Row
          bold
          label="Grand total"
          detail="Since the first sale. It never resets."
          value={data ? formatMoney(data.grandTotal) : '–'}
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
            label="Show"
            options={optionsOf(views)}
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
