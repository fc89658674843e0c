import { type JSX, useEffect } from 'react';

import {
  collectParcel,
  listParcels,
  refreshMailbox,
} from '@consign/domain/parcels/routes';
import type { Parcel } from '@consign/domain/parcels/schemas';

import { useApi, useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { LongList } from '@app/components/LongList/LongList';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { useShop } from '@app/features/session/hooks/useSession';
import { go } from '@app/navigation/navigate';

import { MailboxBanner } from '../components/MailboxBanner';
import { useMailbox } from '../hooks/useMailbox';

const looks = {
  ready: { section: 'Ready to collect', icon: 'parcel', iconColor: 'purple' },
  in_transit: { section: 'On the way', icon: 'inTransit', iconColor: 'blue' },
  collected: { section: 'Collected', icon: 'check', iconColor: 'grey' },
} as const;

export function ParcelsScreen(): JSX.Element {
  const { practice } = useShop();
  const query = useApi(listParcels, {}, { keepSaved: true });
  const mailbox = useMailbox().data?.mailbox;
  const refresh = useApiMutation(refreshMailbox, { refreshOnly: true });
  const collect = useApiMutation(collectParcel);

  const { refetch } = query;
  const readAt = mailbox?.readAt;
  useEffect(() => {
    if (readAt) void refetch();
  }, [readAt, refetch]);

  async function markCollected({ id, carrier, tracking }: Parcel) {
    if (
      await confirm({
        title: 'Mark as collected?',
        message: `${carrier} ${tracking}`,
        confirmLabel: 'Collected',
      })
    ) {
      await collect.mutateAsync({ params: { id } }).catch(toastError);
    }
  }

  const readNow = () => refresh.mutateAsync({}).catch(toastError);
  const parcels = query.data?.parcels;
  const showsBanner =
    !practice && (mailbox || (mailbox === null && Boolean(parcels?.length)));
  return (
    <Screen
      scroll={false}
      actions={
        mailbox?.readAt
          ? [
              {
                icon: 'retry',
                label: 'Refresh',
                disabled: mailbox.state === 'checking',
                onPress: readNow,
              },
            ]
          : []
      }
    >
      <LongList
        data={parcels}
        query={query}
        header={
          showsBanner ? (
            <MailboxBanner mailbox={mailbox} onRetry={readNow} />
          ) : undefined
        }
        keyOf={parcel => parcel.id}
        sectionOf={parcel => looks[parcel.status].section}
        renderRow={parcel => (
          <Row
            icon={looks[parcel.status].icon}
            iconColor={looks[parcel.status].iconColor}
            label={`${parcel.carrier} ${parcel.tracking}`}
            detail={parcel.pickupPoint ?? undefined}
            onPress={
              parcel.status === 'collected'
                ? undefined
                : () => markCollected(parcel)
            }
          />
        )}
        footer={`${practice ? 'These are samples. A real shop’s parcels come from its mailbox. ' : ''}Pick a parcel to mark it as collected.`}
        empty={
          mailbox
            ? {
                icon: 'parcel',
                title: 'No parcels',
                message: `Carriers’ notices sent to ${mailbox.address} show here.`,
              }
            : {
                icon: 'mailbox',
                title: 'Follow your parcels',
                message:
                  'Link the Gmail or Outlook mailbox that carriers write to.',
                action: {
                  label: 'Link mailbox',
                  onPress: () => go('MailboxLink'),
                },
              }
        }
      />
    </Screen>
  );
}
