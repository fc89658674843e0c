import { View } from 'react-native';
import type { JSX } from 'react';
import { SvgXml } from 'react-native-svg';

import { useMutation } from '@tanstack/react-query';

import {
  getContractPdf,
  sendContract,
} from '@consign/domain/consignors/routes';
import type { ConsignorRecord } from '@consign/domain/consignors/schemas';
import { describeMail } from '@consign/domain/mail/schemas';
import { formatInstant } from '@consign/domain/time/format';

import { call } from '@app/api/client';
import { useApiMutation } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { printPdf } from '@app/device/print';
import { useMailState } from '@app/features/receipts/hooks/useMailState';
import { useShop } from '@app/features/session/hooks/useSession';
import { go } from '@app/navigation/navigate';
import { usePalette } from '@app/theme/usePalette';

function SignatureImage({ address }: { address: string }): JSX.Element {
  const xml = decodeURIComponent(address.slice(address.indexOf(',') + 1));
  return (
    <View role="img" aria-label="Signature">
      <SvgXml xml={xml} color={usePalette().text} width={120} height={52} />
    </View>
  );
}

export function ContractGroup({
  consignor,
}: {
  consignor: ConsignorRecord;
}): JSX.Element {
  const { id, contractSignedAt, contractCommissionPct, commissionPct } =
    consignor;
  const { timeZone } = useShop();
  const mail = useMailState(consignor.contractMail);
  const send = useApiMutation(sendContract);
  const print = useMutation({
    mutationFn: () => call(getContractPdf, { params: { id } }).then(printPdf),
    onError: toastError,
  });
  const sign = () => go('Contract', { id });

  if (!contractSignedAt) {
    return (
      <Group
        caption="Contract"
        footer="Not signed yet. Hand the screen to the consignor."
      >
        <Row label="Sign the contract" icon="sign" tone="tint" onPress={sign} />
      </Group>
    );
  }
  return (
    <Group caption="Contract" footer={mail ? describeMail(mail) : undefined}>
      <Row
        label="Signed"
        detail={formatInstant(contractSignedAt, timeZone)}
        trailing={
          consignor.contractSignature && (
            <SignatureImage address={consignor.contractSignature} />
          )
        }
      />
      <Row
        label="Print the contract"
        tone="tint"
        busy={print.isPending}
        onPress={() => print.mutate()}
      />
      <Row
        label={mail ? 'E-mail it again' : 'E-mail it'}
        tone="tint"
        busy={send.isPending}
        onPress={() => send.mutate({ params: { id } }, { onError: toastError })}
      />
      <Row
        label="Sign a new contract"
        detail={
          contractCommissionPct === commissionPct
            ? undefined
            : `The signed one says ${contractCommissionPct}%, not ${commissionPct}%.`
        }
        tone="tint"
        onPress={sign}
      />
    </Group>
  );
}
