import type { JSX } from 'react';

import { plans } from '@consign/domain/plans/plans';
import {
  listMyShops,
  listPopUps,
  switchShop,
} from '@consign/domain/pop-ups/routes';

import { call } from '@app/api/client';
import { useApi } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { useSession } from '@app/features/session/hooks/useSession';
import { adoptSignIn } from '@app/features/session/session';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { PopUpGroup } from '../components/PopUpGroup';

const enterShop = (id: string) =>
  call(switchShop, { params: { id } }).then(adoptSignIn).catch(toastError);

export function ShopsScreen(): JSX.Element {
  const { shop, isOwner } = useSession();
  const mine = useApi(listMyShops);
  const popUps = useApi(listPopUps);
  const owned =
    mine.data?.shops.filter(each => each.role === 'owner').length ?? 0;
  const canAdd = owned < plans[shop.effectivePlan].shop;

  return (
    <Screen>
      <Loaded query={mine}>
        {({ shops }) => (
          <Group
            caption={i18n.t('Your shops')}
            footer={i18n.t(
              'Each shop has its own stock, till and police register. More than one needs the Pro plan.',
            )}
          >
            {shops.map(each => (
              <Row
                key={each.id}
                label={each.name}
                detail={
                  each.role === 'owner' ? i18n.t('Owner') : i18n.t('Staff')
                }
                checked={each.id === shop.id}
                onPress={() => each.id !== shop.id && enterShop(each.id)}
              />
            ))}
            {isOwner && !shop.practice && (
              <Row
                label={
                  canAdd
                    ? i18n.t('Add a shop')
                    : i18n.t('Upgrade to add a shop')
                }
                tone="tint"
                onPress={() => go(canAdd ? 'NewShop' : 'Plan')}
              />
            )}
          </Group>
        )}
      </Loaded>
      {isOwner && (
        <Group
          caption={i18n.t('Pop-ups')}
          footer={
            owned > 1
              ? i18n.t(
                  'Lent pieces sell only at the other shop. What is left comes back after the last day.',
                )
              : i18n.t(
                  'A pop-up lends pieces to another of your shops, so it needs a second one.',
                )
          }
        >
          <Row
            label={i18n.t('Plan a pop-up')}
            tone="tint"
            disabled={owned < 2}
            onPress={() => go('NewPopUp')}
          />
        </Group>
      )}
      {mine.data && (
        <Loaded query={popUps}>
          {data =>
            data.popUps.map(popUp => (
              <PopUpGroup key={popUp.id} popUp={popUp} />
            ))
          }
        </Loaded>
      )}
    </Screen>
  );
}
