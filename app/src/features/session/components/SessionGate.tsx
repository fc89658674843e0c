import { type JSX, useEffect, useState } from 'react';

import { Button } from '@app/components/Button/Button';
import { Block } from '@app/components/Group/Block';
import { clearAddress } from '@app/device/address-bar';
import { claimStorage, type StorageBlock } from '@app/device/storage';
import { i18n } from '@app/language/i18n';
import { InLanguage } from '@app/language/InLanguage';
import { useAppSelector } from '@app/store/hooks';

import { useCodeLink } from '../hooks/useCodeLink';
import { SignedOut } from '../screens/SignedOut';
import { resumeSession } from '../session';

import { StorageBlocked } from './StorageBlocked';
import { WelcomePage } from './WelcomePage';

interface Props {
  /** The open shop. */
  children: JSX.Element;
}

/** Shows the shop, or what stands in its way, in the user's language. */
export function SessionGate({ children }: Props): JSX.Element {
  const user = useAppSelector(state => state.session.account?.user);
  const [block, setBlock] = useState<StorageBlock | null>(null);

  useEffect(() => {
    void claimStorage(setBlock).then(() => {
      setBlock(null);
      return resumeSession();
    });
  }, []);

  return (
    <InLanguage user={user}>
      {block ? (
        <StorageBlocked block={block} />
      ) : (
        <SessionPage>{children}</SessionPage>
      )}
    </InLanguage>
  );
}

function SessionPage({ children }: Props): JSX.Element | null {
  const status = useAppSelector(state => state.session.status);
  const storageProblem = useAppSelector(state => state.session.storageProblem);
  const [link, forgetLink] = useCodeLink();

  if (status === 'starting') return null;
  if (status === 'updating')
    return (
      <WelcomePage
        title={i18n.t('Updating')}
        message={i18n.t('The shop opens again in a moment.')}
      />
    );
  if (status === 'signedOut' || link) {
    const leaveLink = () => {
      clearAddress();
      forgetLink();
    };
    return <SignedOut key={link?.code} link={link} onLeaveLink={leaveLink} />;
  }
  if (storageProblem) {
    return (
      <WelcomePage
        title={i18n.t('The shop would not open')}
        message={storageProblem}
      >
        <Block>
          <Button label={i18n.t('Try again')} onPress={resumeSession} />
        </Block>
      </WelcomePage>
    );
  }
  return children;
}
