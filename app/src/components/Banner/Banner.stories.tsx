import type { JSX } from 'react';

import { toast } from '../Toast/toast';

import { Banner } from './Banner';

export default { title: 'Banner' };

export function Tones(): JSX.Element {
  return (
    <>
      <Banner tone="tint" message="The assistant can be wrong." />
      <Banner tone="success" message="The chain is whole." />
      <Banner
        tone="danger"
        message="The printer did not answer."
        action={{ label: 'Try again', onPress: () => toast('Printing') }}
      />
      <Banner flush icon="offline" message="Payment needs a connection" />
    </>
  );
}
