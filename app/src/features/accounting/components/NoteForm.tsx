import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { deleteNote, saveNote } from '@consign/domain/accounting/routes';
import { type NoteDraft, noteDraft } from '@consign/domain/accounting/schemas';
import { formatMonth } from '@consign/domain/time/format';

import { useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { Popup } from '@app/components/Modal/Popup';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';

export function NoteForm({
  draft,
  onClose,
}: {
  draft: NoteDraft;
  onClose: () => void;
}): JSX.Element {
  const form = useForm({
    resolver: zodResolver(noteDraft),
    defaultValues: draft,
  });
  const saving = useApiMutation(saveNote);
  const deleting = useApiMutation(deleteNote);
  const save = form.handleSubmit(body =>
    saving.mutateAsync({ body }).then(onClose),
  );

  async function askToDelete() {
    if (
      await confirm({
        title: 'Delete this note?',
        confirmLabel: 'Delete',
        destructive: true,
      })
    ) {
      await deleting
        .mutateAsync({ params: { id: draft.id } })
        .then(onClose, toastError);
    }
  }

  return (
    <Popup
      title={formatMonth(draft.period)}
      dirty={form.formState.isDirty}
      onSave={save}
      onClose={onClose}
    >
      <Group footer="It goes into the accountant’s file.">
        <TextField
          control={form.control}
          name="text"
          label="Note"
          multiline
          autoFocus
        />
      </Group>
      {draft.text !== '' && (
        <Group>
          <Row
            label="Delete note"
            tone="danger"
            busy={deleting.isPending}
            onPress={askToDelete}
          />
        </Group>
      )}
    </Popup>
  );
}
