import type { UseQueryResult } from '@tanstack/react-query';

import type { HeldLine } from '@consign/domain/police-register/schemas';

import type { NoticeProps } from '@app/components/Notice/Notice';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { i18n } from '@app/language/i18n';

import { readLine } from '../register-queries';

export const noSuchLine = (): NoticeProps => ({
  icon: 'policeRegister',
  message: i18n.t(
    'This line is not on this device. It may come with the next sync.',
  ),
});

export const useRegisterLine = (id: string): UseQueryResult<HeldLine | null> =>
  useLocalQuery(['register-line', id], db => readLine(db, id));
