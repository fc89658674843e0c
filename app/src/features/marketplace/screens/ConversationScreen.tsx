import { StyleSheet, View } from 'react-native';
import type { JSX } from 'react';

import { listThreads } from '@consign/domain/marketplace/routes';
import type { Message } from '@consign/domain/marketplace/schemas';

import { useApi } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { Screen } from '@app/components/Screen/Screen';
import { Text } from '@app/components/Text/Text';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import type { ScreenProps } from '@app/navigation/params';
import { radius, space } from '@app/theme/metrics';
import { usePalette } from '@app/theme/usePalette';

import { OfferGroup } from '../components/OfferGroup';
import { ReplyGroup } from '../components/ReplyGroup';

function Bubble({
  message,
  sellerName,
}: {
  message: Message;
  sellerName: string;
}) {
  const palette = usePalette();
  const { timeZone } = useShop();
  const ours = message.from === 'shop';
  return (
    <View
      style={[
        styles.bubble,
        ours && styles.ours,
        { backgroundColor: ours ? palette.tintSoft : palette.fill },
      ]}
    >
      <Text variant="footnote" color="onFill">
        {ours ? i18n.t('You') : sellerName} |{' '}
        {i18n.instant(message.sentAt, timeZone)}
      </Text>
      <Text selectable>{message.text}</Text>
    </View>
  );
}

export function ConversationScreen({
  route,
}: ScreenProps<'Conversation'>): JSX.Element {
  const query = useApi(listThreads, {}, { keepSaved: true });
  const thread = query.data?.threads.find(({ id }) => id === route.params.id);
  return (
    <Screen title={thread?.subject}>
      <Loaded
        query={query}
        isEmpty={() => !thread}
        empty={{ message: i18n.t('This conversation was not found.') }}
      >
        {() =>
          thread && (
            <>
              <Group padded>
                {thread.messages.map(message => (
                  <Bubble
                    key={message.id}
                    message={message}
                    sellerName={thread.sellerName}
                  />
                ))}
              </Group>
              {thread.offer && (
                <OfferGroup threadId={thread.id} offer={thread.offer} />
              )}
              <ReplyGroup key={thread.id} threadId={thread.id} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '88%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.card,
  },
  ours: { alignSelf: 'flex-end' },
});
