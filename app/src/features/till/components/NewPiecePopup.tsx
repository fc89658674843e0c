import type { JSX } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { newItem } from '@consign/domain/items/drafts';
import { type ItemDraft, itemFields } from '@consign/domain/items/schemas';
import { seller } from '@consign/domain/police-register/schemas';

import { newId } from '@app/api/ids';
import {
  AmountField,
  PickerField,
  TextField,
} from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { Popup } from '@app/components/Modal/Popup';
import { Fold } from '@app/components/Row/Fold';
import { useShop } from '@app/features/session/hooks/useSession';
import { useConsignorOptions } from '@app/features/stock/hooks/useConsignorOptions';
import { useAppDispatch } from '@app/store/hooks';

import { tillActions } from '../slice';

interface Props {
  title?: string;
  onAdded: () => void;
  onClose: () => void;
}

const form = itemFields
  .pick({
    title: true,
    salePrice: true,
    consignorId: true,
    brand: true,
    size: true,
    purchasePrice: true,
  })
  .extend({ sellerName: seller.shape.name });

/** It enters stock with the sale, so the plan's limit never stops it. */
export function NewPiecePopup({
  title = '',
  onAdded,
  onClose,
}: Props): JSX.Element {
  const dispatch = useAppDispatch();
  const shopId = useShop().id;
  const consignors = useConsignorOptions();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(form),
    defaultValues: {
      title,
      consignorId: null,
      brand: '',
      size: '',
      purchasePrice: null,
      sellerName: '',
    },
  });
  const own = !useWatch({ control, name: 'consignorId' });

  const save = handleSubmit(({ sellerName, purchasePrice, ...fields }) => {
    const bought = {
      purchasePrice,
      entry: { seller: seller.parse({ name: sellerName }) },
    };
    const draft: ItemDraft = { id: newId(), ...fields, ...(own && bought) };
    const item = newItem(draft, {
      shopId,
      sku: '',
      now: new Date().toISOString(),
    });
    dispatch(
      tillActions.pieceAdded({ item, listPrice: item.salePrice, draft }),
    );
    onAdded();
    onClose();
  });

  return (
    <Popup
      title="Piece with no label"
      saveLabel="Add"
      dirty={formState.isDirty}
      onSave={save}
      onClose={onClose}
    >
      <Group footer="It enters stock and the police register when you tap Pay.">
        <TextField
          control={control}
          name="title"
          label="Title"
          autoFocus={title === ''}
          onSubmitEditing={() => setFocus('salePrice')}
        />
        <AmountField
          control={control}
          name="salePrice"
          label="Price"
          autoFocus={title !== ''}
          onSubmitEditing={() => save()}
        />
        {consignors.length > 0 && (
          <PickerField
            control={control}
            name="consignorId"
            label="Consignor"
            options={consignors}
            noneLabel="None: the shop owns it"
          />
        )}
        <Fold
          label="More details"
          open={Boolean(formState.errors.purchasePrice)}
        >
          <TextField
            control={control}
            name="brand"
            label="Brand"
            kind="name"
            maxLength={100}
          />
          <TextField
            control={control}
            name="size"
            label="Size"
            maxLength={40}
          />
          {own && (
            <>
              <AmountField
                control={control}
                name="purchasePrice"
                label="Purchase price"
              />
              <TextField
                control={control}
                name="sellerName"
                label="Bought from"
                kind="name"
                maxLength={120}
              />
            </>
          )}
        </Fold>
      </Group>
    </Popup>
  );
}
