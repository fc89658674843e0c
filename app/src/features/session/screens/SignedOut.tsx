import '@consign/domain/accounts/reasons';
import '@consign/domain/api/http-reasons';
import '@consign/domain/api/reasons';
import '@consign/domain/plans/reasons';
import '@consign/domain/team/reasons';

import { type JSX, useState } from 'react';

import type { CodeLink } from '../code-links';

import { CodeScreen } from './CodeScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { SignInScreen } from './SignInScreen';

interface Props {
  link: CodeLink | null;
  onLeaveLink: () => void;
}

/** The pages that need no sign-in. */
export function SignedOut({ link, onLeaveLink }: Props): JSX.Element {
  const [page, setPage] = useState<CodeLink['page'] | 'sign-in' | 'forgot'>(
    link?.page ?? 'sign-in',
  );
  const [notice, setNotice] = useState<string>();
  const back = () => setPage('sign-in');

  if (page === 'sign-in') {
    return (
      <SignInScreen
        onJoin={() => setPage('join')}
        onForgot={() => setPage('forgot')}
      />
    );
  }
  if (page === 'forgot') {
    const askForCode = (text?: string) => {
      setNotice(text);
      setPage('reset-password');
    };
    return <ForgotPasswordScreen onNext={askForCode} onBack={back} />;
  }
  return (
    <CodeScreen
      page={page}
      code={link?.code}
      notice={page === 'reset-password' ? notice : undefined}
      onDone={onLeaveLink}
      onBack={link ? onLeaveLink : back}
    />
  );
}
