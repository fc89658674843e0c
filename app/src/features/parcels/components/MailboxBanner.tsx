import type { JSX } from 'react';

import type { Mailbox } from '@consign/domain/parcels/schemas';

import { Banner } from '@app/components/Banner/Banner';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

interface Props {
  mailbox: Mailbox | null;
  onRetry: () => unknown;
}

/** Says why the list of parcels may be out of date. */
export function MailboxBanner({ mailbox, onRetry }: Props): JSX.Element | null {
  const link = {
    label: i18n.t('Link mailbox'),
    onPress: () => go('MailboxLink'),
  };
  switch (mailbox?.state) {
    case 'linked':
      return null;
    case 'checking':
      return (
        <Banner
          tone="tint"
          icon="syncing"
          message={i18n.t('Reading the mailbox…')}
        />
      );
    case 'unreachable':
      return (
        <Banner
          icon="unreachable"
          message={i18n.t(
            'The mailbox is not answering. This is what was last saved.',
          )}
          action={{ label: i18n.t('Try again'), onPress: onRetry }}
        />
      );
    case 'refused':
      return (
        <Banner
          message={i18n.t('The mailbox has to be linked again.')}
          action={link}
        />
      );
    default:
      return (
        <Banner
          tone="tint"
          icon="link"
          message={i18n.t('No mailbox is linked, so nothing new arrives.')}
          action={link}
        />
      );
  }
}
