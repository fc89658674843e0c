import type { JSX } from 'react';

import type { Mailbox } from '@consign/domain/parcels/schemas';

import { Banner } from '@app/components/Banner/Banner';
import { go } from '@app/navigation/navigate';

interface Props {
  mailbox: Mailbox | null;
  onRetry: () => unknown;
}

/** Says why the list of parcels may be out of date. */
export function MailboxBanner({ mailbox, onRetry }: Props): JSX.Element | null {
  const link = { label: 'Link mailbox', onPress: () => go('MailboxLink') };
  switch (mailbox?.state) {
    case 'linked':
      return null;
    case 'checking':
      return (
        <Banner tone="tint" icon="syncing" message="Reading the mailbox…" />
      );
    case 'unreachable':
      return (
        <Banner
          icon="unreachable"
          message="The mailbox is not answering. This is what was last saved."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      );
    case 'refused':
      return (
        <Banner message="The mailbox has to be linked again." action={link} />
      );
    default:
      return (
        <Banner
          tone="tint"
          icon="link"
          message="No mailbox is linked, so nothing new arrives."
          action={link}
        />
      );
  }
}
