import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { getShop } from '@consign/domain/accounts/routes';
import { type Shop, shopSettings } from '@consign/domain/accounts/schemas';
import { vatSchemeNames } from '@consign/domain/items/names';
import { formatIban, optionalIban } from '@consign/domain/money/iban';

import { useApi } from '@app/api/hooks';
import {
  AmountField,
  ChoiceField,
  NumberField,
  PercentField,
  TextField,
} from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { PendingModal } from '@app/components/Modal/PendingModal';
import { i18n } from '@app/language/i18n';
import { goBack } from '@app/navigation/navigate';

import { useSaveShop } from '../hooks/useSaveShop';

const rules = shopSettings
  .pick({
    vatMode: true,
    vatRate: true,
    payoutDelayDays: true,
    staffDiscountCeiling: true,
    staffRefundLimit: true,
  })
  .extend({ iban: optionalIban.transform(typed => typed || null) });

const vatModes = () => [
  {
    value: 'margin',
    label: vatSchemeNames(i18n).margin,
    detail: i18n.t('On the sale price less the purchase price'),
  },
  {
    value: 'standard',
    label: vatSchemeNames(i18n).standard,
    detail: i18n.t('On the whole sale price'),
  },
];

function MoneyRulesForm({ shop }: { shop: Shop }): JSX.Element {
  const saveShop = useSaveShop();
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm({
    resolver: zodResolver(rules),
    values: { ...shop, iban: formatIban(shop.iban ?? '') },
    resetOptions: { keepDirtyValues: true },
  });

  const save = handleSubmit(async values => {
    await saveShop(values, dirtyFields);
    goBack();
  });

  return (
    <ModalScreen dirty={isDirty} onSave={save}>
      <Group
        caption={i18n.t('VAT')}
        footer={i18n.t(
          'On a consigned piece, VAT is due on the commission only. Enter 0 if the shop is exempt. Past sales do not change.',
        )}
      >
        <ChoiceField
          list
          control={control}
          name="vatMode"
          label={i18n.t('VAT mode')}
          options={vatModes()}
        />
        <PercentField
          control={control}
          name="vatRate"
          label={i18n.t('VAT rate')}
        />
      </Group>
      <Group
        caption={i18n.t('Payouts')}
        footer={i18n.t(
          'A consignor’s share is “due later” for this many days after the sale. SEPA files are paid from the shop’s IBAN.',
        )}
      >
        <NumberField
          control={control}
          name="payoutDelayDays"
          label={i18n.t('Days before a consignor is paid')}
        />
        <TextField
          control={control}
          name="iban"
          label={i18n.t('The shop’s IBAN')}
          kind="code"
        />
      </Group>
      <Group
        caption={i18n.t('Discounts')}
        footer={i18n.t('An owner can approve more at the till.')}
      >
        <PercentField
          control={control}
          name="staffDiscountCeiling"
          label={i18n.t('Most that staff may take off')}
        />
      </Group>
      <Group
        caption={i18n.t('Refunds')}
        footer={i18n.t(
          'For each sale. An owner can approve more at the till. Credit notes and exchanges have no limit.',
        )}
      >
        <AmountField
          control={control}
          name="staffRefundLimit"
          label={i18n.t('Most that staff may refund')}
        />
      </Group>
    </ModalScreen>
  );
}

/** It reads the shop from the server, since a device never keeps the IBAN. */
export function MoneyRulesScreen(): JSX.Element {
  const query = useApi(getShop);
  if (query.data) return <MoneyRulesForm shop={query.data} />;
  return <PendingModal query={query} />;
}
