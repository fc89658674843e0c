import type { JSX } from 'react';

import { Spinner } from './Spinner';

export default { title: 'Spinner' };

export function Waiting(): JSX.Element {
  return <Spinner />;
}
