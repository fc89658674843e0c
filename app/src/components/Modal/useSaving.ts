import { type RefObject, useRef, useState } from 'react';

import { i18n } from '@app/language/i18n';

import { useOwnUnansweredWrites } from '../Banner/UnansweredWrites';
import { confirm } from '../Dialog/dialogs';

interface Saving {
  save?: () => Promise<void>;
  saving: boolean;
  /** True from the very press, before the next render. */
  running: RefObject<boolean>;
  failure: unknown;
  /** Its reply was lost, so "not saved" may be untrue of the draft. */
  maybeSaved: boolean;
}

/** Runs a modal's save once at a time, and keeps what it throws. */
export function useSaving(onSave?: () => unknown): Saving {
  const running = useRef(false);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const maybeSaved = useOwnUnansweredWrites().some(
    ({ state }) => state !== 'not_saved',
  );
  async function save() {
    if (running.current) return;
    running.current = true;
    setSaving(true);
    setFailure(undefined);
    try {
      await onSave?.();
    } catch (error) {
      setFailure(error);
    } finally {
      running.current = false;
      setSaving(false);
    }
  }
  return { save: onSave && save, saving, running, failure, maybeSaved };
}

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t('Discard changes?'),
    message: i18n.t('What you entered has not been saved.'),
    confirmLabel: i18n.t('Discard'),
    cancelLabel: i18n.t('Keep editing'),
    destructive: true,
  });
