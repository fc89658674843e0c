import type { JSX } from 'react';

import { Button } from '@app/components/Button/Button';
import { Block } from '@app/components/Group/Block';
import { type StorageBlock, takeOverStorage } from '@app/device/storage';
import { i18n } from '@app/language/i18n';

import { WelcomePage } from './WelcomePage';

const wording = () => ({
  otherTab: {
    title: i18n.t('Open in another tab'),
    message: i18n.t(
      'Consign Till runs in one tab at a time. Go back to the other one, or continue here.',
    ),
  },
  insecure: {
    title: i18n.t('This needs HTTPS'),
    message: i18n.t(
      'A browser keeps the shop’s stock only for an address that starts with https://, or for localhost. Ask whoever runs the server for that address.',
    ),
  },
  unsupported: {
    title: i18n.t('This browser is too old'),
    message: i18n.t(
      'It cannot keep the shop’s stock. Use a recent Chrome, Edge, Firefox or Safari.',
    ),
  },
});

export function StorageBlocked({
  block,
}: {
  block: StorageBlock;
}): JSX.Element {
  return (
    <WelcomePage {...wording()[block]}>
      {block === 'otherTab' && (
        <Block>
          <Button label={i18n.t('Continue here')} onPress={takeOverStorage} />
        </Block>
      )}
    </WelcomePage>
  );
}
