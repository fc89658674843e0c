import type { JSX } from 'react';

import {
  listPromotions,
  stopPromotion,
} from '@consign/domain/promotions/routes';
import {
  type Promotion,
  promotionStatus,
} from '@consign/domain/promotions/schemas';

import { useApi, useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { LongList } from '@app/components/LongList/LongList';
import type { Option } from '@app/components/Picker/option';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { useSession } from '@app/features/session/hooks/useSession';
import { useConsignorOptions } from '@app/features/stock/hooks/useConsignorOptions';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

const STATUSES = ['running', 'planned', 'ended'] as const;

const statusNames = () => ({
  running: i18n.t({ id: 'Running (promotions)', message: 'Running' }),
  planned: i18n.t({ id: 'Planned (promotions)', message: 'Planned' }),
  ended: i18n.t({ id: 'Ended (promotions)', message: 'Ended' }),
});

function factsOf(promotion: Promotion, consignors: Option[]): string {
  const { brand, consignorId, enteredBefore, itemIds, stoppedOn } = promotion;
  const pieces = [
    brand,
    consignors.find(each => each.value === consignorId)?.label,
    enteredBefore &&
      i18n.t('Entered before {day}', { day: i18n.day(enteredBefore) }),
    itemIds &&
      i18n.t('{count, plural, one {# piece} other {# pieces}}', {
        count: itemIds.length,
      }),
  ].filter(Boolean);
  const all = !consignorId && pieces.length === 0;
  return [
    stoppedOn
      ? i18n.t('Stopped on {day}', { day: i18n.day(stoppedOn) })
      : i18n.t('{from} to {to}', {
          from: i18n.day(promotion.from),
          to: i18n.day(promotion.to),
        }),
    ...(all ? [i18n.t('All pieces')] : pieces),
    promotion.borneBy === 'shop' && i18n.t('Borne by the shop'),
  ]
    .filter(Boolean)
    .join(' | ');
}

export function PromotionsScreen(): JSX.Element {
  const { isOwner } = useSession();
  const query = useApi(listPromotions, {}, { keepSaved: true });
  const stop = useApiMutation(stopPromotion);
  const consignors = useConsignorOptions();
  const { promotions, today = '' } = query.data ?? {};
  const statusOf = (each: Promotion) => promotionStatus(each, today);
  const add = {
    label: i18n.t('New promotion'),
    onPress: () => go('NewPromotion'),
  };

  async function askToStop({ id, name }: Promotion) {
    const agreed = await confirm({
      title: i18n.t('Stop “{name}”?', { name }),
      message: i18n.t(
        'Tills go back to the usual prices at once. Pieces on hold keep theirs.',
      ),
      confirmLabel: i18n.t('Stop the promotion'),
      destructive: true,
    });
    if (agreed) await stop.mutateAsync({ params: { id } }).catch(toastError);
  }

  return (
    <Screen scroll={false} actions={isOwner ? [{ icon: 'add', ...add }] : []}>
      <LongList
        data={
          promotions &&
          STATUSES.flatMap(status =>
            promotions.filter(each => statusOf(each) === status),
          )
        }
        query={query}
        sectionOf={each => statusNames()[statusOf(each)]}
        keyOf={each => each.id}
        renderRow={each => (
          <Row
            label={each.name}
            detail={factsOf(each, consignors)}
            value={i18n.percent(each.percent)}
            icon="promotion"
            iconColor={statusOf(each) === 'running' ? 'orange' : 'grey'}
            onPress={
              isOwner && statusOf(each) !== 'ended'
                ? () => askToStop(each)
                : undefined
            }
          />
        )}
        footer={
          isOwner
            ? i18n.t(
                'The till applies the largest one by itself, and no label needs reprinting. Tap one to stop it.',
              )
            : i18n.t('Only the owner can make or stop a promotion.')
        }
        empty={{
          message: i18n.t(
            'No promotions yet. A promotion takes a percent off some pieces between two days, and the till applies it by itself.',
          ),
          action: isOwner ? add : undefined,
        }}
      />
    </Screen>
  );
}
