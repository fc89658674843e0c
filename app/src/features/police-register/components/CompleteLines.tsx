import { type JSX, useRef } from 'react';

import type { Language } from '@consign/domain/language/language';
import { completionNote } from '@consign/domain/police-register/words';

import { newId } from '@app/api/ids';
import { Banner } from '@app/components/Banner/Banner';
import { toast, toastError } from '@app/components/Toast/toast';
import { localDb } from '@app/db/current';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { saveCorrections } from '@app/db/writes';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n, loadTranslator } from '@app/language/i18n';

import { completionsFor } from '../consignor-lines';

async function complete(consignorId: string, language: Language) {
  const note = completionNote(await loadTranslator(language));
  const fixes = await completionsFor(await localDb(), consignorId);
  await saveCorrections(fixes.map(fix => ({ ...fix, id: newId(), note })));
  toast(
    i18n.t(
      '{count, plural, one {# line completed} other {# lines completed}}',
      { count: fixes.length },
    ),
  );
}

/** Offers to correct, in one step, the lines that were written before a consignor's details were known. */
export function CompleteLines({
  consignorId,
}: {
  consignorId: string;
}): JSX.Element | null {
  const { language } = useShop();
  const busy = useRef(false);
  const count = useLocalQuery(
    ['lines-to-complete', consignorId],
    async db => (await completionsFor(db, consignorId)).length,
  ).data;
  if (!count) return null;

  async function onPress() {
    if (busy.current) return;
    busy.current = true;
    await complete(consignorId, language).catch(toastError);
    busy.current = false;
  }
  return (
    <Banner
      icon="policeRegister"
      message={i18n.t(
        '{count, plural, one {# police register line lacks details that the consignor’s record now has.} other {# police register lines lack details that the consignor’s record now has.}}',
        { count },
      )}
      action={{ label: i18n.t('Complete all'), onPress }}
    />
  );
}
