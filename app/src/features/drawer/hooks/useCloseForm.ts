import { useForm, type UseFormReturn } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { closeRegister } from '@consign/domain/drawer/routes';
import {
  type CloseRequest,
  closeRequest,
  type DrawerReport,
} from '@consign/domain/drawer/schemas';
import { formatMoney } from '@consign/domain/money/format';

import { errorMessage } from '@app/api/errors';
import { useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { confirm, tell } from '@app/components/Dialog/dialogs';
import { go } from '@app/navigation/navigate';

import { shownDifference } from '../wording';

interface CloseForm {
  form: UseFormReturn<CloseRequest>;
  close: () => Promise<void>;
  closing: boolean;
}

const blank = () => ({ id: newId(), count: [], note: '' });

function question(countedCash: number, expected: number, unsettled: number) {
  const { value } = shownDifference(countedCash - expected);
  const result =
    countedCash === expected ? 'as expected' : `so the drawer is ${value}`;
  const left = unsettled ? ' What is still to settle stays on Home.' : '';
  return {
    title: 'Close the register?',
    message: `You counted ${formatMoney(countedCash)}, ${result}. A close cannot be changed.${left}`,
    confirmLabel: 'Close register',
  };
}

export function useCloseForm(
  report: DrawerReport | undefined,
  unsettledCount: number,
): CloseForm {
  const { mutateAsync, isPending } = useApiMutation(closeRegister);
  const form = useForm<CloseRequest>({
    resolver: zodResolver(closeRequest),
    defaultValues: blank(),
  });

  const close = form.handleSubmit(async typed => {
    if (!report) return;
    const { expectedCash } = report;
    const asked = question(typed.countedCash, expectedCash, unsettledCount);
    if (!(await confirm(asked))) return;
    try {
      const { id } = await mutateAsync({ body: { ...typed, expectedCash } });
      form.reset(blank());
      go('DayReport', { id });
    } catch (error) {
      await tell({ title: 'Not closed', message: errorMessage(error) });
    }
  });

  return { form, close, closing: isPending };
}
