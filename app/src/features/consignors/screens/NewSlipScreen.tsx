import { type JSX, useState } from 'react';

import { createSlip, slipKind } from '@consign/domain/consignors/slips';
import { isOnShelf } from '@consign/domain/items/give-back';
import { itemFacts } from '@consign/domain/items/names';
import { fold, searchWords } from '@consign/domain/text/words';

import { useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { Group } from '@app/components/Group/Group';
import { ItemRow } from '@app/components/ItemRow/ItemRow';
import { LongList } from '@app/components/LongList/LongList';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { useSaving } from '@app/components/Modal/useSaving';
import { Row } from '@app/components/Row/Row';
import { SearchField } from '@app/components/SearchField/SearchField';
import { localDb } from '@app/db/current';
import { findItemByCode, selectItems } from '@app/db/items';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { flushWritesFor } from '@app/db/writes';
import { CameraScanner } from '@app/features/photos/components/CameraScanner';
import { ItemThumbnail } from '@app/features/photos/components/ItemThumbnail';
import { i18n } from '@app/language/i18n';
import { goInstead } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';

/** Picks a consignor's pieces, by ticking or scanning, for a deposit slip or to give them back. */
export function NewSlipScreen({ route }: ScreenProps<'NewSlip'>): JSX.Element {
  const { consignorId, ids } = route.params;
  const kind = slipKind.catch('deposit').parse(route.params.kind);
  const [id] = useState(newId);
  const [given] = useState<ReadonlySet<string>>(() => new Set(ids?.split(',')));
  const [ticked, setTicked] = useState(given);
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const [hasCamera, setHasCamera] = useState(false);
  const pieces = useLocalQuery(['slip-pieces', consignorId], async db =>
    (
      await selectItems(
        db,
        "WHERE consignor_id = ? AND +status = 'in_stock' ORDER BY created_at DESC",
        [consignorId],
      )
    ).filter(isOnShelf),
  );
  const words = searchWords(typed);
  const shown = pieces.data?.filter(({ title, brand, sku }) =>
    words.every(word => fold(`${title} ${brand} ${sku}`).includes(word)),
  );
  // A ticked piece that has been sold meanwhile is left out.
  const itemIds = (pieces.data ?? [])
    .map(piece => piece.id)
    .filter(each => ticked.has(each))
    .reverse();
  const count = itemIds.length;

  const showSlip = () => goInstead('Slip', { id });
  const create = useApiMutation(createSlip, { onSavedLate: showSlip });
  const { save, saving, failure } = useSaving(async () => {
    await flushWritesFor(itemIds);
    await create.mutateAsync({
      params: { id: consignorId },
      body: { id, kind, itemIds },
    });
    showSlip();
  });

  const tick = (...more: string[]) =>
    setTicked(before => new Set([...before, ...more]));
  const untick = (pieceId: string) =>
    setTicked(before => new Set([...before].filter(each => each !== pieceId)));

  async function takeScanned(code: string, isTyped: boolean) {
    const item = await findItemByCode(await localDb(), code, {
      except: [...ticked],
    });
    // Words are left in the field, where they filter the list.
    if (!item && isTyped && !/\d{6}/.test(code)) return;
    setTyped('');
    if (!item)
      return setProblem(i18n.t('No piece has the code {code}.', { code }));
    if (item.consignorId !== consignorId || !isOnShelf(item))
      return setProblem(
        i18n.t('“{title}” is not among this consignor’s pieces on sale.', {
          title: item.title,
        }),
      );
    setProblem(null);
    tick(item.id);
  }

  return (
    <ModalScreen
      title={kind === 'return' ? i18n.t('Give pieces back') : undefined}
      scroll={false}
      dirty={ticked !== given && count > 0}
      error={failure}
      bottom={
        <Button
          label={
            kind === 'return'
              ? i18n.t(
                  '{count, plural, one {Give back # piece} other {Give back # pieces}}',
                  { count },
                )
              : i18n.t(
                  '{count, plural, one {Make the slip for # piece} other {Make the slip for # pieces}}',
                  { count },
                )
          }
          disabled={count === 0}
          busy={saving}
          onPress={save}
        />
      }
    >
      <SearchField
        label={i18n.t('Scan or search their pieces')}
        value={typed}
        onChangeText={setTyped}
        autoFocus={!ids}
        submitBehavior="submit"
        onSubmitEditing={event => takeScanned(event.nativeEvent.text, true)}
        actions={[
          {
            icon: 'scan',
            label: i18n.t('Scan with the camera'),
            onPress: () => setHasCamera(true),
          },
        ]}
      />
      {hasCamera && (
        <CameraScanner
          low
          onScan={code => takeScanned(code, false)}
          onClose={() => setHasCamera(false)}
          onUnavailable={message => {
            setHasCamera(false);
            setProblem(message);
          }}
        />
      )}
      {problem && <Banner message={problem} />}
      <LongList
        data={shown}
        query={pieces}
        header={
          Boolean(shown?.length) && (
            <Group>
              {shown?.some(piece => !ticked.has(piece.id)) ? (
                <Row
                  tone="tint"
                  label={i18n.t('Tick them all')}
                  onPress={() => tick(...shown.map(piece => piece.id))}
                />
              ) : (
                <Row
                  tone="tint"
                  label={i18n.t('Untick them all')}
                  onPress={() => setTicked(new Set())}
                />
              )}
            </Group>
          )
        }
        keyOf={piece => piece.id}
        renderRow={piece => (
          <ItemRow
            title={piece.title}
            facts={itemFacts(i18n, piece)}
            price={i18n.money(piece.salePrice)}
            thumbnail={<ItemThumbnail item={piece} />}
            query={typed}
            checked={ticked.has(piece.id)}
            onPress={() =>
              ticked.has(piece.id) ? untick(piece.id) : tick(piece.id)
            }
          />
        )}
        empty={{
          message: typed
            ? i18n.t('No piece on sale matches. Try other words.')
            : i18n.t('This consignor has no piece on sale.'),
        }}
      />
    </ModalScreen>
  );
}
