import { type JSX, memo } from 'react';
import { useFormContext } from 'react-hook-form';

import { conditionNames } from '@consign/domain/items/names';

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
  const number = index + 1;
  return (
    <Group
      caption={
        share === undefined
          ? i18n.t('Piece {number}', { number })
          : i18n.t('Piece {number} | cost {amount}', {
              number,
              amount: i18n.money(share),
            })
      }
    >
      <TextField
        control={control}
        name={`${at}.title`}
        label={i18n.t('Title')}
      />
      {share === undefined && (
        <AmountField
          control={control}
          name={`${at}.purchasePrice`}
          label={i18n.t('Cost')}
        />
      )}
      <AmountField
        control={control}
        name={`${at}.salePrice`}
        label={i18n.t('Sale price')}
      />
      <Fold label={i18n.t('Brand, size and condition')}>
        <TextField
          control={control}
          name={`${at}.brand`}
          label={i18n.t('Brand')}
          kind="name"
        />
        <TextField
          control={control}
          name={`${at}.size`}
          label={i18n.t('Size')}
          kind="code"
        />
        <ChoiceField
          control={control}
          name={`${at}.condition`}
          label={i18n.t('Condition')}
          options={optionsOf(conditionNames(i18n))}
        />
      </Fold>
      {onRemove && (
        <Row
          tone="danger"
          label={i18n.t('Remove piece {number}', { number })}
          onPress={() => onRemove(index)}
        />
      )}
    </Group>
  );
});
