import type { JSX } from 'react';

import { Group } from '../Group/Group';
import { toast } from '../Toast/toast';

import { Notice } from './Notice';

export default { title: 'Notice' };

export function NothingYet(): JSX.Element {
  return (
    <Group>
      <Notice
        icon="mailbox"
        title="No mailbox"
        message="Link one to follow your parcels."
        action={{ label: 'Link mailbox', onPress: () => toast('Linking') }}
      />
    </Group>
  );
}
