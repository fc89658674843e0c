import { type JSX, useState } from 'react';
import { StyleSheet, View } from 'react-native';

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

import { setApiData, useApi, useApiMutation } from '@app/api/hooks';
import { newId } from '@app/api/ids';
import { Button } from '@app/components/Button/Button';
import { Group } from '@app/components/Group/Group';
import { Loaded } from '@app/components/Loaded/Loaded';
import { ModalScreen } from '@app/components/Modal/ModalScreen';
import { Text } from '@app/components/Text/Text';
import { toast } from '@app/components/Toast/toast';
import { goBack } from '@app/navigation/navigate';
import type { ScreenProps } from '@app/navigation/params';
import { space } from '@app/theme/metrics';

import { SignaturePad } from '../components/SignaturePad';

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
    toast('Contract signed');
    goBack();
  }

  return (
    <ModalScreen
      saveLabel="Sign"
      error={problem}
      onSave={terms && save}
      dirty={strokes.length > 0}
      bottom={
        terms && (
          <>
            <View style={styles.caption}>
              <Text variant="subhead" color="secondary" style={styles.prompt}>
                Sign below with a finger
              </Text>
              <Button
                kind="plain"
                label="Clear"
                onPress={() => setStrokes([])}
              />
            </View>
            <SignaturePad strokes={strokes} onChange={setStrokes} />
          </>
        )
      }
    >
      <Loaded query={query}>{shown => <Terms {...shown} />}</Loaded>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  terms: { gap: space.m },
  caption: { flexDirection: 'row', alignItems: 'center' },
  prompt: { flex: 1 },
});
