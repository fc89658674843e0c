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

import { call } from '@app/api/client';
import { useApiMutation } from '@app/api/hooks';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { printPdf } from '@app/device/print';
import { useMailState } from '@app/features/receipts/hooks/useMailState';
import { useShop } from '@app/features/session/hooks/useSession';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { usePalette } from '@app/theme/usePalette';

function SignatureImage({ address }: { address: string }): JSX.Element {
  const xml = decodeURIComponent(address.slice(address.indexOf(',') + 1));
  return (
    <View role="img" aria-label={i18n.t('Signature')}>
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
        caption={i18n.t('Contract')}
        footer={i18n.t('Not signed yet. Hand the screen to the consignor.')}
      >
        <Row
          label={i18n.t('Sign the contract')}
          icon="sign"
          tone="tint"
          onPress={sign}
        />
      </Group>
    );
  }
  return (
    <Group
      caption={i18n.t('Contract')}
      footer={mail ? describeMail(i18n, mail) : undefined}
    >
      <Row
        label={i18n.t('Signed')}
        detail={i18n.instant(contractSignedAt, timeZone)}
        trailing={
          consignor.contractSignature && (
            <SignatureImage address={consignor.contractSignature} />
          )
        }
      />
      <Row
        label={i18n.t('Print the contract')}
        tone="tint"
        busy={print.isPending}
        onPress={() => print.mutate()}
      />
      <Row
        label={mail ? i18n.t('E-mail it again') : i18n.t('E-mail it')}
        tone="tint"
        busy={send.isPending}
        onPress={() => send.mutate({ params: { id } }, { onError: toastError })}
      />
      <Row
        label={i18n.t('Sign a new contract')}
        detail={
          contractCommissionPct === commissionPct
            ? undefined
            : i18n.t('The signed one says {signed}, not {present}.', {
                signed: i18n.percent(contractCommissionPct ?? 0),
                present: i18n.percent(commissionPct),
              })
        }
        tone="tint"
        onPress={sign}
      />
    </Group>
  );
}
