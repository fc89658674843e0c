import type { JSX } from 'react';

import { useMutation } from '@tanstack/react-query';

import { checkJournal } from '@consign/domain/journal/routes';
import type { JournalCheck } from '@consign/domain/journal/schemas';
import { checkRegister } from '@consign/domain/police-register/routes';

import { call } from '@app/api/client';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { i18n } from '@app/language/i18n';

/** Years of entries take a while to hash again. */
const patient = { timeoutMs: 120_000 };

function Verdict({ label, check }: { label: string; check: JournalCheck }) {
  const { entries: count, brokenAt, backdatedAt } = check;
  if (brokenAt !== null) {
    return (
      <Row
        label={label}
        detail={i18n.t(
          'Entry {entry} was changed or removed. Tell whoever runs the server.',
          { entry: brokenAt },
        )}
        value={i18n.t('Altered')}
        valueTone="danger"
      />
    );
  }
  if (backdatedAt) {
    return (
      <Row
        label={label}
        detail={i18n.t(
          'Nothing was altered, but entry {entry} is dated before the one that it follows: the server’s clock was wrong.',
          { entry: backdatedAt },
        )}
        value={i18n.t('Out of order')}
        valueTone="warning"
      />
    );
  }
  return (
    <Row
      label={label}
      detail={i18n.t(
        '{count, plural, one {# entry checked} other {# entries checked}}',
        { count },
      )}
      value={i18n.t('Intact')}
      valueTone="success"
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
        label={i18n.t('Check that nothing was altered')}
        tone="tint"
        busy={isPending}
        onPress={() => mutate()}
      />
      {data && (
        <>
          <Verdict label={i18n.t('Sales journal')} check={data[0]} />
          <Verdict label={i18n.t('Police register')} check={data[1]} />
        </>
      )}
    </Group>
  );
}
