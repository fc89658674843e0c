import type { JSX } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { listCustomers } from '@consign/domain/sales/routes';
import { type Customer, customer } from '@consign/domain/sales/schemas';

import { useApi } from '@app/api/hooks';
import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { tillActions } from '../slice';

export function CustomerPopup({
  onClose,
}: {
  onClose: () => void;
}): JSX.Element {
  const dispatch = useAppDispatch();
  const given = useAppSelector(state => state.till.cart.customer);
  const form = useForm({
    resolver: zodResolver(customer),
    defaultValues: given ?? { name: '', email: '' },
  });
  const q = useWatch({ control: form.control, name: 'name' })?.trim() ?? '';
  const looking = form.formState.isDirty && q.length > 1;
  const { data } = useApi(
    listCustomers,
    { query: { q, limit: 4 } },
    { enabled: looking, keepPrevious: true },
  );
  const earlier = (looking && data?.customers) || [];

  function save(chosen: Customer | null) {
    dispatch(
      tillActions.customerSet(chosen?.name || chosen?.email ? chosen : null),
    );
  }

  function choose(chosen: Customer | null) {
    save(chosen);
    onClose();
  }

  return (
    <FormPopup
      form={form}
      title={i18n.t('Customer')}
      saveLabel={i18n.t('Done')}
      compact={false}
      onSubmit={save}
      onClose={onClose}
    >
      <Group
        footer={i18n.t(
          'Both are optional. They help to find this sale later, and to e-mail its receipt.',
        )}
      >
        <TextField
          control={form.control}
          name="name"
          label={i18n.t('Name')}
          kind="name"
          autoFocus
        />
        <TextField
          control={form.control}
          name="email"
          label={i18n.t('E-mail')}
          kind="email"
        />
      </Group>
      {earlier.length > 0 && (
        <Group caption={i18n.t('Earlier customers')}>
          {earlier.map(known => (
            <Row
              key={`${known.name} ${known.email}`}
              label={known.name || known.email}
              detail={known.name && known.email}
              chevron={false}
              onPress={() => choose(known)}
            />
          ))}
        </Group>
      )}
      {given && (
        <Group>
          <Row
            label={i18n.t('Remove customer')}
            tone="danger"
            onPress={() => choose(null)}
          />
        </Group>
      )}
    </FormPopup>
  );
}
