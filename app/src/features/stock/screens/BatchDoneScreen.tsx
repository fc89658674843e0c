import type { JSX } from 'react';

import { Group } from '@app/components/Group/Group';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Row } from '@app/components/Row/Row';
import { getItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { useConsignorOptions } from '../hooks/useConsignorOptions';

/** What is left to do after a batch that holds consigned pieces. */
export function BatchDoneScreen({
  route,
}: ScreenProps<'BatchDone'>): JSX.Element {
  const ids = route.params?.ids?.split(',') ?? [];
  const { data: batch = [] } = useLocalQuery(['batch', ids], db =>
    getItems(db, ids),
  );
  const unlabelled = batch
    .filter(item => item.labelPrintedPrice === null)
    .map(item => item.id);
  const deposits = useConsignorOptions()
    .map(({ value, label }) => ({
      consignorId: value,
      name: label,
      ids: batch
        .filter(item => item.consignorId === value)
        .map(item => item.id)
        .join(),
    }))
    .filter(deposit => deposit.ids);
  return (
    <ModalScreen compact cancelLabel={i18n.t('Done')}>
      <Group
        caption={i18n.t(
          '{count, plural, one {# piece added to stock} other {# pieces added to stock}}',
          { count: ids.length },
        )}
      >
        {unlabelled.length > 0 && (
          <Row
            icon="label"
            tone="tint"
            label={i18n.t(
              '{count, plural, one {Print # label} other {Print # labels}}',
              { count: unlabelled.length },
            )}
            onPress={() => go('PrintLabels', { ids: unlabelled.join() })}
          />
        )}
        {deposits.map(({ name, ...deposit }) => (
          <Row
            key={deposit.consignorId}
            icon="document"
            tone="tint"
            label={i18n.t('Deposit slip for {name}', { name })}
            onPress={() => go('NewSlip', deposit)}
          />
        ))}
      </Group>
    </ModalScreen>
  );
}
