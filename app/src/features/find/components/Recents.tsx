import type { JSX } from 'react';

import { Group } from '@app/components/Group/Group';
import { Notice } from '@app/components/Notice/Notice';
import { Row } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { recentsCleared } from '../slice';

export function Recents({
  onPick,
}: {
  onPick: (text: string) => void;
}): JSX.Element {
  const dispatch = useAppDispatch();
  const recents = useAppSelector(state => state.find.recents);
  if (recents.length === 0) {
    return (
      <Group>
        <Notice
          message={i18n.t(
            'Type a piece, a consignor, a receipt’s number or a screen’s name. Or scan a label or a receipt.',
          )}
        />
      </Group>
    );
  }
  return (
    <Group caption={i18n.t('Recent')}>
      {recents.map(text => (
        <Row
          key={text}
          label={text}
          icon="recent"
          chevron={false}
          onPress={() => onPick(text)}
        />
      ))}
      <Row
        label={i18n.t('Clear recent searches')}
        tone="tint"
        onPress={() => dispatch(recentsCleared())}
      />
    </Group>
  );
}
