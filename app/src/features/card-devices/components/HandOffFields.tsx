import type { JSX } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import type { HandOffPlatform } from '@consign/domain/card-devices/hand-off';

import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { Fold } from '@app/components/Row/Fold';
import { Row } from '@app/components/Row/Row';

import type { DeviceDraft, DeviceValues } from '../device-form';

interface Props {
  control: Control<DeviceDraft, unknown, DeviceValues>;
}

const BLANKS = [
  ['{amount} or {cents}', 'The amount, as 19.99 or as 1999'],
  ['{callback}', 'Where the app sends its answer'],
  [
    '{success} and {failure}',
    'Instead, for an app that wants one address for each',
  ],
  ['{reference}', 'Our reference for the payment, if the app takes one'],
  ['{currency}', 'EUR'],
] as const;

function TemplateFields({
  control,
  platform,
  phone,
}: Props & { platform: HandOffPlatform; phone: string }): JSX.Element {
  const at = `handOff.${platform}` as const;
  const link = useWatch({ control, name: `${at}.link` });
  const field = { control, kind: 'url' } as const;
  return (
    <Group caption={`On ${phone}`}>
      <TextField
        {...field}
        name={`${at}.link`}
        label={`Link for ${phone}`}
        hint="For example payapp://pay?amount={amount}&back={callback}"
      />
      {link.includes('{callback}') && (
        <>
          <TextField
            {...field}
            name={`${at}.successField`}
            label="Field that holds the result"
            placeholder="For example status"
          />
          <TextField
            {...field}
            name={`${at}.successValue`}
            label="Its value when paid"
            placeholder="For example success"
            hint="Leave empty only if the app sends this field for paid payments alone."
          />
        </>
      )}
      {link !== '' && (
        <TextField
          {...field}
          name={`${at}.referenceField`}
          label="Field that holds the app’s reference"
          hint="Optional. It helps match your provider’s statement."
        />
      )}
    </Group>
  );
}

export function HandOffFields({ control }: Props): JSX.Element {
  return (
    <>
      <TemplateFields control={control} platform="ios" phone="iPhone" />
      <TemplateFields control={control} platform="android" phone="Android" />
      <Group footer="Ask your provider for the link that lets another app start a payment (a “URL scheme” or “app switch”). Fill in only the phones that you use.">
        <Fold label="What the till fills in">
          {BLANKS.map(([blank, meaning]) => (
            <Row key={blank} label={blank} detail={meaning} />
          ))}
        </Fold>
      </Group>
    </>
  );
}
