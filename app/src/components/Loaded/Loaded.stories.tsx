import type { JSX } from 'react';

import { Group } from '../Group/Group';
import { Row } from '../Row/Row';
import { toast } from '../Toast/toast';

import { Loaded } from './Loaded';

export default { title: 'Loaded' };

const refetch = () => toast('Asked again');
const show = (name: string) => (
  <Group>
    <Row label={name} />
  </Group>
);

export function Loading(): JSX.Element {
  return (
    <Loaded query={{ data: undefined, error: null, refetch }}>{show}</Loaded>
  );
}

export function Failed(): JSX.Element {
  return (
    <Loaded
      query={{
        data: undefined,
        error: new Error('No connection to the server.'),
        refetch,
      }}
    >
      {show}
    </Loaded>
  );
}

export function OutOfDate(): JSX.Element {
  return (
    <Loaded
      query={{ data: 'Camille', error: new Error('No connection'), refetch }}
    >
      {show}
    </Loaded>
  );
}
