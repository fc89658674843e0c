import { type JSX, useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';

import { PickerField } from '@app/components/Fields/Fields';
import { go } from '@app/navigation/navigate';

import { useConsignorOptions } from '../hooks/useConsignorOptions';
import type { ItemValues } from '../item-form';

/** Picks a consignor, or takes the one that is added from here. */
export function ConsignorField(): JSX.Element {
  const { control, setValue } = useFormContext<ItemValues>();
  const options = useConsignorOptions();
  const knownBefore = useRef<Set<string> | null>(null);

  useEffect(() => {
    const known = knownBefore.current;
    const added = known && options.find(({ value }) => !known.has(value));
    if (!added) return;
    knownBefore.current = null;
    setValue('consignorId', added.value, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }, [options, setValue]);

  function addConsignor() {
    knownBefore.current = new Set(options.map(({ value }) => value));
    go('ConsignorForm');
  }
  return (
    <PickerField
      control={control}
      name="consignorId"
      label="Consignor"
      options={options}
      action={{ label: 'New consignor', onPress: addConsignor }}
    />
  );
}
