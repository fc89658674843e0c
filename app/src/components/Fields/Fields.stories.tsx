import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { cents, percent, requiredText } from '@consign/domain/api/fields';

import { Button } from '../Button/Button';
import { Block } from '../Group/Block';
import { Group } from '../Group/Group';
import { optionsOf } from '../Picker/option';
import { toast } from '../Toast/toast';

import {
  AmountField,
  ChoiceField,
  DateField,
  PercentField,
  PickerField,
  SwitchField,
  TextField,
} from './Fields';

export default { title: 'Fields' };

const schema = z.object({
  title: requiredText(200),
  price: cents,
  commission: percent,
  day: z.string().nullable(),
  owner: z.string(),
  consignor: z.string().nullable(),
  label: z.boolean(),
});

export function Form(): JSX.Element {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      title: '',
      commission: 40,
      day: '2027-01-05',
      owner: 'own',
      consignor: null,
      label: true,
    },
  });
  return (
    <>
      <Group>
        <TextField control={control} name="title" label="Title" />
        <AmountField
          control={control}
          name="price"
          label="Price"
          hint="Suggested: €12.00"
        />
        <PercentField control={control} name="commission" label="Commission" />
        <DateField control={control} name="day" label="Bought on" />
        <ChoiceField
          control={control}
          name="owner"
          label="Ownership"
          options={optionsOf({ own: 'Own', consigned: 'Consigned' })}
        />
        <PickerField
          control={control}
          name="consignor"
          label="Consignor"
          noneLabel="None"
          options={optionsOf({ a: 'Camille', b: 'Inès' })}
        />
        <SwitchField control={control} name="label" label="Print a label" />
      </Group>
      <Block>
        <Button
          label="Save"
          onPress={handleSubmit(({ title, price }) =>
            toast(`${title}: ${price} cents`),
          )}
        />
      </Block>
    </>
  );
}
