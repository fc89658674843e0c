import type { JSX } from 'react';

import { useMutation } from '@tanstack/react-query';

import { getPayoutRun } from '@consign/domain/payouts/routes';
import { payoutReference } from '@consign/domain/payouts/rules';
import { payoutMethodName } from '@consign/domain/payouts/schemas';
import { facts } from '@consign/domain/text/facts';

import { useApi } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { LongList } from '@app/components/LongList/LongList';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { toastError } from '@app/components/Toast/toast';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { MethodTotals } from '../components/MethodTotals';
import { saveSepaFiles } from '../sepa-download';

export function PayoutRunScreen({
  route,
}: ScreenProps<'PayoutRun'>): JSX.Element {
  const { id } = route.params;
  const query = useApi(getPayoutRun, { params: { id } });
  const download = useMutation({
    mutationFn: saveSepaFiles,
    onError: error => toastError(error),
  });
  const standing =
    query.data?.payouts.filter(payout => !payout.reopenedAt) ?? [];
  return (
    <Screen scroll={false}>
      <LongList
        data={query.data?.payouts}
        query={query}
        header={
          <>
            <MethodTotals payouts={standing} />
            {standing.some(payout => payout.method === 'sepa_file') && (
              <Group
                footer={i18n.t(
                  'No money moves until you upload these files to your bank. Upload each one once.',
                )}
              >
                <Row
                  label={i18n.t('Download the SEPA files')}
                  icon="download"
                  tone="tint"
                  busy={download.isPending}
                  onPress={() => download.mutate(id)}
                />
              </Group>
            )}
          </>
        }
        caption={i18n.t(
          '{count, plural, one {# consignor paid} other {# consignors paid}}',
          { count: standing.length },
        )}
        keyOf={payout => payout.id}
        renderRow={payout => (
          <Row
            label={payout.consignorName}
            detail={facts(
              payoutReference(payout.number),
              payoutMethodName(i18n, payout.method),
              payout.reopenedAt && i18n.t('Reopened'),
              !payout.receipt && i18n.t('No e-mail address'),
            )}
            value={i18n.money(payout.amount)}
            valueTone={payout.reopenedAt ? undefined : 'text'}
            onPress={() => go('Payout', { id: payout.id })}
          />
        )}
        empty={{ message: i18n.t('Nothing is recorded for this.') }}
      />
    </Screen>
  );
}
