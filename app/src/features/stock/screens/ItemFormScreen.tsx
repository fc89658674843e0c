import { type JSX, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { id as idField } from '@consign/domain/api/fields';
import { changedFields } from '@consign/domain/items/drafts';
import { isOnShelf } from '@consign/domain/items/give-back';
import type { Item } from '@consign/domain/items/schemas';
import { counted } from '@consign/domain/text/words';

import { newId } from '@app/api/ids';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { PendingModal } from '@app/components/Modal/PendingModal';
import { useSaving } from '@app/components/Modal/useSaving';
import { toast } from '@app/components/Toast/toast';
import { getItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { saveItems } from '@app/db/writes';
import { go, goBack, goInstead } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

import { ItemFormFields } from '../components/ItemFormFields';
import { NO_SUCH_PIECE, useItem } from '../hooks/useItem';
import {
  type CheckedValues,
  draftFields,
  itemForm,
  nextInBatch,
  prefilledSource,
  prefilledValues,
  valuesOf,
} from '../item-form';
import type { ItemPrefill } from '../params';

export function ItemFormScreen({
  route,
}: ScreenProps<'ItemForm'>): JSX.Element {
  const { id, ...prefill } = route.params ?? {};
  const query = useItem(id);
  if (!id) return <NewPiece prefill={prefill} />;
  if (query.data) return <EditPiece key={id} item={query.data} />;
  return (
    <PendingModal title="Edit piece" query={query} missing={NO_SUCH_PIECE} />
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
    const changes = changedFields(draftFields(opened), draftFields(values));
    await saveItems([{ id: item.id, ...changes }]);
    goBack();
  }
  return (
    <ModalScreen
      title="Edit piece"
      dirty={form.formState.isDirty}
      onSave={form.handleSubmit(save)}
    >
      {item.popUpId && (
        <Banner message="This piece is part of a pop-up. Changes apply in this shop only." />
      )}
      <FormProvider {...form}>
        <ItemFormFields isNew={false} ownerIsFixed={!isOnShelf(item)} />
      </FormProvider>
    </ModalScreen>
  );
}

function NewPiece({ prefill }: { prefill: ItemPrefill }) {
  const givenId = idField.safeParse(prefill.newId).data;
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
        id: givenId ?? newId(),
        source: prefilledSource(prefill),
      },
    ]);
  const saveAndClose = form.handleSubmit(async values => {
    const [item] = await add(values);
    if (item && !givenId && !last) return goInstead('Item', { id: item.id });
    toast(`${counted(batch.length + 1, 'piece')} added to stock`);
    goBack();
  });
  const next = useSaving(
    form.handleSubmit(async values => {
      setBatch([...batch, ...(await add(values))]);
      form.reset(nextInBatch(values));
    }),
  );

  return (
    <ModalScreen
      dirty={isDirty}
      cancelLabel={last && !isDirty ? 'Done' : 'Cancel'}
      onSave={last && !isDirty ? goBack : saveAndClose}
      saving={next.saving}
      error={next.failure}
      bottom={
        !givenId && (
          <>
            {last && <BatchSoFar batch={batch} />}
            <Button
              kind="secondary"
              icon="batch"
              label="Save and add another"
              busy={next.saving}
              onPress={next.save}
            />
          </>
        )
      }
    >
      <FormProvider {...form}>
        <ItemFormFields isNew ownerIsFixed={false} />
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
      message={`${batch.at(-1)?.title} is in stock.`}
      action={
        unlabelled.length > 0
          ? {
              label: `Print ${counted(unlabelled.length, 'label')}`,
              onPress: () => go('PrintLabels', { ids: unlabelled.join() }),
            }
          : undefined
      }
    />
  );
}
