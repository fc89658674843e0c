import { type JSX, useState } from 'react';

import { mergeableFields, mergeProblem } from '@consign/domain/items/merge';
import { fieldLabels, fieldText } from '@consign/domain/items/names';
import { type Item, MAX_PHOTOS } from '@consign/domain/items/schemas';

import { errorMessage } from '@app/api/errors';
import { Banner } from '@app/components/Banner/Banner';
import { Group } from '@app/components/Group/Group';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Row } from '@app/components/Row/Row';
import { toast } from '@app/components/Toast/toast';
import { saveMerge } from '@app/db/writes';
import { i18n } from '@app/language/i18n';
import { goInstead } from '@app/navigation/navigate';

import { StockRow } from './StockRow';

const fields = mergeableFields.keyof().exclude(['photos']).options;
type Field = (typeof fields)[number];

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
    .filter(name => kept[name] !== other[name])
    .map(name => ({
      name,
      chosen:
        pair.find(item => item.id === takenFrom[name]) ??
        (fieldText(i18n, kept, name) ? kept : other),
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
    toast(i18n.t('Merged'));
    goInstead('Item', { id: kept.id });
  }

  return (
    <ModalScreen
      saveLabel={i18n.t('Merge')}
      onSave={problem ? undefined : save}
    >
      {problem && <Banner message={errorMessage(problem)} />}
      <Group
        caption={i18n.t('Record to keep')}
        footer={i18n.t(
          'This cannot be undone. Both labels will find the kept piece, and both police register lines stay.',
        )}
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
        differences.map(({ name, chosen }) => (
          <Group key={name} caption={fieldLabels(i18n)[name]}>
            {pair.map(item => (
              <Row
                key={item.id}
                label={fieldText(i18n, item, name) ?? i18n.t('Not set')}
                checked={item === chosen}
                onPress={() => setTakenFrom({ ...takenFrom, [name]: item.id })}
              />
            ))}
          </Group>
        ))}
      {!problem && other.photos.length > 0 && (
        <Group caption={i18n.t('Photos')}>
          <Row
            role="checkbox"
            label={i18n.t(
              '{count, plural, one {Keep the other record’s # photo} other {Keep the other record’s # photos}}',
              { count: other.photos.length },
            )}
            checked={keepPhotos}
            onPress={() => setKeepPhotos(!keepPhotos)}
          />
        </Group>
      )}
    </ModalScreen>
  );
}
