import { type JSX, useState } from 'react';

import { userLabel } from '@consign/domain/accounts/schemas';
import { describeMail } from '@consign/domain/mail/schemas';
import { planNames } from '@consign/domain/plans/names';
import { plans } from '@consign/domain/plans/plans';
import {
  changeRole,
  type Invitation,
  listUsers,
  type Member,
  removeUser,
  withdrawInvitation,
} from '@consign/domain/team/routes';

import { useApi, useApiMutation } from '@app/api/hooks';
import { choose, confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { InvitePopup } from '../components/InvitePopup';
import { roleNames } from '../names';

const confirmOwner = (name: string) =>
  confirm({
    title: i18n.t('Make {name} an owner?', { name }),
    message: i18n.t(
      'An owner can pay consignors, see IBANs, change every setting and remove other users, you included.',
    ),
    confirmLabel: i18n.t('Make an owner'),
  });

function useUserActions() {
  const roleChange = useApiMutation(changeRole);
  const removal = useApiMutation(removeUser);
  const withdrawal = useApiMutation(withdrawInvitation);

  async function manage(member: Member) {
    const params = { id: member.id };
    const name = userLabel(member);
    const role = member.role === 'owner' ? 'staff' : 'owner';
    const action = await choose({
      title: name,
      message: member.email,
      choices: [
        {
          value: 'role',
          label:
            role === 'owner' ? i18n.t('Make an owner') : i18n.t('Make staff'),
          kind: 'secondary',
        },
        {
          value: 'remove',
          label: i18n.t('Remove from the shop'),
          kind: 'danger',
        },
      ],
    });
    if (action === 'role' && (role === 'staff' || (await confirmOwner(name))))
      await roleChange.mutateAsync({ params, body: { role } });
    if (action !== 'remove') return;
    const sure = await confirm({
      title: i18n.t('Remove {name}?', { name }),
      message: i18n.t(
        'They are signed out at once, and their devices erase the shop’s data, unsent changes included. Their sales stay.',
      ),
      confirmLabel: i18n.t('Remove'),
      destructive: true,
    });
    if (sure) await removal.mutateAsync({ params });
  }

  async function withdraw({ id, email }: Invitation) {
    const sure = await confirm({
      title: i18n.t('Withdraw this invitation?'),
      message: i18n.t('The link for {email} will stop working.', { email }),
      confirmLabel: i18n.t('Withdraw'),
      destructive: true,
    });
    if (sure) await withdrawal.mutateAsync({ params: { id } });
  }

  return { manage, withdraw };
}

export function UsersScreen(): JSX.Element {
  const { shop, user } = useSession();
  const { manage, withdraw } = useUserActions();
  const [inviting, setInviting] = useState(false);
  const query = useApi(listUsers, {}, { refetchInterval: 3000 });
  const plan = plans[shop.effectivePlan];
  const name = planNames(i18n)[shop.effectivePlan];
  const seats =
    plan.user === Infinity
      ? i18n.t('The {name} plan allows any number of users.', { name })
      : i18n.t(
          'The {name} plan allows {count, plural, one {# user} other {# users}}.',
          { name, count: plan.user },
        );

  return (
    <Screen>
      <Loaded query={query}>
        {({ users, invitations }) => (
          <>
            <Group
              footer={
                shop.practice
                  ? i18n.t('A practice shop cannot invite anyone.')
                  : seats
              }
            >
              {users.map(member => (
                <Row
                  key={member.id}
                  label={
                    member.id === user.id
                      ? i18n.t('{name} (you)', { name: userLabel(member) })
                      : userLabel(member)
                  }
                  detail={shop.practice ? undefined : member.email}
                  value={roleNames()[member.role]}
                  onPress={
                    member.id === user.id
                      ? undefined
                      : () => manage(member).catch(toastError)
                  }
                />
              ))}
              {!shop.practice &&
                (users.length < plan.user ? (
                  <Row
                    label={i18n.t('Invite a user')}
                    tone="tint"
                    onPress={() => setInviting(true)}
                  />
                ) : (
                  <Row
                    label={i18n.t('Upgrade to invite a user')}
                    tone="tint"
                    onPress={() => go('Plan')}
                  />
                ))}
            </Group>
            {invitations.length > 0 && (
              <Group
                caption={i18n.t('Invited')}
                footer={i18n.t(
                  'To send a new link, invite the same address again.',
                )}
              >
                {invitations.map(invitation => (
                  <Row
                    key={invitation.id}
                    label={invitation.email}
                    detail={
                      invitation.mail
                        ? describeMail(i18n, invitation.mail)
                        : undefined
                    }
                    value={roleNames()[invitation.role]}
                    onPress={() => withdraw(invitation).catch(toastError)}
                  />
                ))}
              </Group>
            )}
          </>
        )}
      </Loaded>
      {inviting && <InvitePopup onClose={() => setInviting(false)} />}
    </Screen>
  );
}
