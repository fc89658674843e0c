import { type JSX, useState } from 'react';
import { useStore } from 'react-redux';

import { missingDetails } from '@consign/domain/police-register/lines';
import { checkRegister } from '@consign/domain/police-register/routes';
import type { HeldLine } from '@consign/domain/police-register/schemas';
import { descriptionIn } from '@consign/domain/police-register/words';
import { facts } from '@consign/domain/text/facts';
import { shopDay } from '@consign/domain/time/shop-time';

import { call } from '@app/api/client';
import { isUnreachable } from '@app/api/errors';
import { isOnline } from '@app/api/online';
import { Badge } from '@app/components/Badge/Badge';
import { tell } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { SearchField } from '@app/components/SearchField/SearchField';
import { toastError } from '@app/components/Toast/toast';
import { localDb } from '@app/db/current';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { useShop } from '@app/features/session/hooks/useSession';
import { RecordList } from '@app/features/sync/components/RecordList';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { RootState } from '@app/store/store';

import { ExportPopup } from '../components/ExportPopup';
import { staleNotice } from '../export-register';
import {
  allLines,
  checkHeldChain,
  indexLines,
  linesMatching,
} from '../register-queries';

/** The server's answer, or null if it cannot be reached. */
const checkOnServer = () =>
  call(checkRegister, undefined, { timeoutMs: 120_000 }).catch(error => {
    if (isUnreachable(error)) return null;
    throw error;
  });

/** `stale` says what the device's own copy may lack. */
async function checkChain(stale: string) {
  const onServer = isOnline() ? await checkOnServer() : null;
  const { entries: count, brokenAt } =
    onServer ?? (await checkHeldChain(await localDb()));
  if (brokenAt !== null) {
    return {
      title: i18n.t('Line {seq} was changed or removed', { seq: brokenAt }),
      message: onServer
        ? i18n.t(
            'The chain is broken on the server. Tell whoever runs your server, and keep your earlier exports.',
          )
        : i18n.t(
            'The chain is broken on this device. Tell whoever runs your server, and keep your earlier exports.',
          ),
    };
  }
  return onServer
    ? {
        title: i18n.t('The register is intact'),
        message: i18n.t(
          '{count, plural, one {# numbered line} other {# numbered lines}} checked on the server. None was changed or removed.',
          { count },
        ),
      }
    : {
        title: i18n.t('Only this device’s copy was checked'),
        message: i18n.t(
          '{count, plural, one {# numbered line} other {# numbered lines}} checked on this device. None was changed. {stale}',
          { count, stale },
        ),
      };
}

export function PoliceRegisterScreen(): JSX.Element {
  const [exporting, setExporting] = useState(false);
  const [checking, setChecking] = useState(false);
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  const { timeZone } = useShop();
  const store = useStore<RootState>();
  const indexed = useLocalQuery(['lines-indexed'], indexLines, {
    enabled: text !== '',
  });

  async function check() {
    const { syncedAt } = store.getState().sync;
    setChecking(true);
    await checkChain(syncedAt ? staleNotice(i18n, syncedAt, timeZone) : '')
      .finally(() => setChecking(false))
      .then(tell, toastError);
  }
  return (
    <Screen
      scroll={false}
      top={
        <SearchField
          label={i18n.t('Search the register')}
          value={typed}
          onChangeText={setTyped}
        />
      }
    >
      <RecordList<HeldLine>
        source={
          text && indexed.data ? linesMatching(text, indexed.data) : allLines
        }
        caption={count =>
          i18n.t('{count, plural, one {# line} other {# lines}}', { count })
        }
        header={
          !text && (
            <Group
              footer={i18n.t(
                'The legal log of second-hand goods. It fills in by itself, and a saved line can never be edited.',
              )}
            >
              <Row
                tone="tint"
                icon="export"
                label={i18n.t('Export')}
                onPress={() => setExporting(true)}
              />
              <Row
                tone="tint"
                icon="verified"
                label={i18n.t('Check that nothing was changed')}
                busy={checking}
                onPress={check}
              />
            </Group>
          )
        }
        empty={
          text
            ? {
                icon: 'find',
                message: i18n.t(
                  'No line matches. Try a number, a SKU, a name or fewer letters.',
                ),
              }
            : {
                icon: 'policeRegister',
                message: i18n.t(
                  'The first line is written when a piece enters stock.',
                ),
                action: {
                  label: i18n.t('Add a piece'),
                  onPress: () => go('ItemForm'),
                },
              }
        }
        renderRecord={line => <LineRow line={line} />}
      />
      {exporting && <ExportPopup onClose={() => setExporting(false)} />}
    </Screen>
  );
}

function LineRow({ line }: { line: HeldLine }) {
  const { timeZone } = useShop();
  const detail = facts(
    line.seq
      ? i18n.t('No. {seq}', { seq: line.seq })
      : i18n.t('Not numbered yet'),
    i18n.day(shopDay(line.enteredAt, timeZone)),
    line.correctsId &&
      i18n.t({ id: 'Correction (register)', message: 'Correction' }),
    line.seller.company || line.seller.name,
  );
  const incomplete = missingDetails(line).length > 0 && (
    <Badge
      label={i18n.t({ id: 'Incomplete (line)', message: 'Incomplete' })}
      tone="warning"
    />
  );
  return (
    <Row
      label={descriptionIn(i18n, line.description)}
      detail={detail}
      trailing={
        line.correction ? (
          <Badge
            label={i18n.t({ id: 'Corrected (line)', message: 'Corrected' })}
          />
        ) : (
          incomplete
        )
      }
      onPress={() => go('RegisterLine', { id: line.id })}
    />
  );
}
