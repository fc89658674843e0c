import type { JSX } from 'react';

import { itemFacts } from '@consign/domain/items/names';
import { stockImportReasons } from '@consign/domain/stock-import/reasons';
import type { ImportResult } from '@consign/domain/stock-import/routes';
import { facts } from '@consign/domain/text/facts';

import { Banner } from '@app/components/Banner/Banner';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { SwitchRow } from '@app/components/Row/SwitchRow';
import { RowReport } from '@app/features/files/components/RowProblems';
import { i18n } from '@app/language/i18n';

import { LookAlikes, type Verdicts } from './LookAlikes';

export interface ImportChoices {
  createConsignors: boolean;
  anyStatus: boolean;
  addRepeats: boolean;
  verdicts: Verdicts;
}

interface Props {
  preview: ImportResult;
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => void;
}

const NAMES_SHOWN = 12;
const UNKNOWN_STATUS = stockImportReasons.unknownStatus({ cell: '' }).code;

function NewPieces({ items, count, total, consigned }: ImportResult) {
  return (
    <Group caption={i18n.t('Preview')}>
      <Row
        bold
        label={i18n.t('{count, plural, one {# piece} other {# pieces}}', {
          count,
        })}
        detail={i18n.t('Consigned: {consigned}. The shop’s own: {own}.', {
          consigned: i18n.number(consigned),
          own: i18n.number(count - consigned),
        })}
        value={i18n.money(total)}
      />
      {items.map(item => (
        <Row
          key={item.id}
          label={item.title}
          detail={facts(
            ...itemFacts(i18n, item),
            item.depositedOn &&
              i18n.t('Deposited on {day}', { day: i18n.day(item.depositedOn) }),
            item.commissionPct !== null &&
              i18n.t('Commission {rate}', {
                rate: i18n.percent(item.commissionPct),
              }),
          )}
          value={i18n.money(item.salePrice)}
        />
      ))}
    </Group>
  );
}

/** What importing the file would do. */
export function ImportReport({
  preview,
  choices,
  onChange,
}: Props): JSX.Element {
  const { newConsignors, unchangedRows, alreadyImported, lookAlikes } = preview;
  const names = newConsignors.slice(0, NAMES_SHOWN).map(({ name }) => name);
  if (newConsignors.length > NAMES_SHOWN) names.push('…');
  const hasUnknownStatus = preview.problems.some(
    ({ reason }) => reason.code === UNKNOWN_STATUS,
  );
  // Look-alikes have a list of their own.
  const asked = new Set(lookAlikes.map(({ row }) => row));
  const problems = preview.problems.filter(({ row }) => !asked.has(row));
  const problemCount =
    preview.problemCount - (preview.problems.length - problems.length);
  return (
    <>
      {alreadyImported > 0 && (
        <Banner
          tone="tint"
          message={i18n.t(
            'This file has already brought in {count, plural, one {# piece} other {# pieces}}. Nothing is added twice.',
            { count: alreadyImported },
          )}
        />
      )}
      {newConsignors.length > 0 && (
        <Group
          footer={i18n.t(
            'New consignors get a commission of {rate}. Check first for a known name that is spelt another way.',
            { rate: i18n.percent(preview.usualCommission) },
          )}
        >
          <SwitchRow
            label={i18n.t(
              '{count, plural, one {Add # new consignor} other {Add # new consignors}}',
              { count: newConsignors.length },
            )}
            detail={names.join(', ')}
            value={choices.createConsignors}
            onChange={createConsignors => onChange({ createConsignors })}
          />
        </Group>
      )}
      {preview.count > 0 && <NewPieces {...preview} />}
      <LookAlikes
        lookAlikes={lookAlikes}
        lookAlikeCount={preview.lookAlikeCount}
        verdicts={choices.verdicts}
        onChange={verdicts => onChange({ verdicts })}
      />
      {(choices.addRepeats || unchangedRows > 0) && (
        <Group
          footer={
            choices.addRepeats
              ? undefined
              : i18n.t(
                  '{count, plural, one {# row is left out, as an earlier file had the same piece.} other {# rows are left out, as an earlier file had the same pieces.}}',
                  { count: unchangedRows },
                )
          }
        >
          <SwitchRow
            label={i18n.t('Add repeated rows too')}
            detail={i18n.t('If they are new pieces that only look the same')}
            value={choices.addRepeats}
            onChange={addRepeats => onChange({ addRepeats })}
          />
        </Group>
      )}
      <RowReport
        problems={problems}
        problemCount={problemCount}
        notes={preview.notes}
      />
      {(choices.anyStatus || hasUnknownStatus) && (
        <Group>
          <SwitchRow
            label={i18n.t('Put rows of unknown status on sale')}
            value={choices.anyStatus}
            onChange={anyStatus => onChange({ anyStatus })}
          />
        </Group>
      )}
    </>
  );
}
