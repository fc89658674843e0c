import type { JSX } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { conditionNames, vatSchemeNames } from '@consign/domain/items/names';
import { formatMoney } from '@consign/domain/money/format';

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

const owners = optionsOf({ own: 'Own', consigned: 'Consigned' });

interface Props {
  isNew: boolean;
  /** A piece that is sold or lent keeps its owner. */
  ownerIsFixed: boolean;
}

export function ItemFormFields({ isNew, ownerIsFixed }: Props): JSX.Element {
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
          label="Title"
          autoFocus={isNew}
          {...enterGoesTo('brand')}
        />
        <TextField
          control={control}
          name="brand"
          label="Brand"
          kind="name"
          {...enterGoesTo('size')}
        />
        <TextField
          control={control}
          name="size"
          label="Size"
          kind="code"
          {...enterGoesTo('salePrice')}
        />
        <ChoiceField
          control={control}
          name="condition"
          label="Condition"
          options={optionsOf(conditionNames(i18n))}
        />
        <AmountField control={control} name="salePrice" label="Sale price" />
        <SuggestedPrice />
      </Group>
      <Group>
        {!ownerIsFixed && (
          <ChoiceField
            control={control}
            name="ownership"
            label="Ownership"
            options={owners}
          />
        )}
        {own && (
          <AmountField
            control={control}
            name="purchasePrice"
            label="Purchase price"
          />
        )}
        {own && (
          <PickerField
            control={control}
            name="vatScheme"
            label="VAT scheme"
            noneLabel={`Shop’s setting (${vatMode})`}
            options={optionsOf(vatSchemeNames(i18n))}
          />
        )}
        {!own && !ownerIsFixed && <ConsignorField />}
        <Fold
          label="It already has a barcode"
          open={Boolean(code || formState.errors.code)}
        >
          <TextField
            control={control}
            name="code"
            label="Earlier barcode"
            kind="code"
            hint="The till finds the piece by this code too."
          />
        </Fold>
      </Group>
      {isNew && own && (
        <Group
          caption="For the police register"
          footer="Leave empty what you do not know. It can be added later, as a correction."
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
      label="Use suggested price"
      detail="From your sales of this brand and condition"
      value={formatMoney(price)}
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
