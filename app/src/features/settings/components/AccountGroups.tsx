import { type JSX, useState } from 'react';

import { updateMe } from '@consign/domain/accounts/routes';
import type { User } from '@consign/domain/accounts/schemas';
import { counted } from '@consign/domain/text/words';

import { useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { optionsOf } from '@app/components/Picker/option';
import { PickerRow } from '@app/components/Picker/PickerRow';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { localDb } from '@app/db/current';
import { countUnsent } from '@app/db/outbox';
import { unsentElsewhere } from '@app/db/shop-files';
import { useSession } from '@app/features/session/hooks/useSession';
import { signOut } from '@app/features/session/session';
import { accountRefreshed } from '@app/features/session/slice';
import { i18n } from '@app/language/i18n';
import { useAppDispatch } from '@app/store/hooks';

import { languageNames, roleNames } from '../names';

import { NamePopup } from './NamePopup';
import { PasswordPopup } from './PasswordPopup';

async function confirmSignOut(shop: {
  id: string;
  practice: boolean;
}): Promise<boolean> {
  if (shop.practice) {
    return confirm({
      title: 'Leave the practice shop?',
      message: 'You cannot come back to this one, but you can start another.',
      confirmLabel: 'Leave',
    });
  }
  const { waiting, refused } = await countUnsent(await localDb());
  const unsent = waiting + refused + (await unsentElsewhere(shop.id));
  return confirm(
    unsent > 0
      ? {
          title: `${counted(unsent, 'change')} not sent`,
          message:
            'Signing out clears this device, and what is not sent is lost for good. Stay signed in and open Sync to keep it.',
          confirmLabel: 'Sign out anyway',
          cancelLabel: 'Stay signed in',
          destructive: true,
        }
      : {
          title: 'Sign out?',
          message:
            'This clears the shop’s data, the cart and the till’s own settings from this device. Everything else stays on the server.',
          confirmLabel: 'Sign out',
        },
  );
}

export function AccountGroups(): JSX.Element {
  const { shop, user } = useSession();
  const dispatch = useAppDispatch();
  const me = useApiMutation(updateMe);
  const [editing, setEditing] = useState<'name' | 'password' | null>(null);
  const close = () => setEditing(null);

  const save = async (body: Partial<Pick<User, 'name' | 'language'>>) =>
    void dispatch(accountRefreshed({ user: await me.mutateAsync({ body }) }));

  async function leave() {
    if (await confirmSignOut(shop)) await signOut();
  }

  return (
    <>
      <Group
        caption="You"
        footer={
          shop.practice
            ? undefined
            : `Signed in as ${user.email} (${roleNames[user.role].toLowerCase()}).`
        }
      >
        <Row
          label="Your name"
          value={user.name || 'Not set'}
          onPress={() => setEditing('name')}
        />
        <PickerRow
          label={i18n.t('Language')}
          options={optionsOf(languageNames)}
          noneLabel={i18n.t('Same as this device')}
          value={user.language}
          onChange={language => save({ language }).catch(toastError)}
        />
        {!shop.practice && (
          <Row label="Change password" onPress={() => setEditing('password')} />
        )}
      </Group>
      <Group>
        <Row
          label={shop.practice ? 'Leave the practice shop' : 'Sign out'}
          tone="danger"
          onPress={() => leave().catch(toastError)}
        />
      </Group>
      {editing === 'name' && (
        <NamePopup name={user.name} onSave={save} onClose={close} />
      )}
      {editing === 'password' && <PasswordPopup onClose={close} />}
    </>
  );
}
