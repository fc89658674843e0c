import type { JSX } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { usesBlank } from '@consign/domain/card-devices/hand-off';

import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { i18n } from '@app/language/i18n';

import type { DeviceDraft, DeviceValues } from '../device-form';

interface Props {
  control: Control<DeviceDraft, unknown, DeviceValues>;
}

export function HandOffFields({ control }: Props): JSX.Element {
  const { line, key } = useWatch({ control, name: 'handOff' });
  return (
    <Group
      caption={i18n.t('Your payment app')}
      footer={i18n.t(
        'Each app’s line is in the card payments guide, docs/card-payments.md in the Consign Till folder. It also says where to get your key.',
      )}
    >
      <TextField
        control={control}
        name="handOff.line"
        kind="url"
        multiline
        label={i18n.t('Set-up line')}
        placeholder={i18n.t('Paste it here')}
      />
      {(usesBlank(line, 'key') || key !== '') && (
        <TextField
          control={control}
          name="handOff.key"
          kind="url"
          label={i18n.t('Your key')}
          hint={i18n.t('From your account with the provider.')}
        />
      )}
    </Group>
  );
}
