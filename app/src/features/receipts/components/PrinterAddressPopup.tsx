import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { deviceSettings } from '@consign/domain/card-devices/schemas';

import { NumberField, TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { i18n } from '@app/language/i18n';

const printerAddress = z.object({
  host: deviceSettings.shape.host.min(
    1,
    /* i18n */ 'Enter an address such as 192.168.1.60',
  ),
  port: deviceSettings.shape.port,
});
type Address = z.infer<typeof printerAddress>;

interface Props {
  address: Address;
  onSave: (address: Address) => void;
  onClose: () => void;
}

export function PrinterAddressPopup({
  address,
  onSave,
  onClose,
}: Props): JSX.Element {
  const form = useForm({
    resolver: zodResolver(printerAddress),
    defaultValues: { host: address.host, port: address.port },
  });
  return (
    <FormPopup
      form={form}
      title={i18n.t('Network printer')}
      onClose={onClose}
      onSubmit={onSave}
    >
      <Group
        footer={i18n.t(
          'Most printers print their address when you switch them on while holding Feed. The port is nearly always 9100.',
        )}
      >
        <TextField
          control={form.control}
          name="host"
          label={i18n.t('Printer’s address')}
          kind="url"
          placeholder="192.168.1.60"
          autoFocus
        />
        <NumberField
          control={form.control}
          name="port"
          label={i18n.t('Port')}
        />
      </Group>
    </FormPopup>
  );
}
