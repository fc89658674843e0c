import { type JSX, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { fieldMessage } from '@consign/domain/api/field-errors';
import { isOnShelf } from '@consign/domain/items/give-back';
import { itemFacts } from '@consign/domain/items/names';
import { createPopUp, listMyShops } from '@consign/domain/pop-ups/routes';
import { popUpRequest } from '@consign/domain/pop-ups/schemas';
import { addDays, shopDay } from '@consign/domain/time/shop-time';

import { useApi, useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { Banner } from '@app/components/Banner/Banner';
import { DateField, PickerField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { LongList } from '@app/components/LongList/LongList';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { SearchField } from '@app/components/SearchField/SearchField';
import { searchItems, selectItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { flushWritesFor } from '@app/db/writes';
import { ItemThumbnail } from '@app/features/photos/components/ItemThumbnail';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { goBack } from '@app/navigation/navigate';

const SHOWN = 200;

function useLendablePieces(search: string) {
  return useLocalQuery(
    ['lendable', search],
    async db => {
      const found = search.trim()
        ? await searchItems(db, search, { status: 'in_stock', limit: SHOWN })
        : await selectItems(
            db,
            "WHERE status = 'in_stock' ORDER BY created_at DESC LIMIT ?",
            [SHOWN],
          );
      return found.filter(isOnShelf);
    },
    { keepPrevious: true },
  );
}

export function NewPopUpScreen(): JSX.Element {
  const shop = useShop();
  const [defaultValues] = useState(() => {
    const from = shopDay(Date.now(), shop.timeZone);
    return { id: newId(), hostId: '', from, to: addDays(from, 6), itemIds: [] };
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(popUpRequest),
    defaultValues,
  });
  const { field: chosen, fieldState } = useController({
    control,
    name: 'itemIds',
  });
  const [search, setSearch] = useState('');
  const pieces = useLendablePieces(search);
  const create = useApiMutation(createPopUp, { onSavedLate: () => goBack() });
  const hosts = (useApi(listMyShops).data?.shops ?? [])
    .filter(each => each.role === 'owner' && each.id !== shop.id)
    .map(each => ({ value: each.id, label: each.name }));

  const save = handleSubmit(async body => {
    await flushWritesFor(body.itemIds);
    await create.mutateAsync({ body });
    goBack();
  });
  const toggle = (id: string) =>
    chosen.onChange(
      chosen.value.includes(id)
        ? chosen.value.filter(each => each !== id)
        : [...chosen.value, id],
    );

  return (
    <ModalScreen
      scroll={false}
      dirty={formState.isDirty}
      saveLabel={i18n.t('Lend')}
      onSave={save}
    >
      <LongList
        header={
          <>
            <Group>
              <PickerField
                control={control}
                name="hostId"
                label={i18n.t('Lend to')}
                options={hosts}
              />
              <DateField
                control={control}
                name="from"
                label={i18n.t('First day')}
              />
              <DateField
                control={control}
                name="to"
                label={i18n.t('Last day')}
              />
            </Group>
            {fieldState.error?.message && (
              <Banner
                tone="danger"
                message={fieldMessage(i18n, fieldState.error.message)}
              />
            )}
            <SearchField
              label={i18n.t('Search pieces')}
              value={search}
              onChangeText={setSearch}
            />
          </>
        }
        caption={i18n.t(
          '{count, plural, one {# piece chosen} other {# pieces chosen}}',
          { count: chosen.value.length },
        )}
        data={pieces.data}
        query={pieces}
        keyOf={piece => piece.id}
        renderRow={piece => (
          <ItemRow
            title={piece.title}
            facts={itemFacts(i18n, piece)}
            price={i18n.money(piece.salePrice)}
            thumbnail={<ItemThumbnail item={piece} />}
            query={search}
            checked={chosen.value.includes(piece.id)}
            onPress={() => toggle(piece.id)}
          />
        )}
        footer={
          pieces.data?.length === SHOWN
            ? i18n.t('Search to find older pieces.')
            : undefined
        }
        empty={{
          message: i18n.t('No piece on sale matches. Try other words.'),
        }}
      />
    </ModalScreen>
  );
}
