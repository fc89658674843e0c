import { type JSX, useState } from 'react';
import { Platform } from 'react-native';

import { health } from '@consign/domain/accounts/routes';

import { call, currentConnection } from '@app/api/client';
import { Group } from '@app/components/Group/Group';
import { TextRow } from '@app/components/Input/TextRow';
import { allowLocalNetwork } from '@app/device/local-network';
import { i18n } from '@app/language/i18n';

import { serverAddress } from '../server-address';
import { setServer } from '../session';

interface ServerField {
  field: JSX.Element | null;
  /** Points the app at the address typed. False, with an error shown, if it is wrong. */
  apply: () => Promise<boolean>;
}

/** A phone is asked where its server is. The web app knows: it came from there. */
export function useServerField(): ServerField {
  const [typed, setTyped] = useState(currentConnection().server);
  const [error, setError] = useState<string>();
  if (Platform.OS === 'web') return { field: null, apply: async () => true };

  return {
    field: (
      <Group
        footer={i18n.t('The address at which your shop opens in a browser.')}
      >
        <TextRow
          label={i18n.t('Server')}
          kind="url"
          placeholder="till.example.com"
          value={typed}
          onChange={setTyped}
          error={error}
        />
      </Group>
    ),
    async apply() {
      const address = serverAddress.safeParse(typed);
      setError(address.error?.issues[0]?.message);
      if (!address.success) return false;
      await setServer(address.data);
      // A server that does not answer may be on the shop's own network.
      await call(health, {}, { timeoutMs: 3000 }).catch(allowLocalNetwork);
      return true;
    },
  };
}
