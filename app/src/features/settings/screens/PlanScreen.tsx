import { type JSX, useState } from 'react';

import {
  effectivePlan,
  type Limited,
  type Plan,
  plan,
  plans,
} from '@consign/domain/plans/plans';
import { getPlanUsage } from '@consign/domain/team/routes';
import { counted } from '@consign/domain/text/words';

import { useApi } from '@app/api/hooks';
import { Banner } from '@app/components/Banner/Banner';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Row } from '@app/components/Row/Row';
import { toast } from '@app/components/Toast/toast';
import { syncNow } from '@app/db/writes';
import { useSession } from '@app/features/session/hooks/useSession';
import { goBack } from '@app/navigation/navigate';

import { useSaveShop } from '../hooks/useSaveShop';

const limits: { what: Limited; noun: string; label: string }[] = [
  { what: 'item', noun: 'piece', label: 'Pieces' },
  { what: 'user', noun: 'user', label: 'Users' },
  { what: 'shop', noun: 'shop', label: 'Shops' },
];

const allowance = (name: Plan) =>
  limits
    .map(({ what, noun }) =>
      plans[name][what] === Infinity
        ? `unlimited ${noun}s`
        : counted(plans[name][what], noun),
    )
    .join(', ')
    .replace(/^u/, 'U');

const grouped = (count: number) => count.toLocaleString('en');

/** A modal, so that the form which met the limit keeps its draft underneath. */
export function PlanScreen(): JSX.Element {
  const { shop, isOwner } = useSession();
  const saveShop = useSaveShop();
  const usage = useApi(getPlanUsage);
  const [chosen, setChosen] = useState(shop.plan);
  const allowed = plans[effectivePlan(chosen, shop.cardPaymentsActive)];
  const isOver = (what: Limited) => (usage.data?.[what] ?? 0) > allowed[what];

  async function save() {
    await saveShop({ plan: chosen });
    // The device checks the limit too, and sends again what the old plan refused.
    await syncNow();
    toast(`You are on the ${plans[chosen].name} plan`);
    goBack();
  }

  return (
    <ModalScreen
      onSave={isOwner ? save : undefined}
      saveDisabled={chosen === shop.plan}
      cancelLabel={isOwner ? undefined : 'Close'}
    >
      {shop.effectivePlan !== shop.plan && (
        <Banner
          tone="success"
          icon="card"
          message="Starter is included while you take card payments."
        />
      )}
      <Group
        footer={
          isOwner
            ? 'Every plan has every feature, and nothing is charged here. A limit never blocks a sale.'
            : 'Only the owner can change the plan.'
        }
      >
        {plan.options.map(name => (
          <Row
            key={name}
            label={plans[name].name}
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
            caption="In use"
            footer={
              limits.some(({ what }) => isOver(what))
                ? 'You have more than this plan allows. You keep it all, but cannot add more.'
                : 'Sold and merged pieces do not count.'
            }
          >
            {limits.map(({ what, label }) => (
              <Row
                key={what}
                label={label}
                value={
                  allowed[what] === Infinity
                    ? grouped(used[what])
                    : `${grouped(used[what])} of ${grouped(allowed[what])}`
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
