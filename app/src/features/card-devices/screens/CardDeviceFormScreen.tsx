import { type JSX, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import {
  type CardOption,
  cardOption,
  linkRules,
  linksFor,
  TYPED_LINK,
} from '@consign/domain/card-devices/links';
import {
  addCardDevice,
  updateCardDevice,
} from '@consign/domain/card-devices/routes';
import {
  type CardDevice,
  defaultDeviceSettings,
} from '@consign/domain/card-devices/schemas';

import { useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import {
  AmountField,
  ChoiceField,
  PercentField,
  TextField,
} from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Notice } from '@app/components/Notice/Notice';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { goBack, goInstead } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';
import { useAppDispatch } from '@app/store/hooks';

import { HandOffFields } from '../components/HandOffFields';
import { NetworkFields } from '../components/NetworkFields';
import { deviceForm, type DeviceValues, draftOf } from '../device-form';
import { useCardDevices } from '../hooks/useCardDevices';
import { codeMade } from '../slice';
import { linkWording, optionWording } from '../wording';

function DeviceForm({
  method,
  device,
}: {
  method: CardOption;
  device?: CardDevice;
}): JSX.Element {
  const dispatch = useAppDispatch();
  const links = linksFor(method, useShop().practice);
  const [id] = useState(() => device?.id ?? newId());
  const devices = useCardDevices();
  const add = useApiMutation(addCardDevice);
  const update = useApiMutation(updateCardDevice);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(deviceForm),
    defaultValues: draftOf(
      device ?? {
        ...defaultDeviceSettings,
        name: '',
        link: links[0] ?? TYPED_LINK,
      },
    ),
  });
  const { caisseAp, opensApp } = linkRules[useWatch({ control, name: 'link' })];

  async function save(values: DeviceValues) {
    if (device) {
      const saved = await update.mutateAsync({ params: { id }, body: values });
      if (saved.link !== device.link) dispatch(codeMade(saved));
      return goBack();
    }
    dispatch(
      codeMade(await add.mutateAsync({ body: { ...values, id, method } })),
    );
    // The device's own screen reads the list, which must hold it by then.
    await devices.refetch();
    if (caisseAp || opensApp) goInstead('CardDevice', { id });
    else goBack();
  }

  return (
    <ModalScreen
      title={device ? i18n.t('Edit device') : optionWording(method).add}
      dirty={formState.isDirty}
      onSave={handleSubmit(save)}
    >
      <Group>
        <TextField
          control={control}
          name="name"
          label={i18n.t('Name')}
          placeholder={optionWording(method).example}
        />
      </Group>
      <Group caption={i18n.t('How the amount reaches it')}>
        <ChoiceField
          list
          control={control}
          name="link"
          label={i18n.t('How the amount reaches it')}
          options={links.map(value => ({ value, ...linkWording(value) }))}
        />
      </Group>
      {caisseAp && <NetworkFields control={control} />}
      {opensApp && <HandOffFields control={control} />}
      <Group
        caption={i18n.t('Your provider’s fee')}
        footer={i18n.t(
          'Optional, from your contract. It shows in the monthly reconciliation and never touches a consignor’s share. A changed fee applies from now on.',
        )}
      >
        <PercentField
          control={control}
          name="feePercent"
          label={i18n.t('Share of each payment')}
          placeholder="0"
        />
        <AmountField
          control={control}
          name="feeFixed"
          label={i18n.t('Plus, for each payment')}
          placeholder="0"
        />
      </Group>
    </ModalScreen>
  );
}

export function CardDeviceFormScreen({
  route,
}: ScreenProps<'CardDeviceForm'>): JSX.Element {
  const { deviceId, method } = route.params ?? {};
  const query = useCardDevices();
  if (!deviceId)
    return <DeviceForm method={cardOption.catch('terminal').parse(method)} />;

  const device = query.data?.devices.find(({ id }) => id === deviceId);
  if (device) return <DeviceForm method={device.method} device={device} />;
  return (
    <ModalScreen>
      <Loaded query={query}>
        {() => (
          <Group>
            <Notice title={i18n.t('This device was removed')} />
          </Group>
        )}
      </Loaded>
    </ModalScreen>
  );
}
