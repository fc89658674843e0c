import type { JSX } from 'react';

import { whyFixed } from '@consign/domain/items/drafts';
import { fieldLabels, fieldText } from '@consign/domain/items/names';
import { type ItemFields, MAX_PHOTOS } from '@consign/domain/items/schemas';
import { facts } from '@consign/domain/text/facts';

import { errorMessage } from '@app/api/errors';
import { type Choice, choose } from '@app/components/Dialog/dialogs';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { type HeldClash, listClashes } from '@app/db/clashes';
import type { Sql } from '@app/db/database';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { applyOwnValue, keepCurrentValue } from '@app/db/writes';
import { i18n } from '@app/language/i18n';

interface Worded extends HeldClash {
  values: { mine: string; current: string };
}

async function valueText(
  db: Sql,
  fields: Partial<ItemFields>,
  field: keyof ItemFields,
) {
  if (field !== 'consignorId')
    return fieldText(i18n, fields, field) ?? i18n.t('Not set');
  if (!fields.consignorId) return i18n.t('The shop');
  const consignor = await db.first<{ name: string }>(
    'SELECT name FROM consignors WHERE id = ?',
    [fields.consignorId],
  );
  return consignor?.name ?? i18n.t('A consignor');
}

const readClashes = async (db: Sql, itemId?: string): Promise<Worded[]> =>
  Promise.all(
    (await listClashes(db, itemId)).map(async clash => ({
      ...clash,
      values: {
        mine: await valueText(db, clash.own, clash.field),
        current: await valueText(db, clash.item, clash.field),
      },
    })),
  );

function whyNotUsable({ item, field, own }: HeldClash): string | null {
  const refusal = whyFixed(item, field);
  if (refusal) return errorMessage(refusal);
  return item.photos.length + (own.photos?.length ?? 0) > MAX_PHOTOS
    ? i18n.t(
        'A piece holds {count} photos at most. Remove some to make room.',
        { count: MAX_PHOTOS },
      )
    : null;
}

async function decide(clash: Worded) {
  const { id, item, field, values } = clash;
  const obstacle = whyNotUsable(clash);
  const choices: Choice<() => Promise<unknown>>[] = [
    { value: () => applyOwnValue(clash), label: i18n.t('Use {mine}', values) },
    {
      value: () => keepCurrentValue(id),
      label: i18n.t('Keep {current}', values),
    },
  ];
  const act = await choose({
    title: facts(item.title, fieldLabels(i18n)[field]),
    message:
      obstacle ??
      i18n.t('Someone else changed this first, so their value was kept.'),
    choices: choices.slice(obstacle ? 1 : 0),
  });
  await act?.();
}

/** This device's changes that did not go through: to one piece, or to any. */
export function Clashes({ itemId }: { itemId?: string }): JSX.Element | null {
  const { data: clashes = [] } = useLocalQuery(['clashes', itemId], db =>
    readClashes(db, itemId),
  );
  if (clashes.length === 0) return null;
  return (
    <Group
      caption={i18n.t('Changes not applied')}
      footer={i18n.t(
        'The piece was changed on another device meanwhile. Tap a change to decide.',
      )}
    >
      {clashes.map(clash => (
        <Row
          key={clash.id}
          icon="warning"
          iconColor="orange"
          label={facts(
            !itemId && clash.item.title,
            fieldLabels(i18n)[clash.field],
          )}
          detail={i18n.t('Not applied: {mine}. Now: {current}', clash.values)}
          onPress={() => decide(clash).catch(toastError)}
        />
      ))}
    </Group>
  );
}
