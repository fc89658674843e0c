import { type JSX, useState } from 'react';
import { Platform } from 'react-native';

import { fold, searchWords } from '@consign/domain/text/words';

import { i18n } from '@app/language/i18n';

import { Group } from '../Group/Group';
import { LongList } from '../LongList/LongList';
import { Popup } from '../Modal/Popup';
import { Notice } from '../Notice/Notice';
import { Row } from '../Row/Row';
import { SearchField } from '../SearchField/SearchField';

import type { Option } from './option';

export interface PickerProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  /** Adds a first row that picks null. */
  noneLabel?: string;
  /** An action above the options, such as "New consignor". */
  action?: { label: string; onPress: () => unknown };
  onPick: (value: Value | null) => unknown;
  onClose: () => void;
}

const SEARCH_FROM = 9;

/** One choice among many, with a search once the list is long. */
export function Picker<Value extends string>(
  props: PickerProps<Value>,
): JSX.Element {
  const { title, options, value, noneLabel, action, onPick, onClose } = props;
  const [query, setQuery] = useState('');
  const words = searchWords(query);
  const matches = options.filter(option =>
    words.every(word =>
      fold(`${option.label} ${option.detail ?? ''}`).includes(word),
    ),
  );
  const rows = [
    ...(noneLabel && !query
      ? [{ value: null, label: noneLabel, detail: undefined }]
      : []),
    ...matches,
  ];
  const pick = (picked: Value | null) => {
    onClose();
    onPick(picked);
  };
  const renderRow = (option: (typeof rows)[number]) => (
    <Row
      key={option.value}
      label={option.label}
      detail={option.detail}
      checked={option.value === value}
      onPress={() => pick(option.value)}
    />
  );
  const actionGroup = action && (
    <Group>
      <Row
        label={action.label}
        tone="tint"
        onPress={() => {
          onClose();
          action.onPress();
        }}
      />
    </Group>
  );
  if (options.length < SEARCH_FROM) {
    return (
      <Popup title={title} onClose={onClose}>
        <Group>
          {rows.map(renderRow)}
          {rows.length === 0 && (
            <Notice message={i18n.t('Nothing to choose from yet.')} />
          )}
        </Group>
        {actionGroup}
      </Popup>
    );
  }
  return (
    <Popup title={title} onClose={onClose} scroll={false}>
      <SearchField
        label={i18n.t('Search')}
        value={query}
        onChangeText={setQuery}
        autoFocus={Platform.OS === 'web'}
        onSubmitEditing={() => query && matches[0] && pick(matches[0].value)}
      />
      <LongList
        data={rows}
        keyOf={option => option.value ?? ''}
        renderRow={renderRow}
        header={actionGroup}
        empty={{ message: i18n.t('No match. Try fewer letters.') }}
      />
    </Popup>
  );
}
