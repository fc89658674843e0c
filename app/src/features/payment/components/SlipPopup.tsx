import type { JSX } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { text } from '@consign/domain/api/fields';

import { TextField } from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { FormPopup } from '@app/components/Modal/FormPopup';
import { i18n } from '@app/language/i18n';

interface Props {
  initial: string;
  onDone: (slip: string) => void;
  onClose: () => void;
}

/** Shorter than any card's number, so that one cannot be typed here by mistake. */
const LONGEST_SLIP = 12;
const slipForm = z.object({ slip: text(LONGEST_SLIP) });

export function SlipPopup({ initial, onDone, onClose }: Props): JSX.Element {
  const form = useForm({
    resolver: zodResolver(slipForm),
    defaultValues: { slip: initial },
  });
  return (
    <FormPopup
      form={form}
      title={i18n.t('Card slip')}
      saveLabel={i18n.t('Done')}
      dirty={false}
      onSubmit={({ slip }) => onDone(slip)}
      onClose={onClose}
    >
      <Group
        footer={i18n.t(
          'The authorisation number on the slip. It helps to match the bank’s statement.',
        )}
      >
        <TextField
          control={form.control}
          name="slip"
          refusesScans
          label={i18n.t('Slip number')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
        />
      </Group>
    </FormPopup>
  );
}
