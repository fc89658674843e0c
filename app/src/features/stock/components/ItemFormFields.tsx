import type { JSX } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { conditionNames, vatSchemeNames } from '@consign/domain/items/names';

import {
  AmountField,
  ChoiceField,
  PickerField,
  TextField,
} from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { optionsOf } from '@app/components/Picker/option';
import { Fold } from '@app/components/Row/Fold';
import { Row } from '@app/components/Row/Row';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { PhotosField } from '@app/features/photos/components/PhotosField';
import { SellerFields } from '@app/features/police-register/components/SellerFields';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';

import type { ItemValues } from '../item-form';
import { suggestedPrice } from '../stock-queries';

import { ConsignorField } from './ConsignorField';

interface Props {
  isNew: boolean;
  /** A piece that is sold or lent keeps its owner. */
  ownerIsFixed?: boolean;
  priceIsFixed?: boolean;
}

export function ItemFormFields({
  isNew,
  ownerIsFixed,
  priceIsFixed,
}: Props): JSX.Element {
  const { control, setFocus, formState } = useFormContext<ItemValues>();
  const [ownership, code] = useWatch({ control, name: ['ownership', 'code'] });
  const { vatMode } = useShop();
  const own = ownership === 'own';
  const enterGoesTo = (name: keyof ItemValues) => ({
    enterKeyHint: 'next' as const,
    submitBehavior: 'submit' as const,
    onSubmitEditing: () => setFocus(name),
  });
  return (
    <>
      <Group>
        <PhotosField control={control} name="photos" />
        <TextField
          control={control}
          name="title"
          label={i18n.t('Title')}
          autoFocus={isNew}
          {...enterGoesTo('brand')}
        />
        <TextField
          control={control}
          name="brand"
          label={i18n.t('Brand')}
          kind="name"
          {...enterGoesTo('size')}
        />
        <TextField
          control={control}
          name="size"
          label={i18n.t('Size')}
          kind="code"
          {...enterGoesTo('salePrice')}
        />
        <ChoiceField
          control={control}
          name="condition"
          label={i18n.t('Condition')}
          options={optionsOf(conditionNames(i18n))}
        />
        {!priceIsFixed && (
          <>
            <AmountField
              control={control}
              name="salePrice"
              label={i18n.t('Sale price')}
            />
            <SuggestedPrice />
          </>
        )}
      </Group>
      <Group>
        {!ownerIsFixed && (
          <ChoiceField
            control={control}
            name="ownership"
            label={i18n.t('Ownership')}
            options={optionsOf({
              own: i18n.t({ id: 'Own (piece)', message: 'Own' }),
              consigned: i18n.t('Consigned'),
            })}
          />
        )}
        {own && (
          <AmountField
            control={control}
            name="purchasePrice"
            label={i18n.t('Purchase price')}
          />
        )}
        {own && (
          <PickerField
            control={control}
            name="vatScheme"
            label={i18n.t('VAT scheme')}
            noneLabel={
              vatMode === 'margin'
                ? i18n.t('Shop’s setting (margin)')
                : i18n.t('Shop’s setting (standard)')
            }
            options={optionsOf(vatSchemeNames(i18n))}
          />
        )}
        {!own && !ownerIsFixed && <ConsignorField />}
        <Fold
          label={i18n.t('It already has a barcode')}
          open={Boolean(code || formState.errors.code)}
        >
          <TextField
            control={control}
            name="code"
            label={i18n.t('Earlier barcode')}
            kind="code"
            hint={i18n.t('The till finds the piece by this code too.')}
          />
        </Fold>
        {isNew && (
          <Fold
            label={i18n.t('It has marks or a serial number')}
            open={Boolean(formState.errors.entry?.marks)}
          >
            <TextField
              control={control}
              name="entry.marks"
              label={i18n.t('Marks or serial number')}
              hint={i18n.t(
                'A signature, monogram or number, for the police register.',
              )}
            />
          </Fold>
        )}
      </Group>
      {isNew && own && (
        <Group
          caption={i18n.t('For the police register')}
          footer={i18n.t(
            'Leave empty what you do not know. It can be added later, as a correction.',
          )}
        >
          <SellerFields />
        </Group>
      )}
    </>
  );
}

function SuggestedPrice() {
  const { control, setValue } = useFormContext<ItemValues>();
  const [brand, condition] = useWatch({
    control,
    name: ['brand', 'condition'],
  });
  const price = useLocalQuery(['suggested-price', brand, condition], db =>
    suggestedPrice(db, brand, condition),
  ).data;
  if (price == null) return null;
  return (
    <Row
      tone="tint"
      label={i18n.t('Use suggested price')}
      detail={i18n.t('From your sales of this brand and condition')}
      value={i18n.money(price)}
      valueTone="tint"
      onPress={() =>
        setValue('salePrice', price, {
          shouldDirty: true,
          shouldValidate: true,
        })
      }
    />
  );
}
