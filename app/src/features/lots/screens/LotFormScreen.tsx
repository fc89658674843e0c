import { type JSX, useCallback, useState } from 'react';
import {
  FormProvider,
  useFieldArray,
  useForm,
  useFormContext,
  useWatch,
} from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { MAX_DRAFTS } from '@consign/domain/items/schemas';
import { explain } from '@consign/domain/language/reason';
import { equalCosts, splitProblem } from '@consign/domain/lots/split';

import { newId } from '@app/api/ids';
import { Button } from '@app/components/Button/Button';
import { confirm } from '@app/components/Dialog/dialogs';
import {
  AmountField,
  ChoiceField,
  TextField,
} from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { optionsOf } from '@app/components/Picker/option';
import { Text } from '@app/components/Text/Text';
import { toast } from '@app/components/Toast/toast';
import { saveLot } from '@app/db/writes';
import { SellerFields } from '@app/features/police-register/components/SellerFields';
import { i18n } from '@app/language/i18n';
import { goInstead } from '@app/navigation/navigate';

import { LotPieceFields } from '../components/LotPieceFields';
import {
  blankLot,
  blankPiece,
  lotForm,
  type LotValues,
  splitModeNames,
} from '../lot-form';

export function LotFormScreen(): JSX.Element {
  const [id] = useState(newId);
  const form = useForm({
    resolver: zodResolver(lotForm),
    defaultValues: blankLot,
  });
  const { control, getValues } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const [splitMode, totalCost] = useWatch({
    control,
    name: ['splitMode', 'totalCost'],
  });
  const shares =
    splitMode === 'equal' ? equalCosts(totalCost || 0, fields.length) : [];

  const removePiece = useCallback(
    async (index: number) => {
      const title = getValues(`items.${index}.title`);
      const question = {
        title: i18n.t('Remove “{title}”?', { title }),
        confirmLabel: i18n.t('Remove'),
        destructive: true,
      };
      if (!title || (await confirm(question))) remove(index);
    },
    [getValues, remove],
  );
  const save = form.handleSubmit(async ({ items, ...lot }) => {
    await saveLot({
      ...lot,
      id,
      items: items.map(item => ({ ...item, id: newId() })),
    });
    toast(
      i18n.t(
        '{count, plural, one {# piece added to stock} other {# pieces added to stock}}',
        { count: items.length },
      ),
    );
    goInstead('Lot', { id });
  });

  return (
    <FormProvider {...form}>
      <ModalScreen
        dirty={form.formState.isDirty}
        onSave={save}
        bottom={
          <>
            {splitMode === 'manual' && totalCost !== null && <LeftToShare />}
            <Button
              kind="secondary"
              icon="add"
              label={i18n.t('Add a piece')}
              disabled={fields.length >= MAX_DRAFTS}
              onPress={() =>
                append(blankPiece, {
                  focusName: `items.${fields.length}.title`,
                })
              }
            />
          </>
        }
      >
        <Group>
          <TextField
            control={control}
            name="supplier"
            label={i18n.t('Supplier')}
            kind="name"
            autoFocus
          />
          <AmountField
            control={control}
            name="totalCost"
            label={i18n.t('Total cost')}
          />
          <ChoiceField
            control={control}
            name="splitMode"
            label={i18n.t('Cost split')}
            options={optionsOf(splitModeNames())}
          />
        </Group>
        <Group caption={i18n.t('For the police register')}>
          <SellerFields withoutName />
        </Group>
        {fields.map((field, index) => (
          <LotPieceFields
            key={field.id}
            index={index}
            share={shares[index]}
            onRemove={fields.length > 1 ? removePiece : undefined}
          />
        ))}
      </ModalScreen>
    </FormProvider>
  );
}

function LeftToShare() {
  const { control } = useFormContext<LotValues>();
  const [totalCost, items] = useWatch({
    control,
    name: ['totalCost', 'items'],
  });
  const problem = splitProblem(
    totalCost || 0,
    items.map(item => item.purchasePrice || 0),
  );
  return (
    <Text
      role="status"
      variant="subhead"
      centered
      color={problem ? 'warning' : 'success'}
    >
      {problem
        ? explain(i18n, problem)
        : i18n.t('The costs add up to the total.')}
    </Text>
  );
}
