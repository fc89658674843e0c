import { errorMessage } from '@app/api/errors';
import { toast } from '@app/components/Toast/toast';
import { i18n } from '@app/language/i18n';
import type { AppThunk } from '@app/store/store';

import { openDrawer } from './printing';
import { tillPrinter } from './slice';

/** Does nothing unless this till's printer has a drawer. */
export const openCashDrawer = (): AppThunk => (_, getState) => {
  const printer = tillPrinter(getState());
  if (printer.via === 'system' || !printer.opensDrawer) return;
  openDrawer(printer).catch((error: unknown) =>
    toast(
      i18n.t('The drawer did not open. {why}', { why: errorMessage(error) }),
      { failed: true },
    ),
  );
};
