import type { JSX, Ref } from 'react';

import type { InputHandle } from '@app/components/Input/input';
import { useShared } from '@app/components/KitProvider/shared-value';
import { SearchField } from '@app/components/SearchField/SearchField';
import { i18n } from '@app/language/i18n';

import type { TillSearch } from '../search';

export const FIELD_ID = 'till-search';

interface Props {
  search: TillSearch;
  captions: boolean;
  onPhoto: () => void;
  onCamera: () => void;
  ref: Ref<InputHandle>;
}

/** Only this redraws for each of a scanner's keys. */
export function TillField({
  search,
  captions,
  onPhoto,
  onCamera,
  ref,
}: Props): JSX.Element {
  return (
    <SearchField
      ref={ref}
      id={FIELD_ID}
      label={i18n.t('Scan or search')}
      value={useShared(search.typed)}
      onChangeText={search.setText}
      submitBehavior="submit"
      onSubmitEditing={() => search.submit()}
      actions={[
        {
          icon: 'photoSearch',
          label: i18n.t('Search by photo'),
          caption: captions ? i18n.t('Photo') : undefined,
          onPress: onPhoto,
        },
        {
          icon: 'scan',
          label: i18n.t('Use the camera'),
          caption: captions ? i18n.t('Camera') : undefined,
          onPress: onCamera,
        },
      ]}
    />
  );
}
