import { type JSX, useMemo } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { shopSettings } from '@consign/domain/accounts/schemas';

import {
  ChoiceField,
  PickerField,
  TextField,
} from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { optionsOf } from '@app/components/Picker/option';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { goBack } from '@app/navigation/navigate';

import { useSaveShop } from '../hooks/useSaveShop';
import { languageNames } from '../names';
import { timeZoneOptions } from '../time-zones';

const details = shopSettings.pick({
  name: true,
  address: true,
  phone: true,
  email: true,
  registrationNumber: true,
  vatNumber: true,
  receiptFooter: true,
  language: true,
  timeZone: true,
});

export function ShopDetailsScreen(): JSX.Element {
  const shop = useShop();
  const saveShop = useSaveShop();
  const zones = useMemo(() => timeZoneOptions(shop.timeZone), [shop.timeZone]);
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm({ resolver: zodResolver(details), defaultValues: shop });

  const save = handleSubmit(async values => {
    await saveShop(values, dirtyFields);
    goBack();
  });

  return (
    <ModalScreen dirty={isDirty} onSave={save}>
      <Group
        footer={i18n.t(
          'These are printed on receipts and contracts. Replies to the shop’s e-mails go to this address.',
        )}
      >
        <TextField
          control={control}
          name="name"
          label={i18n.t('Name')}
          kind="name"
        />
        <TextField
          control={control}
          name="address"
          label={i18n.t('Address')}
          multiline
        />
        <TextField
          control={control}
          name="phone"
          label={i18n.t('Phone')}
          kind="phone"
        />
        <TextField
          control={control}
          name="email"
          label={i18n.t('E-mail')}
          kind="email"
        />
      </Group>
      <Group>
        <TextField
          control={control}
          name="registrationNumber"
          label={i18n.t('Company number (SIRET)')}
          kind="code"
        />
        <TextField
          control={control}
          name="vatNumber"
          label={i18n.t('VAT number')}
          kind="code"
        />
      </Group>
      <Group
        footer={i18n.t('Opening hours or your returns policy, for example.')}
      >
        <TextField
          control={control}
          name="receiptFooter"
          label={i18n.t('Foot of the receipt')}
          multiline
        />
      </Group>
      <Group
        footer={i18n.t('The time zone decides which day a sale belongs to.')}
      >
        <ChoiceField
          control={control}
          name="language"
          label={i18n.t('Language of documents and e-mails')}
          options={optionsOf(languageNames)}
        />
        <PickerField
          control={control}
          name="timeZone"
          label={i18n.t('Time zone')}
          options={zones}
        />
      </Group>
    </ModalScreen>
  );
}
