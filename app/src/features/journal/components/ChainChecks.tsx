import type { JSX } from 'react';

import { useMutation } from '@tanstack/react-query';

import type { ChainCheck } from '@consign/domain/chain/schemas';
import { checkJournal } from '@consign/domain/journal/routes';
import { checkRegister } from '@consign/domain/police-register/routes';
import { counted } from '@consign/domain/text/words';

import { call } from '@app/api/client';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';

/** Years of entries take a while to hash again. */
const patient = { timeoutMs: 120_000 };

function Verdict({ label, check }: { label: string; check: ChainCheck }) {
  const whole = check.brokenAt === null;
  return (
    <Row
      label={label}
      detail={
        whole
          ? `${counted(check.entries, 'entry', 'entries')} checked`
          : `Entry ${check.brokenAt} was changed or removed. Tell whoever runs the server.`
      }
      value={whole ? 'Intact' : 'Altered'}
      valueTone={whole ? 'success' : 'danger'}
    />
  );
}

export function ChainChecks(): JSX.Element {
  const { mutate, data, isPending } = useMutation({
    mutationFn: () =>
      Promise.all([
        call(checkJournal, {}, patient),
        call(checkRegister, {}, patient),
      ]),
    onError: toastError,
  });
  return (
    <Group>
      <Row
        icon="verified"
        label="Check that nothing was altered"
        tone="tint"
        busy={isPending}
        onPress={() => mutate()}
      />
      {data && (
        <>
          <Verdict label="Sales journal" check={data[0]} />
          <Verdict label="Police register" check={data[1]} />
        </>
      )}
    </Group>
  );
}
