import { type JSX, useEffect } from 'react';

import type { ScreenProps } from '@app/navigation/params';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { SaleStage } from '../components/SaleStage';
import { UnsavedStage } from '../components/UnsavedStage';
import { useSale } from '../hooks/useSale';
import { refusalChanged } from '../slice';

/** Any sale's payment, refund or money to return, from any till. */
export function PaymentScreen({ route }: ScreenProps<'Payment'>): JSX.Element {
  const { saleId } = route.params;
  const dispatch = useAppDispatch();
  const { sale, problem } = useSale(saleId);
  const lost = useAppSelector(({ payment: { phase, write } }) =>
    phase === 'retrying' && write?.saleId === saleId ? write : null,
  );
  useEffect(() => () => void dispatch(refusalChanged(null)), [dispatch]);

  return sale && !lost ? (
    <SaleStage key={saleId} sale={sale} />
  ) : (
    <UnsavedStage saleId={saleId} lost={lost} problem={problem} />
  );
}
