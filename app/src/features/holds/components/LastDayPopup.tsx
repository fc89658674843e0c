import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { extendHold } from '@consign/domain/holds/routes';
import type { Hold } from '@consign/domain/holds/schemas';

import { useApiMutation } from '@app/api/hooks';
import { DateField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { i18n } from '@app/language/i18n';

interface Props {
  hold: Hold;
  onClose: () => void;
}

export function LastDayPopup({ hold, onClose }: Props): JSX.Element {
  const form = useForm({
    resolver: zodResolver(extendHold.body),
    defaultValues: { until: hold.until },
  });
  const extend = useApiMutation(extendHold, { onSavedLate: onClose });
  return (
    <FormPopup
      title={i18n.t('Last day')}
      form={form}
      onSubmit={body => extend.mutateAsync({ params: { id: hold.id }, body })}
      onClose={onClose}
    >
      <Group>
        <DateField
          control={form.control}
          name="until"
          label={i18n.t('Last day')}
        />
      </Group>
    </FormPopup>
  );
}
