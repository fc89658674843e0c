import { type JSX, useState } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { addShop } from '@consign/domain/pop-ups/routes';

import { useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { i18n } from '@app/language/i18n';
import { goBack } from '@app/navigation/navigate';

export function NewShopScreen(): JSX.Element {
  const [id] = useState(newId);
  const add = useApiMutation(addShop, { onSavedLate: () => goBack() });
  const form = useForm({
    resolver: zodResolver(addShop.body),
    defaultValues: { id, name: '' },
  });
  const save = form.handleSubmit(async body => {
    await add.mutateAsync({ body });
    goBack();
  });

  return (
    <ModalScreen compact dirty={form.formState.isDirty} onSave={save}>
      <Group
        footer={i18n.t(
          'It starts empty, with this shop’s VAT, language and payout settings. Give its own address and SIRET in its Settings.',
        )}
      >
        <TextField
          control={form.control}
          name="name"
          label={i18n.t('Shop name')}
          autoFocus
        />
      </Group>
    </ModalScreen>
  );
}
