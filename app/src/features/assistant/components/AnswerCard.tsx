import { StyleSheet, View } from 'react-native';
import type { JSX } from 'react';

import { type Answer, formatValue } from '@consign/domain/assistant/schemas';

import { Group } from '@app/components/Group/Group';
import { Fold } from '@app/components/Row/Fold';
import { Row } from '@app/components/Row/Row';
import { Text } from '@app/components/Text/Text';
import { i18n } from '@app/language/i18n';
import { HAIRLINE, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { BarChart } from './BarChart';

interface Props {
  answer: Answer;
  onOpenLink: (link: string) => void;
}

export function AnswerCard({
  answer: { answerType, payload, screenLink, proposedAction },
  onOpenLink,
}: Props): JSX.Element {
  const palette = usePalette();
  const { reading, value, unit = 'count', rows = [], note } = payload;
  const listed = rows.map(({ link, ...row }, at) => (
    <Row
      key={at}
      label={row.label}
      detail={row.detail}
      value={
        row.value === undefined ? undefined : formatValue(i18n, row.value, unit)
      }
      valueTone="text"
      onPress={link ? () => onOpenLink(link) : undefined}
    />
  ));
  return (
    <Group
      footer={
        screenLink
          ? i18n.t(
              'The assistant can be wrong. Check the screen that it opens.',
            )
          : undefined
      }
    >
      <View
        role="status"
        style={[styles.head, { borderColor: palette.separator }]}
      >
        <Text
          variant={answerType === 'list' ? 'headline' : 'subhead'}
          color={answerType === 'list' ? 'text' : 'secondary'}
        >
          {reading}
        </Text>
        {answerType === 'number' && value !== undefined && (
          <Text variant="largeTitle" selectable>
            {formatValue(i18n, value, unit)}
          </Text>
        )}
        {answerType === 'chart' && <BarChart rows={rows} unit={unit} />}
        {note && !proposedAction ? (
          <Text variant="subhead" color="secondary">
            {note}
          </Text>
        ) : null}
      </View>
      {answerType === 'chart' ? (
        <Fold label={i18n.t('Figures')}>{listed}</Fold>
      ) : (
        listed
      )}
      {screenLink && (
        <Row
          tone="tint"
          icon="open"
          label={i18n.t('Open screen')}
          onPress={() => onOpenLink(screenLink)}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  head: { padding: space.l, gap: space.xs, borderBottomWidth: HAIRLINE },
});
