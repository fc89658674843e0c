import { type JSX, useState } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { conditionNames } from '@consign/domain/items/names';
import {
  addOrder,
  correctOrder,
  getOrder,
} from '@consign/domain/marketplace/routes';
import { newOrder, type Order } from '@consign/domain/marketplace/schemas';

import { useApi, useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import {
  AmountField,
  PickerField,
  SwitchField,
  TextField,
} from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { PendingModal } from '@app/components/Modal/PendingModal';
import { optionsOf } from '@app/components/Picker/option';
import { PhotosField } from '@app/features/photos/components/PhotosField';
import { i18n } from '@app/language/i18n';
import { goBack } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

export function OrderFormScreen({
  route,
}: ScreenProps<'OrderForm'>): JSX.Element {
  const id = route.params?.id;
  const query = useApi(
    getOrder,
    { params: { id: id ?? '' } },
    { enabled: Boolean(id) },
  );
  if (!id || query.data) return <OrderForm order={query.data} />;
  return (
    <PendingModal
      title={i18n.t('Edit order')}
      query={query}
      missing={{ message: i18n.t('This order was not found.') }}
    />
  );
}

function OrderForm({ order }: { order?: Order }) {
  const [id] = useState(newId);
  const add = useApiMutation(addOrder);
  const correct = useApiMutation(correctOrder);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newOrder),
    defaultValues: order ?? {
      id,
      itemDraft: {
        title: '',
        brand: '',
        size: '',
        condition: null,
        photos: [],
      },
      sellerName: '',
      sellerIsPro: false,
    },
  });
  const onSave = handleSubmit(async body => {
    if (order) await correct.mutateAsync({ params: { id: order.id }, body });
    else await add.mutateAsync({ body });
    goBack();
  });
  return (
    <ModalScreen
      title={order && i18n.t('Edit order')}
      dirty={formState.isDirty}
      onSave={onSave}
    >
      <Group
        caption={i18n.t('What you bought')}
        footer={
          order?.inStock
            ? i18n.t(
                'This changes the order only. The piece in stock has its own record.',
              )
            : undefined
        }
      >
        <PhotosField control={control} name="itemDraft.photos" />
        <TextField
          control={control}
          name="itemDraft.title"
          label={i18n.t('Title')}
        />
        <TextField
          control={control}
          name="itemDraft.brand"
          label={i18n.t('Brand')}
        />
        <TextField
          control={control}
          name="itemDraft.size"
          label={i18n.t('Size')}
        />
        <PickerField
          control={control}
          name="itemDraft.condition"
          label={i18n.t('Condition')}
          options={optionsOf(conditionNames(i18n))}
        />
        <AmountField
          control={control}
          name="itemDraft.purchasePrice"
          label={i18n.t('Price paid')}
        />
      </Group>
      <Group
        caption={i18n.t('Seller')}
        footer={
          order
            ? undefined
            : i18n.t('Once it is saved, open the order to add its invoice.')
        }
      >
        <TextField
          control={control}
          name="sellerName"
          label={i18n.t('Seller’s name')}
        />
        <SwitchField
          control={control}
          name="sellerIsPro"
          label={i18n.t('Professional seller')}
        />
      </Group>
    </ModalScreen>
  );
}
