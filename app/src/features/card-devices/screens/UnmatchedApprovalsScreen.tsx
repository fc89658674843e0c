import type { JSX } from 'react';

import {
  listUnmatched,
  reviewUnmatched,
} from '@consign/domain/card-devices/routes';
import type { UnmatchedApproval } from '@consign/domain/card-devices/unmatched';

import { useApi, useApiMutation } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { useSession, useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';

function Approval(approval: UnmatchedApproval): JSX.Element {
  const { id, amount, action, deviceName, words, reportedAt } = approval;
  const { isOwner } = useSession();
  const { timeZone } = useShop();
  const review = useApiMutation(reviewUnmatched);

  async function askToReview() {
    const sure = await confirm({
      title: i18n.t('Take it off the list?'),
      message: i18n.t('This moves no money and makes no sale.'),
      confirmLabel: i18n.t('Dealt with'),
    });
    if (sure) review.mutate({ params: { id } }, { onError: toastError });
  }

  const approved =
    action === 'refund'
      ? i18n.t('Refund approved')
      : i18n.t('Payment approved');
  return (
    <Group caption={i18n.instant(reportedAt, timeZone)}>
      <Row
        label={amount === null ? i18n.t('Answer from a card device') : approved}
        detail={words}
        value={amount === null ? undefined : i18n.money(amount)}
        valueTone="text"
      />
      {deviceName && <Row label={i18n.t('Card device')} value={deviceName} />}
      {isOwner && (
        <Row
          label={i18n.t('Mark as dealt with')}
          tone="tint"
          busy={review.isPending}
          onPress={askToReview}
        />
      )}
    </Group>
  );
}

export function UnmatchedApprovalsScreen(): JSX.Element {
  const query = useApi(listUnmatched, {});
  return (
    <Screen>
      <Loaded query={query}>
        {({ approvals }) =>
          approvals.length === 0 ? (
            <Group>
              <Notice message={i18n.t('Every card approval has its sale.')} />
            </Group>
          ) : (
            <>
              <Banner
                message={i18n.t(
                  'A card device gave these answers, but the server has no such payment, as after a restore. Check each on the device. Then refund it there, or ring up the sale again as Cash, so that no card is charged twice, and change its method with “Put right a wrong tap”.',
                )}
              />
              {approvals.map(approval => (
                <Approval key={approval.id} {...approval} />
              ))}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
