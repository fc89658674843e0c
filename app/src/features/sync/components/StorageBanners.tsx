import type { JSX } from 'react';

import { useOnline } from '@app/api/online';
import { Banner } from '@app/components/Banner/Banner';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { isStorageProtected } from '@app/device/storage';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { syncChanged } from '../slice';

/** Says that the browser removed the shop's files, until that is read. */
function FilesLostBanner(): JSX.Element | null {
  const dispatch = useAppDispatch();
  const count = useAppSelector(({ sync }) => sync.lostChanges);
  if (count === null) return null;
  return (
    <Banner
      tone={count > 0 ? 'danger' : 'tint'}
      message={
        count > 0
          ? i18n.t(
              '{count, plural, one {The browser removed this device’s copy of the shop, with # change that was not sent. Enter it again.} other {The browser removed this device’s copy of the shop, with # changes that were not sent. Enter them again.}}',
              { count },
            )
          : i18n.t(
              'The browser removed this device’s copy of the shop. It downloads again by itself.',
            )
      }
      action={{
        label: i18n.t('OK'),
        onPress: () => dispatch(syncChanged({ lostChanges: null })),
      }}
    />
  );
}

function UnprotectedBanner({ count }: { count: number }) {
  const isProtected = useLocalQuery(
    ['storage-protected'],
    isStorageProtected,
  ).data;
  if (isProtected !== false) return null;
  return (
    <Banner
      message={i18n.t(
        '{count, plural, one {# change is} other {# changes are}} only in this browser, which has not promised to keep its files. Send your work soon, or install the app on this device.',
        { count },
      )}
    />
  );
}

/** That the browser has lost the shop's files, or cannot keep any. */
export function NoStorageBanners(): JSX.Element {
  const inMemory = useAppSelector(({ sync }) => sync.inMemory);
  return (
    <>
      <FilesLostBanner />
      {inMemory && (
        <Banner
          tone="tint"
          message={i18n.t(
            'Online only: this browser or private window keeps nothing offline.',
          )}
        />
      )}
    </>
  );
}

/** The same, and that it may yet lose unsent work. */
export function StorageBanners(): JSX.Element {
  const online = useOnline();
  // Online, a waiting change is gone in a moment.
  const stranded = useAppSelector(
    ({ sync }) => sync.refused + (online && !sync.problem ? 0 : sync.waiting),
  );
  return (
    <>
      <NoStorageBanners />
      {stranded > 0 && <UnprotectedBanner count={stranded} />}
    </>
  );
}
