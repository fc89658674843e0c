import { type JSX, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { id as idField } from '@consign/domain/api/fields';
import { blankFields } from '@consign/domain/items/concurrent-edits';
import { changedFields, fieldsOf } from '@consign/domain/items/drafts';
import { isOnShelf } from '@consign/domain/items/give-back';
import type { Item } from '@consign/domain/items/schemas';

import { newId } from '@app/api/ids';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { tell } from '@app/components/Dialog/dialogs';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { PendingModal } from '@app/components/Modal/PendingModal';
import { useSaving } from '@app/components/Modal/useSaving';
import { toast } from '@app/components/Toast/toast';
import { localDb } from '@app/db/current';
import { getItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { saveItems } from '@app/db/writes';
import { i18n } from '@app/language/i18n';
import { go, goBack, goInstead } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { ItemFormFields } from '../components/ItemFormFields';
import { noSuchPiece, useItem } from '../hooks/useItem';
import {
  type CheckedValues,
  draftFields,
  itemForm,
  nextInBatch,
  prefilledSource,
  prefilledValues,
  valuesOf,
} from '../item-form';
import { offerToBalanceLot } from '../lot-costs';
import type { ItemPrefill } from '../params';

export function ItemFormScreen({
  route,
}: ScreenProps<'ItemForm'>): JSX.Element {
  const { id, ...prefill } = route.params ?? {};
  const query = useItem(id);
  if (!id) return <NewPiece prefill={prefill} />;
  if (query.data) return <EditPiece key={id} item={query.data} />;
  return (
    <PendingModal
      title={i18n.t('Edit piece')}
      query={query}
      missing={noSuchPiece()}
    />
  );
}

function EditPiece({ item }: { item: Item }) {
  // Compared with the piece as it was opened, so others' edits are not undone.
  const [opened] = useState(() => itemForm.parse(valuesOf(item)));
  const form = useForm({
    resolver: zodResolver(itemForm),
    defaultValues: opened,
  });

  async function save(values: CheckedValues) {
    const base = fieldsOf(draftFields(opened));
    const changes = changedFields(base, draftFields(values));
    await saveItems([{ id: item.id, ...changes, base }]);
    if (item.lotId && 'purchasePrice' in changes)
      await offerToBalanceLot(item.lotId, item.id);
    goBack();
  }
  return (
    <ModalScreen
      title={i18n.t('Edit piece')}
      dirty={form.formState.isDirty}
      onSave={form.handleSubmit(save)}
    >
      {item.popUpId && (
        <Banner
          message={i18n.t(
            'This piece is part of a pop-up. Changes apply in this shop only.',
          )}
        />
      )}
      <FormProvider {...form}>
        <ItemFormFields
          isNew={false}
          ownerIsFixed={!isOnShelf(item)}
          priceIsFixed={item.status === 'sold'}
        />
      </FormProvider>
    </ModalScreen>
  );
}

function NewPiece({ prefill }: { prefill: ItemPrefill }) {
  const givenId = idField.safeParse(prefill.newId).data;
  // Kept through a failed save, which may have reached the server.
  const [nextId, setNextId] = useState(newId);
  const [batch, setBatch] = useState<Item[]>([]);
  const form = useForm({
    resolver: zodResolver(itemForm),
    defaultValues: prefilledValues(prefill),
  });
  const { isDirty } = form.formState;
  const last = batch.at(-1);
  const { setFocus } = form;
  useEffect(() => {
    if (last) setFocus('title');
  }, [last, setFocus]);

  const add = (values: CheckedValues) =>
    saveItems([
      {
        ...draftFields(values),
        id: givenId ?? nextId,
        source: prefilledSource(prefill),
        base: givenId ? blankFields : undefined,
      },
    ]);
  function endBatch(pieces: Item[]) {
    if (!pieces.some(piece => piece.consignorId)) return goBack();
    goInstead('BatchDone', { ids: pieces.map(piece => piece.id).join() });
  }
  const saveAndClose = form.handleSubmit(async values => {
    const [entered] = givenId ? await getItems(await localDb(), [givenId]) : [];
    const [item] = await add(values);
    if (entered) {
      await tell({
        title: i18n.t('This piece is in stock already'),
        message: i18n.t(
          'Someone else checked this order first, and their values stay. Where yours differ, the piece lists them.',
        ),
      });
      return goInstead('Item', { id: entered.id });
    }
    if (item && !givenId && !last) return goInstead('Item', { id: item.id });
    const pieces = item ? [...batch, item] : batch;
    if (pieces.some(piece => piece.consignorId)) return endBatch(pieces);
    toast(
      i18n.t(
        '{count, plural, one {# piece added to stock} other {# pieces added to stock}}',
        { count: batch.length + 1 },
      ),
    );
    goBack();
  });
  const next = useSaving(
    form.handleSubmit(async values => {
      setBatch([...batch, ...(await add(values))]);
      setNextId(newId());
      form.reset(nextInBatch(values));
    }),
  );

  return (
    <ModalScreen
      dirty={isDirty}
      cancelLabel={last && !isDirty ? i18n.t('Done') : i18n.t('Cancel')}
      onCancel={last && !isDirty ? () => endBatch(batch) : undefined}
      onSave={last && !isDirty ? () => endBatch(batch) : saveAndClose}
      saving={next.saving}
      error={next.failure}
      bottom={
        !givenId && (
          <>
            {last && <BatchSoFar batch={batch} />}
            <Button
              kind="secondary"
              icon="batch"
              label={i18n.t('Save and add another')}
              busy={next.saving}
              onPress={next.save}
            />
          </>
        )
      }
    >
      <FormProvider {...form}>
        <ItemFormFields isNew />
      </FormProvider>
    </ModalScreen>
  );
}

function BatchSoFar({ batch }: { batch: Item[] }) {
  const ids = batch.map(item => item.id);
  const { data: held = batch } = useLocalQuery(
    ['batch', ids],
    db => getItems(db, ids),
    { keepPrevious: true },
  );
  const unlabelled = ids.filter(
    id => !held.some(item => item.id === id && item.labelPrintedPrice !== null),
  );
  return (
    <Banner
      flush
      tone="success"
      message={i18n.t('{title} is in stock.', {
        title: batch.at(-1)?.title ?? '',
      })}
      action={
        unlabelled.length > 0
          ? {
              label: i18n.t(
                '{count, plural, one {Print # label} other {Print # labels}}',
                { count: unlabelled.length },
              ),
              onPress: () => go('PrintLabels', { ids: unlabelled.join() }),
            }
          : undefined
      }
    />
  );
}
