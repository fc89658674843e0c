import { type JSX, useState } from 'react';

import { userLabel } from '@consign/domain/accounts/schemas';
import { describeMail } from '@consign/domain/mail/schemas';
import { plans } from '@consign/domain/plans/plans';
import {
  changeRole,
  type Invitation,
  listUsers,
  type Member,
  removeUser,
  withdrawInvitation,
} from '@consign/domain/team/routes';
import { counted } from '@consign/domain/text/words';

import { call } from '@app/api/client';
import { useApi } from '@app/api/hooks';
import { refreshServerData } from '@app/api/query-client';
import { choose, confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { useSession } from '@app/features/session/hooks/useSession';
import { go } from '@app/navigation/navigate';

import { InvitePopup } from '../components/InvitePopup';
import { roleNames } from '../names';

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
        label: role === 'owner' ? 'Make an owner' : 'Make staff',
        kind: 'secondary',
      },
      { value: 'remove', label: 'Remove from the shop', kind: 'danger' },
    ],
  });
  if (action === 'role') await call(changeRole, { params, body: { role } });
  if (action !== 'remove') return;
  const sure = await confirm({
    title: `Remove ${name}?`,
    message:
      'They are signed out at once, and their devices erase the shop’s data, unsent changes included. Their sales stay.',
    confirmLabel: 'Remove',
    destructive: true,
  });
  if (sure) await call(removeUser, { params });
}

async function withdraw({ id, email }: Invitation) {
  const sure = await confirm({
    title: 'Withdraw this invitation?',
    message: `The link for ${email} will stop working.`,
    confirmLabel: 'Withdraw',
    destructive: true,
  });
  if (sure) await call(withdrawInvitation, { params: { id } });
}

const settle = (action: Promise<void>) =>
  action.catch(toastError).then(refreshServerData);

export function UsersScreen(): JSX.Element {
  const { shop, user } = useSession();
  const [inviting, setInviting] = useState(false);
  const query = useApi(listUsers, {}, { refetchInterval: 3000 });
  const plan = plans[shop.effectivePlan];
  const seats =
    plan.user === Infinity ? 'any number of users' : counted(plan.user, 'user');

  return (
    <Screen>
      <Loaded query={query}>
        {({ users, invitations }) => (
          <>
            <Group
              footer={
                shop.practice
                  ? 'A practice shop cannot invite anyone.'
                  : `The ${plan.name} plan allows ${seats}.`
              }
            >
              {users.map(member => (
                <Row
                  key={member.id}
                  label={
                    member.id === user.id
                      ? `${userLabel(member)} (you)`
                      : userLabel(member)
                  }
                  detail={shop.practice ? undefined : member.email}
                  value={roleNames[member.role]}
                  onPress={
                    member.id === user.id
                      ? undefined
                      : () => settle(manage(member))
                  }
                />
              ))}
              {!shop.practice &&
                (users.length < plan.user ? (
                  <Row
                    label="Invite a user"
                    tone="tint"
                    onPress={() => setInviting(true)}
                  />
                ) : (
                  <Row
                    label="Upgrade to invite a user"
                    tone="tint"
                    onPress={() => go('Plan')}
                  />
                ))}
            </Group>
            {invitations.length > 0 && (
              <Group
                caption="Invited"
                footer="To send a new link, invite the same address again."
              >
                {invitations.map(invitation => (
                  <Row
                    key={invitation.id}
                    label={invitation.email}
                    detail={
                      invitation.mail
                        ? describeMail(invitation.mail)
                        : undefined
                    }
                    value={roleNames[invitation.role]}
                    onPress={() => settle(withdraw(invitation))}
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
