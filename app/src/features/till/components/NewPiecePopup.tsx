import type { JSX } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import type { z } from 'zod';

import { newItem } from '@consign/domain/items/drafts';
import { type ItemDraft, itemFields } from '@consign/domain/items/schemas';
import { seller } from '@consign/domain/police-register/schemas';
import { cartPiece } from '@consign/domain/till/cart';

import { newId } from '@app/api/ids';
import {
  AmountField,
  PickerField,
  TextField,
} from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { Fold } from '@app/components/Row/Fold';
import { useShop } from '@app/features/session/hooks/useSession';
import { useConsignorOptions } from '@app/features/stock/hooks/useConsignorOptions';
import { i18n } from '@app/language/i18n';
import { useAppDispatch } from '@app/store/hooks';

import { useTillPrices } from '../prices';
import { tillActions } from '../slice';

interface Props {
  title?: string;
  onAdded: () => void;
  onClose: () => void;
}

const pieceForm = itemFields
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
  const { offerFor } = useTillPrices();
  const consignors = useConsignorOptions();
  const form = useForm({
    resolver: zodResolver(pieceForm),
    defaultValues: {
      title,
      consignorId: null,
      brand: '',
      size: '',
      purchasePrice: null,
      sellerName: '',
    },
  });
  const own = !useWatch({ control: form.control, name: 'consignorId' });

  function save({
    sellerName,
    purchasePrice,
    ...fields
  }: z.output<typeof pieceForm>) {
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
      tillActions.pieceAdded({ ...cartPiece(item, offerFor(item)), draft }),
    );
    onAdded();
  }

  return (
    <FormPopup
      form={form}
      title={i18n.t('Piece with no label')}
      saveLabel={i18n.t('Add')}
      onSubmit={save}
      onClose={onClose}
    >
      <Group
        footer={i18n.t(
          'It enters stock and the police register when you tap Pay.',
        )}
      >
        <TextField
          control={form.control}
          name="title"
          label={i18n.t('Title')}
          autoFocus={title === ''}
          onSubmitEditing={() => form.setFocus('salePrice')}
        />
        <AmountField
          control={form.control}
          name="salePrice"
          label={i18n.t('Price')}
          autoFocus={title !== ''}
        />
        {consignors.length > 0 && (
          <PickerField
            control={form.control}
            name="consignorId"
            label={i18n.t('Consignor')}
            options={consignors}
            noneLabel={i18n.t('None: the shop owns it')}
          />
        )}
        <Fold
          label={i18n.t('More details')}
          open={Boolean(form.formState.errors.purchasePrice)}
        >
          <TextField
            control={form.control}
            name="brand"
            label={i18n.t('Brand')}
            kind="name"
            maxLength={100}
          />
          <TextField
            control={form.control}
            name="size"
            label={i18n.t('Size')}
            maxLength={40}
          />
          {own && (
            <>
              <AmountField
                control={form.control}
                name="purchasePrice"
                label={i18n.t('Purchase price')}
              />
              <TextField
                control={form.control}
                name="sellerName"
                label={i18n.t('Bought from')}
                kind="name"
                maxLength={120}
              />
            </>
          )}
        </Fold>
      </Group>
    </FormPopup>
  );
}
