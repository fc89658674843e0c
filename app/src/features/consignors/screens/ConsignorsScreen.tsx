import { type JSX, useMemo, useState } from 'react';

import { listConsignors } from '@consign/domain/consignors/routes';
import type { ConsignorSummary } from '@consign/domain/consignors/schemas';
import { fold, searchWords } from '@consign/domain/text/words';

import { useApi } from '@app/api/hooks';
import { Button } from '@app/components/Button/Button';
import { Block } from '@app/components/Group/Block';
import { LongList } from '@app/components/LongList/LongList';
import { optionsOf } from '@app/components/Picker/option';
import { Screen } from '@app/components/Screen/Screen';
import { SearchField } from '@app/components/SearchField/SearchField';
import { Segments } from '@app/components/Segments/Segments';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { BalanceTiles } from '../components/BalanceTiles';
import { ConsignorRow } from '../components/ConsignorRow';

const views = () =>
  optionsOf({
    all: i18n.t('All'),
    now: i18n.t('To pay'),
    later: i18n.t('Due later'),
  });

const shows = {
  all: () => true,
  now: (person: ConsignorSummary) => person.toPay > 0,
  later: (person: ConsignorSummary) => person.dueLater > 0,
};

const add = () => go('ConsignorForm');

const nobody = () => ({
  all: {
    message: i18n.t(
      'No consignors yet. Add the people who leave pieces with you to sell.',
    ),
    action: { label: i18n.t('Add a consignor'), onPress: add },
  },
  now: { message: i18n.t('Nobody is waiting to be paid.') },
  later: { message: i18n.t('Nothing is due later.') },
});

export function ConsignorsScreen({
  route,
  navigation,
}: ScreenProps<'Consignors'>): JSX.Element {
  const due = route.params?.due;
  const view = due === 'later' ? due : due ? 'now' : 'all';
  const { isOwner } = useSession();
  const [typed, setTyped] = useState('');
  const query = useApi(listConsignors, {}, { keepSaved: true });
  const { data } = query;
  const shown = useMemo(() => {
    const words = searchWords(typed);
    return data?.consignors.filter(
      person =>
        shows[view](person) &&
        words.every(word =>
          fold(`${person.name} ${person.number}`).includes(word),
        ),
    );
  }, [data, typed, view]);
  const hasAny = Boolean(data?.consignors.length);

  return (
    <Screen
      scroll={false}
      actions={[
        {
          icon: 'import',
          label: i18n.t('Import consignors'),
          onPress: () => go('ImportConsignors'),
        },
        { icon: 'add', label: i18n.t('New consignor'), onPress: add },
      ]}
      top={
        hasAny && (
          <>
            <SearchField
              label={i18n.t('Search by name or number')}
              value={typed}
              onChangeText={setTyped}
            />
            <Block>
              <Segments
                label={i18n.t('Show')}
                options={views()}
                value={view}
                onChange={next =>
                  navigation.setParams({
                    due: next === 'all' ? undefined : next,
                  })
                }
              />
            </Block>
          </>
        )
      }
    >
      <LongList
        data={shown}
        query={query}
        header={
          data &&
          hasAny && (
            <>
              <BalanceTiles {...data} />
              {isOwner && data.toPay > 0 && (
                <Block>
                  <Button
                    kind="secondary"
                    label={i18n.t('Pay everyone who is due')}
                    onPress={() => go('PayEveryone')}
                  />
                </Block>
              )}
            </>
          )
        }
        caption={i18n.t(
          '{count, plural, one {# consignor} other {# consignors}}',
          { count: shown?.length ?? 0 },
        )}
        keyOf={person => person.id}
        renderRow={person => <ConsignorRow {...person} />}
        empty={
          typed
            ? { message: i18n.t('No consignor has this name.') }
            : nobody()[hasAny ? view : 'all']
        }
      />
    </Screen>
  );
}
