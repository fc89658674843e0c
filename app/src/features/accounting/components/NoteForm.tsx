import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { deleteNote, saveNote } from '@consign/domain/accounting/routes';
import { type NoteDraft, noteDraft } from '@consign/domain/accounting/schemas';

import { useApiMutation } from '@app/api/hooks';
import { confirm } from '@app/components/Dialog/dialogs';
import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { i18n } from '@app/language/i18n';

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

  async function askToDelete() {
    if (
      await confirm({
        title: i18n.t('Delete this note?'),
        confirmLabel: i18n.t('Delete'),
        destructive: true,
      })
    ) {
      await deleting
        .mutateAsync({ params: { id: draft.id } })
        .then(onClose, toastError);
    }
  }

  return (
    <FormPopup
      title={i18n.month(draft.period)}
      form={form}
      onSubmit={body => saving.mutateAsync({ body })}
      onClose={onClose}
    >
      <Group footer={i18n.t('It goes into the accountant’s file.')}>
        <TextField
          control={form.control}
          name="text"
          label={i18n.t('Note')}
          multiline
          autoFocus
        />
      </Group>
      {draft.text !== '' && (
        <Group>
          <Row
            label={i18n.t('Delete note')}
            tone="danger"
            busy={deleting.isPending}
            onPress={askToDelete}
          />
        </Group>
      )}
    </FormPopup>
  );
}
