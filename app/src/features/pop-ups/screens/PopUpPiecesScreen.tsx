import type { JSX } from 'react';

import { listPopUpPieces } from '@consign/domain/pop-ups/routes';
import { facts } from '@consign/domain/text/facts';

import { useApi } from '@app/api/hooks';
import { LongList } from '@app/components/LongList/LongList';
import { Row } from '@app/components/Row/Row';
import { Screen } from '@app/components/Screen/Screen';
import { i18n } from '@app/language/i18n';
import type { ScreenProps } from '@app/navigation/params';

export function PopUpPiecesScreen({
  route,
}: ScreenProps<'PopUpPieces'>): JSX.Element {
  const query = useApi(listPopUpPieces, { params: { id: route.params.id } });
  const pieces = query.data?.pieces;
  const states = {
    planned: i18n.t('To take along'),
    there: i18n.t('At the pop-up'),
    sold: i18n.t('Sold at a pop-up'),
    not_there: i18n.t('Not at the pop-up'),
  };
  return (
    <Screen scroll={false}>
      <LongList
        data={pieces}
        query={query}
        caption={i18n.t('{count, plural, one {# piece} other {# pieces}}', {
          count: pieces?.length ?? 0,
        })}
        keyOf={piece => piece.id}
        renderRow={({ title, sku, state, salePrice }) => (
          <Row
            label={title}
            detail={facts(sku, states[state])}
            value={i18n.money(salePrice)}
          />
        )}
        empty={{ message: i18n.t('Nothing is recorded for this.') }}
      />
    </Screen>
  );
}
