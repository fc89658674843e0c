import { type JSX, useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { newId } from '@app/api/ids';
import { PickerField } from '@app/components/Fields/Fields';
import { NoDocumentWarning } from '@app/features/police-register/components/NoDocumentWarning';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { useConsignorOptions } from '../hooks/useConsignorOptions';
import type { ItemValues } from '../item-form';

/** Picks a consignor, or takes the one that is added from here. */
export function ConsignorField(): JSX.Element {
  const { control, setValue } = useFormContext<ItemValues>();
  const consignorId = useWatch({ control, name: 'consignorId' });
  const options = useConsignorOptions();
  const awaited = useRef<string>(null);

  useEffect(() => {
    const added = options.find(({ value }) => value === awaited.current);
    if (!added) return;
    awaited.current = null;
    setValue('consignorId', added.value, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }, [options, setValue]);

  function addConsignor() {
    awaited.current = newId();
    go('ConsignorForm', { newId: awaited.current });
  }
  return (
    <>
      <PickerField
        control={control}
        name="consignorId"
        label={i18n.t('Consignor')}
        options={options}
        action={{ label: i18n.t('New consignor'), onPress: addConsignor }}
      />
      {consignorId && <NoDocumentWarning consignorId={consignorId} />}
    </>
  );
}
