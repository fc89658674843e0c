import { type JSX, useState } from 'react';

import { mergeProblem, type MergeRequest } from '@consign/domain/items/merge';
import { conditionNames, vatSchemeNames } from '@consign/domain/items/names';
import { type Item, MAX_PHOTOS } from '@consign/domain/items/schemas';
import { formatMoney } from '@consign/domain/money/format';
import { counted } from '@consign/domain/text/words';

import { Banner } from '@app/components/Banner/Banner';
import { Group } from '@app/components/Group/Group';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Row } from '@app/components/Row/Row';
import { toast } from '@app/components/Toast/toast';
import { saveMerge } from '@app/db/writes';
import { i18n } from '@app/language/i18n';
import { goInstead } from '@app/navigation/navigate';

import { StockRow } from './StockRow';

type Field = Exclude<keyof MergeRequest['fields'], 'photos'>;

const fields: [Field, string, (item: Item) => string | null | false][] = [
  ['title', 'Title', item => item.title],
  ['brand', 'Brand', item => item.brand],
  ['size', 'Size', item => item.size],
  [
    'condition',
    'Condition',
    item => item.condition && conditionNames(i18n)[item.condition],
  ],
  ['salePrice', 'Sale price', item => formatMoney(item.salePrice)],
  [
    'purchasePrice',
    'Purchase price',
    item => item.purchasePrice !== null && formatMoney(item.purchasePrice),
  ],
  [
    'vatScheme',
    'VAT scheme',
    item => item.vatScheme && vatSchemeNames(i18n)[item.vatScheme],
  ],
];

/** Which record stays, and which value it takes wherever the two differ. */
export function MergeChoices({ pair }: { pair: [Item, Item] }): JSX.Element {
  const [keptId, setKeptId] = useState(pair[0].id);
  const [takenFrom, setTakenFrom] = useState<Partial<Record<Field, string>>>(
    {},
  );
  const [keepPhotos, setKeepPhotos] = useState(true);
  const [kept, other] = pair[0].id === keptId ? pair : [pair[1], pair[0]];
  const problem = mergeProblem(kept, other);
  // Until the user chooses, a known value wins over an empty one.
  const differences = fields
    .filter(([name]) => kept[name] !== other[name])
    .map(([name, label, show]) => ({
      name,
      label,
      show,
      chosen:
        pair.find(item => item.id === takenFrom[name]) ??
        (show(kept) ? kept : other),
    }));

  async function save() {
    const photos = [
      ...new Set([...kept.photos, ...(keepPhotos ? other.photos : [])]),
    ];
    await saveMerge(kept.id, {
      otherId: other.id,
      fields: {
        ...Object.fromEntries(
          differences.map(({ name, chosen }) => [name, chosen[name]]),
        ),
        photos: photos.slice(0, MAX_PHOTOS),
      },
    });
    toast('Merged');
    goInstead('Item', { id: kept.id });
  }

  return (
    <ModalScreen saveLabel="Merge" onSave={problem ? undefined : save}>
      {problem && <Banner message={problem.message} />}
      <Group
        caption="Record to keep"
        footer="This cannot be undone. Both labels will find the kept piece, and both police register lines stay."
      >
        {pair.map(item => (
          <StockRow
            key={item.id}
            item={item}
            facts={[item.sku]}
            checked={item === kept}
            onPress={() => setKeptId(item.id)}
          />
        ))}
      </Group>
      {!problem &&
        differences.map(({ name, label, show, chosen }) => (
          <Group key={name} caption={label}>
            {pair.map(item => (
              <Row
                key={item.id}
                label={show(item) || 'Not set'}
                checked={item === chosen}
                onPress={() => setTakenFrom({ ...takenFrom, [name]: item.id })}
              />
            ))}
          </Group>
        ))}
      {!problem && other.photos.length > 0 && (
        <Group caption="Photos">
          <Row
            role="checkbox"
            label={`Keep the other record’s ${counted(other.photos.length, 'photo')}`}
            checked={keepPhotos}
            onPress={() => setKeepPhotos(!keepPhotos)}
          />
        </Group>
      )}
    </ModalScreen>
  );
}
