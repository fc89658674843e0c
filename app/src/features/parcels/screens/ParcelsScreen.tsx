import { type JSX, useEffect } from 'react';

import {
  collectParcel,
  listParcels,
  refreshMailbox,
  reopenParcel,
} from '@consign/domain/parcels/routes';
import type { Parcel, ParcelStatus } from '@consign/domain/parcels/schemas';

import { useApi, useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { LongList } from '@app/components/LongList/LongList';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { MailboxBanner } from '../components/MailboxBanner';
import { useMailbox } from '../hooks/useMailbox';

const looks = {
  ready: { icon: 'parcel', iconColor: 'purple' },
  in_transit: { icon: 'inTransit', iconColor: 'blue' },
  returned: { icon: 'inTransit', iconColor: 'grey' },
  collected: { icon: 'check', iconColor: 'grey' },
} as const;

const sectionNames = (): Record<ParcelStatus, string> => ({
  ready: i18n.t('Ready to collect'),
  in_transit: i18n.t('On the way'),
  returned: i18n.t('Sent back'),
  collected: i18n.t('Collected'),
});

export function ParcelsScreen(): JSX.Element {
  const { practice } = useShop();
  const query = useApi(listParcels, {}, { keepSaved: true });
  const mailbox = useMailbox().data?.mailbox;
  const refresh = useApiMutation(refreshMailbox, { refreshOnly: true });
  const collect = useApiMutation(collectParcel);
  const reopen = useApiMutation(reopenParcel);

  const { refetch } = query;
  const readAt = mailbox?.readAt;
  useEffect(() => {
    if (readAt) void refetch();
  }, [readAt, refetch]);

  async function changeStatus({ id, carrier, tracking, status }: Parcel) {
    const isOver = status === 'collected' || status === 'returned';
    const sure = await confirm({
      title: isOver
        ? i18n.t('Is it still to collect?')
        : i18n.t('Mark as collected?'),
      message: `${carrier} ${tracking}`,
      confirmLabel: isOver ? i18n.t('Still to collect') : i18n.t('Collected'),
    });
    const change = isOver ? reopen : collect;
    if (sure) await change.mutateAsync({ params: { id } }).catch(toastError);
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
                label: i18n.t('Refresh'),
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
        sectionOf={parcel => sectionNames()[parcel.status]}
        renderRow={parcel => (
          <Row
            icon={looks[parcel.status].icon}
            iconColor={looks[parcel.status].iconColor}
            label={`${parcel.carrier} ${parcel.tracking}`}
            detail={parcel.pickupPoint ?? undefined}
            onPress={() => changeStatus(parcel)}
          />
        )}
        footer={
          practice
            ? i18n.t(
                'These are samples. A real shop’s parcels come from its mailbox. Pick a parcel to mark it as collected.',
              )
            : i18n.t('Pick a parcel to mark it as collected.')
        }
        empty={
          mailbox
            ? {
                icon: 'parcel',
                title: i18n.t('No parcels'),
                message: i18n.t(
                  'Carriers’ notices sent to {address} show here.',
                  { address: mailbox.address },
                ),
              }
            : {
                icon: 'mailbox',
                title: i18n.t('Follow your parcels'),
                message: i18n.t(
                  'Link the Gmail or Outlook mailbox that carriers write to.',
                ),
                action: {
                  label: i18n.t('Link mailbox'),
                  onPress: () => go('MailboxLink'),
                },
              }
        }
      />
    </Screen>
  );
}
