import { type JSX, useState } from 'react';

import { missingDetails } from '@consign/domain/police-register/lines';
import { checkRegister } from '@consign/domain/police-register/routes';
import type { HeldLine } from '@consign/domain/police-register/schemas';
import { facts } from '@consign/domain/text/facts';
import { counted } from '@consign/domain/text/words';
import { formatDay } from '@consign/domain/time/format';
import { shopDay } from '@consign/domain/time/shop-time';

import { call } from '@app/api/client';
import { isUnreachable } from '@app/api/errors';
import { isOnline } from '@app/api/online';
import { Badge } from '@app/components/Badge/Badge';
import { tell } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { localDb } from '@app/db/current';
import { useShop } from '@app/features/session/hooks/useSession';
import { RecordList } from '@app/features/sync/components/RecordList';
import { go } from '@app/navigation/navigate';

import { ExportPopup } from '../components/ExportPopup';
import { allLines, checkHeldChain } from '../register-queries';

/** The server's answer, or null if it cannot be reached. */
const checkOnServer = () =>
  call(checkRegister, undefined, { timeoutMs: 120_000 }).catch(error => {
    if (isUnreachable(error)) return null;
    throw error;
  });

async function checkChain() {
  const onServer = isOnline() ? await checkOnServer() : null;
  const { entries, brokenAt } =
    onServer ?? (await checkHeldChain(await localDb()));
  const where = onServer ? 'on the server' : 'on this device';
  return brokenAt === null
    ? {
        title: 'The register is intact',
        message: `${counted(entries, 'numbered line')} checked ${where}. None was changed or removed.`,
      }
    : {
        title: `Line ${brokenAt} was changed or removed`,
        message: `The chain is broken ${where}. Tell whoever runs your server, and keep your earlier exports.`,
      };
}

export function PoliceRegisterScreen(): JSX.Element {
  const [exporting, setExporting] = useState(false);
  const [checking, setChecking] = useState(false);

  async function check() {
    setChecking(true);
    await checkChain()
      .finally(() => setChecking(false))
      .then(tell, toastError);
  }
  return (
    <Screen scroll={false}>
      <RecordList<HeldLine>
        source={allLines}
        caption={count => counted(count, 'line')}
        header={
          <Group footer="The legal log of second-hand goods. It fills in by itself, and a saved line can never be edited.">
            <Row
              tone="tint"
              icon="export"
              label="Export"
              onPress={() => setExporting(true)}
            />
            <Row
              tone="tint"
              icon="verified"
              label="Check that nothing was changed"
              busy={checking}
              onPress={check}
            />
          </Group>
        }
        empty={{
          icon: 'policeRegister',
          message: 'The first line is written when a piece enters stock.',
          action: { label: 'Add a piece', onPress: () => go('ItemForm') },
        }}
        renderRecord={line => <LineRow line={line} />}
      />
      {exporting && <ExportPopup onClose={() => setExporting(false)} />}
    </Screen>
  );
}

function LineRow({ line }: { line: HeldLine }) {
  const { timeZone } = useShop();
  const detail = facts(
    line.seq ? `No. ${line.seq}` : 'Not numbered yet',
    formatDay(shopDay(line.enteredAt, timeZone)),
    line.correctsId && 'Correction',
    line.seller.name,
  );
  const incomplete = missingDetails(line).length > 0 && (
    <Badge label="Incomplete" tone="warning" />
  );
  return (
    <Row
      label={line.description}
      detail={detail}
      trailing={line.correction ? <Badge label="Corrected" /> : incomplete}
      onPress={() => go('RegisterLine', { id: line.id })}
    />
  );
}
