import type { JSX } from 'react';
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';

import { Popup, type PopupProps } from './Popup';

interface Props<Values extends FieldValues, Output> extends Omit<
  PopupProps,
  'onSave'
> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Gets the checked values. The popup then closes, or shows what this throws. */
  onSubmit: (values: Output) => unknown;
}

/** A popup that holds one form. It asks before losing a draft, unless `dirty` is false. */
export function FormPopup<Values extends FieldValues, Output>({
  form,
  onSubmit,
  ...popup
}: Props<Values, Output>): JSX.Element {
  const { dirtyFields } = useFormState({ control: form.control });
  const save = form.handleSubmit(async values => {
    await onSubmit(values);
    popup.onClose();
  });
  return (
    <Popup
      enterSaves
      dirty={Object.keys(dirtyFields).length > 0}
      {...popup}
      onSave={save}
    />
  );
}
