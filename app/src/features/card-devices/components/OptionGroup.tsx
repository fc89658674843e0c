import type { JSX } from 'react';

import {
  type CardOption,
  cardOptionName,
  TYPED_LINK,
} from '@consign/domain/card-devices/links';
import type { CardDevice } from '@consign/domain/card-devices/schemas';

import { Group } from '@app/components/Group/Group';
import { PickerRow } from '@app/components/Picker/PickerRow';
import { Row } from '@app/components/Row/Row';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { useAppDispatch } from '@app/store/hooks';

import { useTillDevice } from '../hooks/useCardDevices';
import { deviceChosen } from '../slice';
import { devicesToChooseFrom } from '../till-device';
import { deviceStatus, linkWording, optionWording } from '../wording';

const COLORS = { tap: 'blue', terminal: 'green', reader: 'orange' } as const;

const NO_DEVICE = 'none';

interface Props {
  option: CardOption;
  devices: CardDevice[];
}

/** One card option: its devices, and which of them this till uses. */
export function OptionGroup({ option, devices }: Props): JSX.Element {
  const dispatch = useAppDispatch();
  const { isOwner } = useSession();
  const used = useTillDevice(option);
  const usable = devicesToChooseFrom(devices, option);
  return (
    <Group
      caption={cardOptionName(i18n, option)}
      footer={optionWording(option).about}
    >
      {devices
        .filter(device => device.method === option)
        .map(device => (
          <Row
            key={device.id}
            label={device.name}
            detail={linkWording(device.link).label}
            icon={option}
            iconColor={COLORS[option]}
            {...deviceStatus(device)}
            onPress={() => go('CardDevice', { id: device.id })}
          />
        ))}
      {usable.length === 0 ? (
        <Row
          label={i18n.t('On this till')}
          value={linkWording(TYPED_LINK).label}
        />
      ) : (
        <PickerRow
          label={i18n.t('On this till')}
          options={[
            ...usable.map(({ id, name, link }) => ({
              value: id,
              label: name,
              detail: linkWording(link).label,
            })),
            { value: NO_DEVICE, label: i18n.t('No device') },
          ]}
          value={used === 'undecided' ? null : (used?.id ?? NO_DEVICE)}
          onChange={id =>
            dispatch(deviceChosen({ option, id: id === NO_DEVICE ? null : id }))
          }
        />
      )}
      {isOwner && (
        <Row
          label={optionWording(option).add}
          tone="tint"
          onPress={() => go('CardDeviceForm', { method: option })}
        />
      )}
    </Group>
  );
}
