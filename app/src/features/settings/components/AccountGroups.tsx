import { type JSX, useState } from 'react';

import { updateMe } from '@consign/domain/accounts/routes';
import type { User } from '@consign/domain/accounts/schemas';

import { useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { optionsOf } from '@app/components/Picker/option';
import { PickerRow } from '@app/components/Picker/PickerRow';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { localDb } from '@app/db/current';
import { countOnlyHere } from '@app/db/outbox';
import { unsentElsewhere } from '@app/db/shop-files';
import { PinRow } from '@app/features/cashiers/components/PinRow';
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
      title: i18n.t('Leave the practice shop?'),
      message: i18n.t(
        'You cannot come back to this one, but you can start another.',
      ),
      confirmLabel: i18n.t('Leave'),
    });
  }
  const unsent =
    (await countOnlyHere(await localDb())) + (await unsentElsewhere(shop.id));
  return confirm(
    unsent > 0
      ? {
          title: i18n.t(
            '{count, plural, one {# change not sent} other {# changes not sent}}',
            { count: unsent },
          ),
          message: i18n.t(
            'Signing out clears this device, and what is not sent is lost for good. Stay signed in and open Sync to keep it.',
          ),
          confirmLabel: i18n.t('Sign out anyway'),
          cancelLabel: i18n.t('Stay signed in'),
          destructive: true,
        }
      : {
          title: i18n.t('Sign out?'),
          message: i18n.t(
            'This clears the shop’s data, the cart and the till’s own settings from this device. Everything else stays on the server.',
          ),
          confirmLabel: i18n.t('Sign out'),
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
        caption={i18n.t('You')}
        footer={
          shop.practice
            ? undefined
            : i18n.t('Signed in as {email} ({role}).', {
                email: user.email,
                role: roleNames()[user.role].toLowerCase(),
              })
        }
      >
        <Row
          label={i18n.t('Your name')}
          value={user.name || i18n.t('Not set')}
          onPress={() => setEditing('name')}
        />
        <PickerRow
          label={i18n.t('Language')}
          options={optionsOf(languageNames)}
          noneLabel={i18n.t('Same as this device')}
          value={user.language}
          onChange={language => save({ language }).catch(toastError)}
        />
        {!shop.practice && <PinRow />}
        {!shop.practice && (
          <Row
            label={i18n.t('Change password')}
            onPress={() => setEditing('password')}
          />
        )}
      </Group>
      <Group>
        <Row
          label={
            shop.practice
              ? i18n.t('Leave the practice shop')
              : i18n.t('Sign out')
          }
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
