import type { JSX } from 'react';

import { Row } from '../Row/Row';
import { toast } from '../Toast/toast';

import { LongList } from './LongList';

export default { title: 'LongList' };

const list = {
  keyOf: String,
  renderRow: (number: number) => (
    <Row label={`Receipt ${number}`} onPress={() => toast('Opened')} />
  ),
  empty: { message: 'No sales yet.' },
};
const numbers = Array.from({ length: 10_000 }, (_, place) => place);

export function InSections(): JSX.Element {
  return (
    <LongList
      {...list}
      data={numbers}
      sectionOf={number => (number < 3 ? 'Today' : 'Earlier')}
    />
  );
}

export function Empty(): JSX.Element {
  return <LongList {...list} data={[]} />;
}
