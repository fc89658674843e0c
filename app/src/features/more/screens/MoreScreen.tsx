import type { JSX } from 'react';

import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { useShop } from '@app/features/session/hooks/useSession';
import { useSyncStatus } from '@app/features/sync/hooks/useSyncStatus';
import { i18n } from '@app/language/i18n';
import { isTab, menu } from '@app/navigation/menu';
import { go } from '@app/navigation/navigate';

export function MoreScreen(): JSX.Element {
  const shop = useShop();
  const sync = useSyncStatus();
  return (
    <Screen>
      {menu.map((group, place) => (
        <Group key={place} caption={place === 0 ? shop.name : undefined}>
          {group
            .filter(entry => !isTab(entry.name))
            .map(({ name, label, icon, color }) => (
              <Row
                key={name}
                label={label()}
                icon={icon}
                iconColor={color}
                onPress={() => go(name)}
              />
            ))}
        </Group>
      ))}
      <Group>
        <Row
          label={i18n.t('Sync')}
          icon="synced"
          iconColor="grey"
          value={sync.word}
          valueTone={sync.kind === 'attention' ? 'danger' : undefined}
          onPress={() => go('Sync')}
        />
      </Group>
    </Screen>
  );
}
