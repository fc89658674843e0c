import { type JSX, useMemo, useState } from 'react';

import { listHolds } from '@consign/domain/holds/routes';
import { isOverdue } from '@consign/domain/holds/rules';
import { type Hold, holdStatus } from '@consign/domain/holds/schemas';
import { sum } from '@consign/domain/money/arithmetic';
import { fold, searchWords } from '@consign/domain/text/words';

import { useApi } from '@app/api/hooks';
import { Block } from '@app/components/Group/Block';
import { LongList } from '@app/components/LongList/LongList';
import { optionsOf } from '@app/components/Picker/option';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { SearchField } from '@app/components/SearchField/SearchField';
import { Segments } from '@app/components/Segments/Segments';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

const views = () =>
  optionsOf({
    open: i18n.t({ id: 'Open (holds)', message: 'Open' }),
    collected: i18n.t({ id: 'Collected (holds)', message: 'Collected' }),
    released: i18n.t({ id: 'Released (holds)', message: 'Released' }),
  });

const searchText = ({ name, phone, code, pieces }: Hold) =>
  fold([name, phone, code, ...pieces.map(piece => piece.title)].join(' '));

function HoldRow({ hold, today }: { hold: Hold; today: string }) {
  const open = hold.status === 'open';
  const pieces = hold.pieces.filter(piece => !open || piece.saleId === null);
  const facts = [
    i18n.t('{count, plural, one {# piece} other {# pieces}}', {
      count: pieces.length,
    }),
    open && i18n.t('Until {day}', { day: i18n.day(hold.until) }),
    open &&
      hold.deposited > 0 &&
      i18n.t('{amount} deposit', { amount: i18n.money(hold.deposited) }),
  ];
  return (
    <Row
      label={hold.name}
      detail={facts.filter(Boolean).join(' | ')}
      value={i18n.money(sum(pieces.map(piece => piece.price)))}
      icon="hold"
      iconColor={isOverdue(hold, today) ? 'orange' : open ? 'blue' : 'grey'}
      onPress={() => go('Hold', { id: hold.id })}
    />
  );
}

export function HoldsScreen({
  route,
  navigation,
}: ScreenProps<'Holds'>): JSX.Element {
  const status = holdStatus.catch('open').parse(route.params?.status);
  const [typed, setTyped] = useState('');
  const query = useApi(listHolds, { query: { status } }, { keepSaved: true });
  const { holds, today = '' } = query.data ?? {};
  const shown = useMemo(() => {
    const words = searchWords(typed);
    return holds?.filter(hold =>
      words.every(word => searchText(hold).includes(word)),
    );
  }, [holds, typed]);
  const sectionOf = (hold: Hold) =>
    isOverdue(hold, today)
      ? i18n.t('Past their last day')
      : i18n.t('Waiting for the customer');

  return (
    <Screen
      scroll={false}
      top={
        <>
          <SearchField
            label={i18n.t('Search by customer or piece')}
            value={typed}
            onChangeText={setTyped}
          />
          <Block>
            <Segments
              label={i18n.t('Show')}
              options={views()}
              value={status}
              onChange={next => navigation.setParams({ status: next })}
            />
          </Block>
        </>
      }
    >
      <LongList
        data={shown}
        query={query}
        scrollKey={status}
        sectionOf={status === 'open' ? sectionOf : undefined}
        keyOf={hold => hold.id}
        renderRow={hold => <HoldRow hold={hold} today={today} />}
        empty={{
          message: typed
            ? i18n.t('No hold matches. Try other words.')
            : i18n.t(
                'No holds here. To put pieces aside for a customer, scan them at the till and park the cart.',
              ),
        }}
      />
    </Screen>
  );
}
