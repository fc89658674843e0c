import type { JSX } from 'react';
import { type Control, useFormState } from 'react-hook-form';

import {
  NumberField,
  SwitchField,
  TextField,
} from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { Fold } from '@app/components/Row/Fold';
import { i18n } from '@app/language/i18n';

import type { DeviceDraft, DeviceValues } from '../device-form';

interface Props {
  control: Control<DeviceDraft, unknown, DeviceValues>;
}

export function NetworkFields({ control }: Props): JSX.Element {
  const { errors } = useFormState({ control });
  return (
    <Group
      caption={i18n.t('Where it is on your network')}
      footer={i18n.t(
        'Ask your provider to switch on the till link (“Caisse-AP” or “Concert v3”, over IP) and to give the device a fixed address.',
      )}
    >
      <TextField
        control={control}
        name="host"
        label={i18n.t('IP address')}
        kind="url"
        placeholder={i18n.t('For example 192.168.1.50')}
        hint={i18n.t(
          'Four numbers with dots, shown in the device’s network or Wi-Fi menu.',
        )}
      />
      <Fold
        label={i18n.t('If your provider gave other settings')}
        open={Boolean(errors.port ?? errors.tillNumber)}
      >
        <NumberField
          control={control}
          name="port"
          label={i18n.t('Port')}
          hint={i18n.t('Nearly always 8888.')}
        />
        <NumberField
          control={control}
          name="tillNumber"
          label={i18n.t('Till number')}
        />
        <SwitchField
          control={control}
          name="lineEnding"
          label={i18n.t('End each request with a line break')}
          detail={i18n.t('Try this if the test works but no amount appears.')}
        />
      </Fold>
    </Group>
  );
}
