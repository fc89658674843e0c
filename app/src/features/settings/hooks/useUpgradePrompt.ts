import { useEffect } from 'react';

import { planLimitReached } from '@app/api/client';
import { confirm, tell } from '@app/components/Dialog/dialogs';
import { useSession } from '@app/features/session/hooks/useSession';
import { go } from '@app/navigation/navigate';

const title = 'Time to upgrade';

/** Answers any plan limit, wherever in the app it was met. */
export function useUpgradePrompt(): void {
  const { isOwner } = useSession();
  useEffect(() => {
    let asking = false;
    return planLimitReached.listen(async ({ message }) => {
      if (asking) return;
      asking = true;
      if (!isOwner) {
        await tell({
          title,
          message: `${message} Only the owner can change the plan.`,
        });
      } else if (
        await confirm({
          title,
          message,
          confirmLabel: 'See plans',
          cancelLabel: 'Not now',
        })
      ) {
        go('Plan');
      }
      asking = false;
    });
  }, [isOwner]);
}
