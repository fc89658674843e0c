import { type JSX, useState } from 'react';

import { planNames } from '@consign/domain/plans/names';
import {
  effectivePlan,
  type Limited,
  type Plan,
  plan,
  plans,
} from '@consign/domain/plans/plans';
import { getPlanUsage } from '@consign/domain/team/routes';

import { useApi } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Row } from '@app/components/Row/Row';
import { toast } from '@app/components/Toast/toast';
import { syncNow } from '@app/db/writes';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { goBack } from '@app/navigation/navigate';

import { useSaveShop } from '../hooks/useSaveShop';

const limits = (): { what: Limited; label: string }[] => [
  { what: 'item', label: i18n.t('Pieces') },
  { what: 'user', label: i18n.t('Users') },
  { what: 'shop', label: i18n.t('Shops') },
];

function allowance(name: Plan): string {
  const { item, user, shop } = plans[name];
  return [
    item === Infinity
      ? i18n.t('Unlimited pieces')
      : i18n.t('{count, plural, one {# piece} other {# pieces}}', {
          count: item,
        }),
    user === Infinity
      ? i18n.t('unlimited users')
      : i18n.t('{count, plural, one {# user} other {# users}}', {
          count: user,
        }),
    shop === Infinity
      ? i18n.t('unlimited shops')
      : i18n.t('{count, plural, one {# shop} other {# shops}}', {
          count: shop,
        }),
  ].join(', ');
}

/** A modal, so that the form which met the limit keeps its draft underneath. */
export function PlanScreen(): JSX.Element {
  const { shop, isOwner } = useSession();
  const saveShop = useSaveShop();
  const usage = useApi(getPlanUsage);
  // Not a copy of the shop's plan, which a sync may change while this is open.
  const [picked, setChosen] = useState<Plan>();
  const chosen = picked ?? shop.plan;
  const allowed = plans[effectivePlan(chosen, shop.cardPaymentsActive)];
  const isOver = (what: Limited) => (usage.data?.[what] ?? 0) > allowed[what];

  async function save() {
    await saveShop({ plan: chosen });
    // The device checks the limit too, and sends again what the old plan refused.
    await syncNow();
    toast(
      i18n.t('You are on the {plan} plan', { plan: planNames(i18n)[chosen] }),
    );
    goBack();
  }

  return (
    <ModalScreen
      onSave={isOwner ? save : undefined}
      saveDisabled={chosen === shop.plan}
      cancelLabel={isOwner ? undefined : i18n.t('Close')}
    >
      {shop.effectivePlan !== shop.plan && (
        <Banner
          tone="success"
          icon="card"
          message={i18n.t('Starter is included while you take card payments.')}
        />
      )}
      <Group
        footer={
          isOwner
            ? i18n.t(
                'Every plan has every feature, and nothing is charged here. A limit never blocks a sale.',
              )
            : i18n.t('Only the owner can change the plan.')
        }
      >
        {plan.options.map(name => (
          <Row
            key={name}
            label={planNames(i18n)[name]}
            detail={allowance(name)}
            checked={name === chosen}
            disabled={!isOwner && name !== chosen}
            onPress={() => setChosen(name)}
          />
        ))}
      </Group>
      <Loaded query={usage}>
        {used => (
          <Group
            caption={i18n.t('In use')}
            footer={
              limits().some(({ what }) => isOver(what))
                ? i18n.t(
                    'You have more than this plan allows. You keep it all, but cannot add more.',
                  )
                : i18n.t('Pieces that have left the shop do not count.')
            }
          >
            {limits().map(({ what, label }) => (
              <Row
                key={what}
                label={label}
                value={
                  allowed[what] === Infinity
                    ? i18n.number(used[what])
                    : i18n.t('{used} of {limit}', {
                        used: i18n.number(used[what]),
                        limit: i18n.number(allowed[what]),
                      })
                }
                valueTone={isOver(what) ? 'warning' : undefined}
              />
            ))}
          </Group>
        )}
      </Loaded>
    </ModalScreen>
  );
}
