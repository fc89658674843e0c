import { useEffect, useState } from 'react';

import { confirm } from '@app/components/Dialog/dialogs';
import { watchForUpdate } from '@app/device/updates';
import { i18n } from '@app/language/i18n';
import { navigationRef } from '@app/navigation/navigate';

import { closeForUpdate } from '../session';

const ASK_AGAIN_MS = 3_600_000;

/** Offers a new version on Home alone, and never restarts unasked: a sale may be under way. */
export function useUpdateOffer(): void {
  const [update, setUpdate] = useState<{ restart: () => void } | null>(null);
  useEffect(
    () => watchForUpdate(restart => setUpdate(known => known ?? { restart })),
    [],
  );

  useEffect(() => {
    if (!update) return;
    let askedAt = -Infinity;
    async function offer() {
      const atHome =
        navigationRef.isReady() &&
        navigationRef.getCurrentRoute()?.name === 'Home';
      if (!atHome || Date.now() - askedAt < ASK_AGAIN_MS) return;
      askedAt = Date.now();
      const agreed = await confirm({
        title: i18n.t('A new version is ready'),
        message: i18n.t(
          'Updating takes a moment. Your cart and unsent changes are kept.',
        ),
        confirmLabel: i18n.t('Update now'),
        cancelLabel: i18n.t('Later'),
      });
      if (agreed) await closeForUpdate().finally(update?.restart);
    }
    void offer();
    return navigationRef.addListener('state', offer);
  }, [update]);
}
