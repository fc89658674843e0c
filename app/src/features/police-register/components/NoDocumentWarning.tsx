import type { JSX } from 'react';

import { hasIdentityDocument } from '@consign/domain/police-register/lines';

import { Banner } from '@app/components/Banner/Banner';
import { useLocalQuery } from '@app/db/useLocalQuery';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

import { readConsignor } from '../consignor-lines';

/** For a form that enters a consignor's piece. */
export function NoDocumentWarning({
  consignorId: id,
}: {
  consignorId: string;
}): JSX.Element | null {
  const consignor = useLocalQuery(['held-consignor', id], db =>
    readConsignor(db, id),
  ).data;
  if (!consignor || hasIdentityDocument(consignor)) return null;
  return (
    <Banner
      flush
      message={i18n.t(
        'The police register needs the identity document of {name}.',
        { name: consignor.name },
      )}
      action={{
        label: i18n.t('Add it'),
        onPress: () => go('ConsignorForm', { consignorId: id }),
      }}
    />
  );
}
