import { updateMe } from '@consign/domain/accounts/routes';

import { useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { useSession } from '@app/features/session/hooks/useSession';
import { accountRefreshed } from '@app/features/session/slice';
import { i18n } from '@app/language/i18n';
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
      title: i18n.t('Use the assistant?'),
      message: i18n.t(
        'Your questions are sent, encrypted, to your shop’s server, which answers from its records and keeps them until you turn the assistant off. They go to nobody else. Nothing is changed unless you confirm it.',
      ),
      confirmLabel: i18n.t('Allow'),
      cancelLabel: i18n.t('Not now'),
    });
    if (agreed) await save(true);
    return agreed;
  }

  return { given, obtain, save };
}
