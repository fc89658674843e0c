import { type JSX, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { isRefusal } from '@consign/domain/api/refusal';
import {
  type ContractTerms,
  type Signature,
  signature,
} from '@consign/domain/consignors/contract';
import {
  getConsignor,
  getContractTerms,
  signContract,
} from '@consign/domain/consignors/routes';

import { errorMessage } from '@app/api/errors';
import { setApiData, useApi, useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { Button } from '@app/components/Button/Button';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Notice } from '@app/components/Notice/Notice';
import { Text } from '@app/components/Text/Text';
import { toast } from '@app/components/Toast/toast';
import { useSession } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { goBack, goInstead } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';
import { space } from '@app/theme/metrics';

import { SignaturePad } from '../components/SignaturePad';

/** Below this height, the pad under the terms would leave none of them in view. */
const LOW_WINDOW = 540;

const problemOf = (strokes: Signature) =>
  signature.safeParse(strokes).error?.issues[0]?.message;

function Terms({ title, clauses }: ContractTerms): JSX.Element {
  return (
    <Group padded>
      {/* Focusable, so that a keyboard can scroll the text. */}
      <View role="document" tabIndex={0} style={styles.terms}>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        {clauses.map(({ heading, text }, i) => (
          <View key={heading}>
            <Text variant="headline">{`${i + 1}. ${heading}`}</Text>
            <Text variant="subhead">{text}</Text>
          </View>
        ))}
      </View>
    </Group>
  );
}

export function ContractScreen({
  route,
}: ScreenProps<'Contract'>): JSX.Element {
  const params = { id: route.params.id };
  const [id] = useState(newId);
  const [strokes, setStrokes] = useState<Signature>([]);
  // The text holds still from the first stroke, so what was read is what is signed.
  const query = useApi(
    getContractTerms,
    { params },
    { enabled: strokes.length === 0 },
  );
  const sign = useApiMutation(signContract);
  const terms = query.data;
  const { isOwner } = useSession();
  const isLow = useWindowDimensions().height < LOW_WINDOW;
  const [tried, setTried] = useState(false);
  const problem = tried ? problemOf(strokes) : undefined;

  async function save() {
    setTried(true);
    if (problemOf(strokes) || !terms) return;
    setTried(false);
    try {
      const saved = await sign.mutateAsync({
        params,
        body: { id, terms, signature: strokes },
      });
      setApiData(getConsignor, { params }, saved);
    } catch (error) {
      if (isRefusal(error, 'terms_changed')) setStrokes([]);
      throw error;
    }
    toast(i18n.t('Contract signed'));
    goBack();
  }

  const text = isRefusal(query.error, 'shop_unnamed') ? (
    <Group>
      <Notice
        icon="shop"
        message={errorMessage(query.error)}
        action={
          isOwner
            ? {
                label: i18n.t('Name the shop'),
                onPress: () => goInstead('ShopDetails'),
              }
            : undefined
        }
      />
    </Group>
  ) : (
    <Loaded query={query}>{shown => <Terms {...shown} />}</Loaded>
  );
  const pad = terms && (
    <>
      <View style={styles.caption}>
        <Text variant="subhead" color="secondary" style={styles.fill}>
          {i18n.t('Sign below with a finger')}
        </Text>
        <Button
          kind="plain"
          label={i18n.t('Clear')}
          onPress={() => setStrokes([])}
        />
      </View>
      <SignaturePad strokes={strokes} onChange={setStrokes} />
    </>
  );
  return (
    <ModalScreen
      saveLabel={i18n.t('Sign')}
      error={problem}
      onSave={terms && save}
      dirty={strokes.length > 0}
      scroll={!isLow}
      bottom={!isLow && pad}
    >
      {isLow ? (
        <View style={styles.sideBySide}>
          <ScrollView style={styles.fill}>{text}</ScrollView>
          <View style={styles.side}>{pad}</View>
        </View>
      ) : (
        text
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  terms: { gap: space.m },
  caption: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  sideBySide: { flex: 1, flexDirection: 'row' },
  side: { width: '46%', paddingRight: space.l },
});
