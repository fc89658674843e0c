import { type JSX, useState } from 'react';

import {
  forgetWrite,
  type UnansweredWrite,
  unansweredWrites,
} from '@app/api/unanswered-writes';
import { i18n } from '@app/language/i18n';

import { useShared } from '../KitProvider/shared-value';

import { Banner } from './Banner';

export function WriteBanner({
  write,
  onRead,
}: {
  write: UnansweredWrite;
  onRead?: () => void;
}): JSX.Element | null {
  const { name, state } = write;
  if (state === 'sending') return null;
  if (state === 'unknown') {
    return (
      <Banner
        flush
        icon="offline"
        message={i18n.t(
          '{name}: not known yet. No answer came, so it may have been saved. This updates when the server is back.',
          { name },
        )}
      />
    );
  }
  const ending = {
    saved: {
      tone: 'success',
      message: i18n.t('{name}: saved after all.', { name }),
    },
    not_saved: {
      tone: 'danger',
      message: i18n.t('{name}: not saved. Enter it again.', { name }),
    },
    uncertain: {
      tone: 'warning',
      message: i18n.t(
        '{name}: the server cannot tell whether it was saved. Check before entering it again.',
        { name },
      ),
    },
  } as const;
  const action = onRead && { label: i18n.t('OK'), onPress: onRead };
  return <Banner flush {...ending[state]} action={action} />;
}

/** The writes with a lost reply that were sent since this part first showed. */
export function useOwnUnansweredWrites(): UnansweredWrite[] {
  const [since] = useState(Date.now);
  return useShared(unansweredWrites).filter(
    ({ sentAt, state }) => sentAt >= since && state !== 'sending',
  );
}

/** Follows every write whose reply was lost, until the user has read how it ended. */
export function UnansweredWrites(): JSX.Element {
  return (
    <>
      {useShared(unansweredWrites).map(write => (
        <WriteBanner
          key={write.key}
          write={write}
          onRead={() => forgetWrite(write.key)}
        />
      ))}
    </>
  );
}
