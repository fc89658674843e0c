import type { JSX } from 'react';

import { Button } from '@app/components/Button/Button';
import { Block } from '@app/components/Group/Block';
import { type StorageBlock, takeOverStorage } from '@app/device/storage';

import { WelcomePage } from './WelcomePage';

const wording = {
  otherTab: {
    title: 'Open in another tab',
    message:
      'Consign Till runs in one tab at a time. Go back to the other one, or continue here.',
  },
  insecure: {
    title: 'This needs HTTPS',
    message:
      'A browser keeps the shop’s stock only for an address that starts with https://, or for localhost. Ask whoever runs the server for that address.',
  },
  unsupported: {
    title: 'This browser is too old',
    message:
      'It cannot keep the shop’s stock. Use a recent Chrome, Edge, Firefox or Safari.',
  },
};

export function StorageBlocked({
  block,
}: {
  block: StorageBlock;
}): JSX.Element {
  return (
    <WelcomePage {...wording[block]}>
      {block === 'otherTab' && (
        <Block>
          <Button label="Continue here" onPress={takeOverStorage} />
        </Block>
      )}
    </WelcomePage>
  );
}
