import { type JSX, useState } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { conditionNames } from '@consign/domain/items/names';
import { addOrder } from '@consign/domain/marketplace/routes';
import { newOrder } from '@consign/domain/marketplace/schemas';

import { useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import {
  AmountField,
  PickerField,
  SwitchField,
  TextField,
} from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { optionsOf } from '@app/components/Picker/option';
import { PhotosField } from '@app/features/photos/components/PhotosField';
import { i18n } from '@app/language/i18n';
import { goBack } from '@app/navigation/navigate';

export function OrderFormScreen(): JSX.Element {
  const [id] = useState(newId);
  const add = useApiMutation(addOrder);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newOrder),
    defaultValues: {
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
    await add.mutateAsync({ body });
    goBack();
  });
  return (
    <ModalScreen dirty={formState.isDirty} onSave={onSave}>
      <Group caption="What you bought">
        <PhotosField control={control} name="itemDraft.photos" />
        <TextField control={control} name="itemDraft.title" label="Title" />
        <TextField control={control} name="itemDraft.brand" label="Brand" />
        <TextField control={control} name="itemDraft.size" label="Size" />
        <PickerField
          control={control}
          name="itemDraft.condition"
          label="Condition"
          options={optionsOf(conditionNames(i18n))}
        />
        <AmountField
          control={control}
          name="itemDraft.purchasePrice"
          label="Price paid"
        />
      </Group>
      <Group
        caption="Seller"
        footer="Once it is saved, open the order to add its invoice."
      >
        <TextField control={control} name="sellerName" label="Seller’s name" />
        <SwitchField
          control={control}
          name="sellerIsPro"
          label="Professional seller"
        />
      </Group>
    </ModalScreen>
  );
}
