import type { JSX } from 'react';

import { cardOption } from '@consign/domain/card-devices/links';

import { Banner } from '@app/components/Banner/Banner';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Screen } from '@app/components/Screen/Screen';
import { i18n } from '@app/language/i18n';

import { OptionGroup } from '../components/OptionGroup';
import { useCardDevices } from '../hooks/useCardDevices';

export function CardDevicesScreen(): JSX.Element {
  const query = useCardDevices(5000);
  return (
    <Screen>
      <Loaded query={query}>
        {({ devices }) => (
          <>
            {devices.length === 0 && (
              <Banner
                tone="tint"
                icon="info"
                message={i18n.t(
                  'You can already take cards: the till shows the amount, and you type it on your own device. Add a device to have amounts sent to it, or to record its fee.',
                )}
              />
            )}
            {cardOption.options.map(option => (
              <OptionGroup key={option} option={option} devices={devices} />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
