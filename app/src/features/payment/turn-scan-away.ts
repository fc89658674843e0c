import { explain } from '@consign/domain/language/reason';
import { tillReasons } from '@consign/domain/till/reasons';
import { shownCode } from '@consign/domain/till/scanner';

import { toast } from '@app/components/Toast/toast';
import { haptic } from '@app/device/haptics';
import { i18n } from '@app/language/i18n';
import type { AppThunk } from '@app/store/store';

import { scanTurnedAway } from './slice';

/** A scan changes nothing during a payment. The cashier is told now, and again at the till. */
export const turnScanAway =
  (readings: string[]): AppThunk =>
  dispatch => {
    const reason = tillReasons.scannedDuringPayment({
      code: shownCode(readings),
    });
    haptic('error');
    toast(explain(i18n, reason), { failed: true });
    dispatch(scanTurnedAway({ readings, reason }));
  };
