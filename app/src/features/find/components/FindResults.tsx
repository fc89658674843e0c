import type { JSX } from 'react';

import { itemFacts, statusNames } from '@consign/domain/items/names';
import { formatReceiptNumber } from '@consign/domain/sales/codes';

import { Banner } from '@app/components/Banner/Banner';
import { Group } from '@app/components/Group/Group';
import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { Highlight } from '@app/components/Text/Highlight';
import { ItemThumbnail } from '@app/features/photos/components/ItemThumbnail';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { menu } from '@app/navigation/menu';
import { go, goToRoute } from '@app/navigation/navigate';
import { useAppDispatch } from '@app/store/hooks';

import { useFindResults } from '../hooks/useFindResults';
import { searchUsed } from '../slice';

export function FindResults({
  text,
  onAsk,
}: {
  text: string;
  onAsk: () => void;
}): JSX.Element {
  const dispatch = useAppDispatch();
  const { timeZone } = useShop();
  const { screens, sales, consignors, pieces, searching, problem } =
    useFindResults(text);
  const none =
    screens.length + sales.length + consignors.length + pieces.length === 0;
  const opening = (open: () => void) => () => {
    dispatch(searchUsed(text));
    open();
  };
  return (
    <>
      {problem && <Banner message={problem} />}
      {screens.length > 0 && (
        <Group caption={i18n.t('Screens')}>
          {screens.map(({ name, title }) => {
            const entry = menu.flat().find(listed => listed.name === name);
            return (
              <Row
                key={name}
                label={<Highlight text={title()} query={text} />}
                icon={entry?.icon ?? 'open'}
                iconColor={entry?.color ?? 'grey'}
                onPress={opening(() => goToRoute(name))}
              />
            );
          })}
        </Group>
      )}
      {sales.length > 0 && (
        <Group caption={i18n.t('Receipts')}>
          {sales.map(({ id, number, createdAt, total }) => (
            <Row
              key={id}
              label={i18n.t('Receipt {number}', {
                number: formatReceiptNumber(number ?? 0),
              })}
              detail={i18n.instant(createdAt, timeZone)}
              value={i18n.money(total)}
              icon="sales"
              iconColor="blue"
              onPress={opening(() => go('Sale', { id }))}
            />
          ))}
        </Group>
      )}
      {consignors.length > 0 && (
        <Group caption={i18n.t('Consignors')}>
          {consignors.map(({ id, name }) => (
            <Row
              key={id}
              label={<Highlight text={name} query={text} />}
              icon="consignor"
              iconColor="green"
              onPress={opening(() => go('Consignor', { id }))}
            />
          ))}
        </Group>
      )}
      {pieces.length > 0 && (
        <Group caption={i18n.t('Pieces')}>
          {pieces.map(item => (
            <ItemRow
              key={item.id}
              title={item.title}
              facts={itemFacts(i18n, item)}
              price={i18n.money(item.salePrice)}
              badge={
                item.status === 'in_stock'
                  ? undefined
                  : { label: statusNames(i18n)[item.status] }
              }
              thumbnail={<ItemThumbnail item={item} />}
              query={text}
              onPress={opening(() => go('Item', { id: item.id }))}
            />
          ))}
        </Group>
      )}
      <Group>
        {none && (
          <Notice
            message={
              searching
                ? i18n.t('Searching…')
                : i18n.t('Nothing matches. Try fewer letters, or ask.')
            }
          />
        )}
        <Row
          label={i18n.t('Ask “{question}”', { question: text })}
          tone="tint"
          icon="assistant"
          onPress={onAsk}
        />
      </Group>
    </>
  );
}
