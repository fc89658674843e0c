import type { JSX } from 'react';

import { Outcome } from './Outcome';

export default { title: 'Outcome' };

export function Paid(): JSX.Element {
  return (
    <Outcome
      icon="approved"
      tone="success"
      amount="€30.01"
      title="Change to give"
      message="€169.99 paid with €200.00"
    />
  );
}

export function Declined(): JSX.Element {
  return (
    <Outcome
      icon="declined"
      tone="danger"
      amount="€169.99"
      title="Card declined"
      message="Nothing was charged."
    />
  );
}
