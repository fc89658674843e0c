import type { JSX } from 'react';

import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Row } from '@app/components/Row/Row';
import { getItems, selectItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { i18n } from '@app/language/i18n';
import { goBack } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { FormatRows } from '../components/FormatRows';
import { LabelPreview } from '../components/LabelPreview';
import { usePrintLabels } from '../hooks/usePrintLabels';

export function PrintLabelsScreen({
  route,
}: ScreenProps<'PrintLabels'>): JSX.Element {
  const { ids = '', lotId } = route.params ?? {};
  const printing = usePrintLabels();
  const query = useLocalQuery(['labels-to-print', ids, lotId], db =>
    lotId
      ? selectItems(
          db,
          "WHERE lot_id = ? AND +status = 'in_stock' ORDER BY n",
          [lotId],
        )
      : getItems(db, ids.split(',')),
  );
  const items = query.data ?? [];
  const [first] = items;

  async function print() {
    if (await printing.print(items)) goBack();
  }
  return (
    <ModalScreen
      title={items.length === 1 ? i18n.t('Print label') : undefined}
      saveLabel={i18n.t('Print')}
      onSave={first && print}
    >
      <Loaded
        query={query}
        isEmpty={() => !first}
        empty={{
          icon: 'label',
          message: i18n.t('None of these pieces is in stock.'),
        }}
      >
        {() => (
          <>
            <Group
              padded
              caption={
                items.length > 1 ? i18n.t('First label') : i18n.t('Preview')
              }
            >
              {first && <LabelPreview item={first} format={printing.format} />}
            </Group>
            <Group
              footer={i18n.t(
                'Print at 100% (actual size), so that the barcode scans.',
              )}
            >
              <Row
                label={i18n.t('To print')}
                value={i18n.t(
                  '{count, plural, one {# label} other {# labels}}',
                  { count: items.length },
                )}
              />
              <FormatRows printing={printing} />
            </Group>
          </>
        )}
      </Loaded>
    </ModalScreen>
  );
}
