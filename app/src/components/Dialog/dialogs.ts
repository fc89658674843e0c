import { i18n } from '@app/language/i18n';

import { createShared } from '../KitProvider/shared-value';

interface Wording {
  title: string;
  message?: string;
}

export interface Choice<Value> {
  value: Value;
  label: string;
  kind?: 'primary' | 'secondary' | 'danger';
}

export interface OpenDialog extends Wording {
  id: number;
  choices: Choice<unknown>[];
  cancelLabel: string;
  /** With the place of the choice, or null when dismissed. */
  answer: (place: number | null) => void;
}

/** The first is on screen; the others wait their turn. */
export const openDialogs = createShared<OpenDialog[]>([]);
let lastId = 0;

/** Asks for one of several actions. Resolves to null when dismissed. */
export function choose<const Value>(
  question: Wording & { choices: Choice<Value>[]; cancelLabel?: string },
): Promise<Value | null> {
  return new Promise(resolve => {
    const dialog: OpenDialog = {
      ...question,
      id: ++lastId,
      cancelLabel: question.cancelLabel ?? i18n.t('Cancel'),
      answer(place) {
        openDialogs.set(openDialogs.get().filter(other => other !== dialog));
        resolve(
          place === null ? null : (question.choices[place]?.value ?? null),
        );
      },
    };
    openDialogs.set([...openDialogs.get(), dialog]);
  });
}

export async function confirm({
  confirmLabel,
  destructive,
  ...wording
}: Wording & {
  /** The verb of what happens, never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}): Promise<boolean> {
  const kind = destructive ? 'danger' : 'primary';
  const choices: Choice<true>[] = [{ value: true, label: confirmLabel, kind }];
  return (await choose({ ...wording, choices })) === true;
}

export async function tell(wording: Wording): Promise<void> {
  await choose({ ...wording, choices: [], cancelLabel: i18n.t('OK') });
}
