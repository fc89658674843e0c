import { type JSX, memo } from 'react';
import { useFormContext } from 'react-hook-form';

import { conditionNames } from '@consign/domain/items/names';
import { formatMoney } from '@consign/domain/money/format';

import {
  AmountField,
  ChoiceField,
  TextField,
} from '@app/components/Fields/Fields';
import { Group } from '@app/components/Group/Group';
import { optionsOf } from '@app/components/Picker/option';
import { Fold } from '@app/components/Row/Fold';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';

import type { LotValues } from '../lot-form';

interface Props {
  index: number;
  /** Its part of an equal split. Without one, its cost is typed. */
  share?: number;
  onRemove?: (index: number) => void;
}

export const LotPieceFields = memo(function Piece({
  index,
  share,
  onRemove,
}: Props): JSX.Element {
  const { control } = useFormContext<LotValues>();
  const at = `items.${index}` as const;
  const caption = `Piece ${index + 1}`;
  return (
    <Group
      caption={
        share === undefined
          ? caption
          : `${caption} | cost ${formatMoney(share)}`
      }
    >
      <TextField control={control} name={`${at}.title`} label="Title" />
      {share === undefined && (
        <AmountField
          control={control}
          name={`${at}.purchasePrice`}
          label="Cost"
        />
      )}
      <AmountField
        control={control}
        name={`${at}.salePrice`}
        label="Sale price"
      />
      <Fold label="Brand, size and condition">
        <TextField
          control={control}
          name={`${at}.brand`}
          label="Brand"
          kind="name"
        />
        <TextField
          control={control}
          name={`${at}.size`}
          label="Size"
          kind="code"
        />
        <ChoiceField
          control={control}
          name={`${at}.condition`}
          label="Condition"
          options={optionsOf(conditionNames(i18n))}
        />
      </Fold>
      {onRemove && (
        <Row
          tone="danger"
          label={`Remove piece ${index + 1}`}
          onPress={() => onRemove(index)}
        />
      )}
    </Group>
  );
});
