import { type JSX, useState } from 'react';

import { listNotes } from '@consign/domain/accounting/routes';
import type { NoteDraft } from '@consign/domain/accounting/schemas';

import { isUnreachable } from '@app/api/errors';
import { useApi } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';

import { NoteForm } from './NoteForm';

/** A period's notes. A new one is filed under `month`. */
export function NotesGroup({
  period,
  month,
}: {
  period: string;
  month: string;
}): JSX.Element | null {
  const list = useApi(listNotes, { query: { period } });
  const [draft, setDraft] = useState<NoteDraft | null>(null);
  // The figures above already say that there is no connection.
  if (!list.data && isUnreachable(list.error)) return null;
  return (
    <>
      <Loaded query={list}>
        {({ notes }) => (
          <Group caption={i18n.t('Notes to the accountant')}>
            {notes.map(note => (
              <Row
                key={note.id}
                label={note.text}
                detail={i18n.month(note.period)}
                onPress={() => setDraft(note)}
              />
            ))}
            <Row
              label={i18n.t('Add a note')}
              tone="tint"
              onPress={() => setDraft({ id: newId(), period: month, text: '' })}
            />
          </Group>
        )}
      </Loaded>
      {draft && <NoteForm draft={draft} onClose={() => setDraft(null)} />}
    </>
  );
}
