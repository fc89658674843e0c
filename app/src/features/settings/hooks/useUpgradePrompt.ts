import { useEffect } from 'react';

import { planLimitReached } from '@app/api/client';
import { errorMessage } from '@app/api/errors';
import { confirm, tell } from '@app/components/Dialog/dialogs';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

/** Answers any plan limit, wherever in the app it was met. */
export function useUpgradePrompt(): void {
  const { isOwner } = useSession();
  useEffect(() => {
    let asking = false;
    return planLimitReached.listen(async refusal => {
      if (asking) return;
      asking = true;
      const title = i18n.t('Time to upgrade');
      const message = errorMessage(refusal);
      if (!isOwner) {
        await tell({
          title,
          message: `${message} ${i18n.t('Only the owner can change the plan.')}`,
        });
      } else if (
        await confirm({
          title,
          message,
          confirmLabel: i18n.t('See plans'),
          cancelLabel: i18n.t('Not now'),
        })
      ) {
        go('Plan');
      }
      asking = false;
    });
  }, [isOwner]);
}
