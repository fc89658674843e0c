import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { isRefusal } from '@consign/domain/api/refusal';
import { closeRegister, listCloses } from '@consign/domain/drawer/routes';
import {
  type CloseRequest,
  closeRequest,
  type DrawerReport,
  type RegisterClose,
} from '@consign/domain/drawer/schemas';
import { shopDay } from '@consign/domain/time/shop-time';

import { errorMessage, FirstValuesStand, NotKnownYet } from '@app/api/errors';
import { useApi, useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { confirm, tell } from '@app/components/Dialog/dialogs';
import { toast } from '@app/components/Toast/toast';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { useAppDispatch, useAppStore } from '@app/store/hooks';

import { countChanged } from '../slice';

interface CloseForm {
  form: UseFormReturn<CloseRequest>;
  close: () => Promise<void>;
  closing: boolean;
  /** The close that ended the drawer while it was being counted here. */
  overtakenBy?: RegisterClose;
}

// Null, not undefined, or a field would fall back to what it first showed.
const blank = () => ({
  id: newId(),
  countedCash: null as unknown as number,
  floatLeft: null,
  count: [],
  note: '',
});

function countResult(countedCash: number, expected: number) {
  const values = {
    counted: i18n.money(countedCash),
    gap: i18n.money(Math.abs(countedCash - expected)),
  };
  if (countedCash === expected)
    return i18n.t('You counted {counted}, as expected.', values);
  return countedCash < expected
    ? i18n.t('You counted {counted}, so the drawer is {gap} short.', values)
    : i18n.t('You counted {counted}, so the drawer is {gap} over.', values);
}

const question = (
  countedCash: number,
  expected: number,
  unsettled: number,
) => ({
  title: i18n.t('Close the register?'),
  message: [
    countResult(countedCash, expected),
    i18n.t('A close cannot be changed.'),
    ...(unsettled ? [i18n.t('What is still to settle stays on Home.')] : []),
  ].join(' '),
  confirmLabel: i18n.t({
    id: 'Close register (verb)',
    message: 'Close register',
  }),
});

/** The form, kept on the device so that serving a customer or reloading loses no count. */
function useKeptForm() {
  const { timeZone } = useShop();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const [defaultValues] = useState(() => {
    const { draft } = store.getState().drawer;
    return draft?.day === shopDay(Date.now(), timeZone)
      ? draft.values
      : blank();
  });
  const form = useForm<CloseRequest>({
    resolver: zodResolver(closeRequest),
    defaultValues,
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const day = shopDay(Date.now(), timeZone);
          // A copy, since the store freezes what it is given.
          const copy = JSON.parse(JSON.stringify(values)) as CloseRequest;
          dispatch(countChanged(values.seq ? { day, values: copy } : null));
        },
      }),
    [form, dispatch, timeZone],
  );
  return form;
}

export function useCloseForm(
  report: DrawerReport | undefined,
  unsettledCount: number,
): CloseForm {
  const form = useKeptForm();
  const focused = useIsFocused();
  const [overtaken, setOvertaken] = useState(false);
  const [countedCash, seq] = useWatch({
    control: form.control,
    name: ['countedCash', 'seq'],
  });
  const latest = useApi(
    listCloses,
    { query: { limit: 1 } },
    { enabled: overtaken },
  );

  function finish({ id }: RegisterClose) {
    form.reset(blank());
    setOvertaken(false);
    if (focused) go('DayReport', { id });
    else toast(i18n.t('Register closed'));
  }
  const { mutateAsync, isPending } = useApiMutation(closeRegister, {
    onSavedLate: finish,
  });

  // A count belongs to the drawer that was open when it began.
  const openSeq = report?.seq;
  const started = Number.isInteger(countedCash);
  useEffect(() => {
    if (openSeq === undefined || isPending) return;
    if (seq !== undefined && seq < openSeq) {
      form.reset(blank());
      setOvertaken(true);
    } else if (started && seq === undefined) {
      form.setValue('seq', openSeq);
      setOvertaken(false);
    }
  }, [form, isPending, openSeq, seq, started]);

  const close = form.handleSubmit(async typed => {
    if (!report) return;
    const { expectedCash } = report;
    const asked = question(typed.countedCash, expectedCash, unsettledCount);
    if (!(await confirm(asked))) return;
    try {
      finish(await mutateAsync({ body: { ...typed, expectedCash } }));
    } catch (error) {
      // A banner tells of these.
      if (error instanceof NotKnownYet || isRefusal(error, 'already_closed'))
        return;
      await tell({
        title:
          error instanceof FirstValuesStand
            ? i18n.t('This count was not saved')
            : i18n.t('Not closed'),
        message: errorMessage(error),
      });
    }
  });

  const overtakenBy =
    overtaken && !latest.isFetching ? latest.data?.closes[0] : undefined;
  return { form, close, closing: isPending, overtakenBy };
}
