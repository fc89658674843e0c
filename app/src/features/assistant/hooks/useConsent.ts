import { updateMe } from '@consign/domain/accounts/routes';

import { useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { useSession } from '@app/features/session/hooks/useSession';
import { accountRefreshed } from '@app/features/session/slice';
import { useAppDispatch } from '@app/store/hooks';

interface Consent {
  given: boolean;
  /** Asks if need be. True once the server has the user's yes. */
  obtain: () => Promise<boolean>;
  save: (given: boolean) => Promise<void>;
}

export function useConsent(): Consent {
  const given = useSession().user.aiConsent;
  const me = useApiMutation(updateMe);
  const dispatch = useAppDispatch();

  async function save(aiConsent: boolean) {
    dispatch(
      accountRefreshed({ user: await me.mutateAsync({ body: { aiConsent } }) }),
    );
  }

  async function obtain() {
    if (given) return true;
    const agreed = await confirm({
      title: 'Use the assistant?',
      message:
        'Your questions are sent, encrypted, to your shop’s server, which answers from its records and keeps them. They go to nobody else. Nothing is changed unless you confirm it, and you can turn it off at any time.',
      confirmLabel: 'Allow',
      cancelLabel: 'Not now',
    });
    if (agreed) await save(true);
    return agreed;
  }

  return { given, obtain, save };
}
