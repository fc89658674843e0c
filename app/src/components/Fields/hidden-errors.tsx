import {
  createContext,
  type JSX,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { fieldMessage } from '@consign/domain/api/field-errors';

import { i18n } from '@app/language/i18n';

import { Banner } from '../Banner/Banner';

/** What a card learns from the fields inside it. */
interface FormWatch {
  addField(control: Control, name: string, label: string): void;
  countShownErrors(change: 1 | -1): void;
}

export const FormWatchContext = createContext<FormWatch | null>(null);

export function useWatchedField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: string,
  label: string,
): void {
  const watch = useContext(FormWatchContext);
  useLayoutEffect(
    () => watch?.addField(control as unknown as Control, name, label),
    [watch, control, name, label],
  );
}

export function useWatchedError(shown: boolean): void {
  const watch = useContext(FormWatchContext);
  useLayoutEffect(() => {
    if (!shown) return;
    watch?.countShownErrors(1);
    return () => watch?.countShownErrors(-1);
  }, [watch, shown]);
}

function firstError(
  errors: unknown,
  path: string[] = [],
): { name: string; message: string } | undefined {
  if (typeof errors !== 'object' || errors === null) return undefined;
  if ('message' in errors && typeof errors.message === 'string')
    return { name: path.join('.'), message: errors.message };
  return Object.entries(errors)
    .filter(([key]) => key !== 'ref')
    .map(([key, inner]) => firstError(inner, [...path, key]))
    .find(Boolean);
}

function HiddenError(props: {
  control: Control;
  labels: Map<string, string>;
  anyShown: boolean;
}): JSX.Element | null {
  const error = firstError(useFormState({ control: props.control }).errors);
  if (!error || props.anyShown) return null;
  const problem = fieldMessage(i18n, error.message);
  const label = props.labels.get(error.name);
  return (
    <Banner
      flush
      tone="danger"
      message={
        label
          ? i18n.t('Check “{label}”, which is hidden now: {problem}', {
              label,
              problem,
            })
          : problem
      }
    />
  );
}

/** Gives a banner for a form that is refused while none of its errors is in sight. */
export function useHiddenErrors(): {
  watch: FormWatch;
  banner: JSX.Element | null;
} {
  const [control, setControl] = useState<Control | null>(null);
  const [shown, setShown] = useState(0);
  const [labels] = useState(() => new Map<string, string>());
  const watch = useMemo<FormWatch>(
    () => ({
      addField(ofForm, name, label) {
        labels.set(name, label);
        setControl(ofForm);
      },
      countShownErrors: change => setShown(count => count + change),
    }),
    [labels],
  );
  return {
    watch,
    banner: control && (
      <HiddenError control={control} labels={labels} anyShown={shown > 0} />
    ),
  };
}
