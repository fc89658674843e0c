import type { JSX } from 'react';
import { type Control, useFormState } from 'react-hook-form';

import {
  NumberField,
  SwitchField,
  TextField,
} from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { Fold } from '@app/components/Row/Fold';

import type { DeviceDraft, DeviceValues } from '../device-form';

interface Props {
  control: Control<DeviceDraft, unknown, DeviceValues>;
}

export function NetworkFields({ control }: Props): JSX.Element {
  const { errors } = useFormState({ control });
  return (
    <Group
      caption="Where it is on your network"
      footer="Ask your provider to switch on the till link (“Caisse-AP” or “Concert v3”, over IP) and to give the device a fixed address."
    >
      <TextField
        control={control}
        name="host"
        label="IP address"
        kind="url"
        placeholder="For example 192.168.1.50"
        hint="Four numbers with dots, shown in the device’s network or Wi-Fi menu."
      />
      <Fold
        label="If your provider gave other settings"
        open={Boolean(errors.port ?? errors.tillNumber)}
      >
        <NumberField
          control={control}
          name="port"
          label="Port"
          hint="Nearly always 8888."
        />
        <NumberField control={control} name="tillNumber" label="Till number" />
        <SwitchField
          control={control}
          name="lineEnding"
          label="End each request with a line break"
          detail="Try this if the test works but no amount appears."
        />
      </Fold>
    </Group>
  );
}
