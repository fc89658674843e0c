import type { JSX } from 'react';

import { Group } from '../Group/Group';
import { pendingNotice, type QueryState } from '../Loaded/Loaded';
import { Notice, type NoticeProps } from '../Notice/Notice';

import { ModalScreen } from './ModalScreen';

interface Props {
  query: QueryState;
  /** For a query that gives null when there is no such record. */
  missing?: NoticeProps;
  title?: string;
}

/** Stands in for a modal screen until the record that it needs is there. */
export function PendingModal({ query, missing, title }: Props): JSX.Element {
  return (
    <ModalScreen title={title}>
      <Group>
        <Notice {...(query.data === null ? missing : pendingNotice(query))} />
      </Group>
    </ModalScreen>
  );
}
