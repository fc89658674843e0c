import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { newShopNames } from '@consign/domain/accounts/new-shop-name';
import { createShop, signIn } from '@consign/domain/accounts/routes';
import { newPassword } from '@consign/domain/accounts/schemas';

import { call } from '@app/api/client';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { TextField } from '@app/components/Fields/TextField';
import { Block } from '@app/components/Group/Block';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { clearAddress } from '@app/device/address-bar';
import { i18n } from '@app/language/i18n';
import { useAppSelector } from '@app/store/hooks';

import { WelcomePage } from '../components/WelcomePage';
import { useAttempt } from '../hooks/useAttempt';
import { useServerField } from '../hooks/useServerField';
import { openPracticeShop } from '../practice-shop';
import { adoptSignIn, lastShopId } from '../session';

const endNotices = () => ({
  unsaved: i18n.t(
    'This device could not keep the sign-in. Free some space, then sign in again.',
  ),
  expired: i18n.t(
    'Your sign-in has ended. Sign in again: nothing on this device is lost.',
  ),
  removed: i18n.t(
    'You were removed from this shop, so its data has been erased from this device.',
  ),
});

interface Props {
  onJoin: () => void;
  onForgot: () => void;
}

export function SignInScreen({ onJoin, onForgot }: Props): JSX.Element {
  const { account, endReason } = useAppSelector(state => state.session);
  const expired =
    endReason === 'expired' && !account?.shop.practice ? account : null;
  const server = useServerField();
  const { running, problem, attempt } = useAttempt<
    'sign-in' | 'create' | 'practice'
  >();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(signIn.body),
    defaultValues: { email: expired?.user.email ?? '', password: '' },
  });

  const enter = handleSubmit(credentials =>
    attempt('sign-in', async () => {
      if (!(await server.apply())) return;
      const body = { ...credentials, shopId: await lastShopId() };
      await adoptSignIn(await call(signIn, { body }));
    }),
  );

  const create = handleSubmit(({ email, password }) =>
    attempt('create', async () => {
      const weak = newPassword.safeParse(password).error?.issues[0];
      if (weak)
        return setError(
          'password',
          { message: weak.message },
          { shouldFocus: true },
        );
      if (!(await server.apply())) return;
      const signedIn = await call(createShop, {
        body: { name: newShopNames[i18n.language], email, password },
      });
      clearAddress();
      await adoptSignIn(signedIn);
    }),
  );

  const practise = () =>
    attempt('practice', async () => {
      if (!(await server.apply())) return;
      await openPracticeShop();
    });

  return (
    <WelcomePage
      title={i18n.t('Consign Till')}
      message={i18n.t('The till and back office for consignment shops.')}
    >
      {problem ? (
        <Banner tone="danger" message={problem} />
      ) : (
        endReason && <Banner message={endNotices()[endReason]} />
      )}
      {server.field}
      <Group>
        <TextField
          control={control}
          name="email"
          label={i18n.t('E-mail')}
          kind="email"
          placeholder={i18n.t('name@example.com')}
          autoComplete="username"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <TextField
          control={control}
          name="password"
          label={i18n.t('Password')}
          kind="password"
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => enter()}
        />
      </Group>
      <Block>
        <Button
          label={i18n.t('Sign in')}
          busy={running === 'sign-in'}
          onPress={() => enter()}
        />
        <Button
          label={i18n.t('Create shop')}
          kind="secondary"
          busy={running === 'create'}
          onPress={() => create()}
        />
      </Block>
      <Group
        footer={i18n.t(
          'A practice shop is full of samples. Nothing in it is real.',
        )}
      >
        <Row
          label={i18n.t('Forgot your password?')}
          icon="password"
          iconColor="grey"
          onPress={onForgot}
        />
        <Row
          label={i18n.t('Join a shop')}
          icon="users"
          iconColor="green"
          onPress={onJoin}
        />
        <Row
          label={i18n.t('Try a practice shop')}
          icon="practice"
          iconColor="orange"
          busy={running === 'practice'}
          onPress={practise}
        />
      </Group>
    </WelcomePage>
  );
}
