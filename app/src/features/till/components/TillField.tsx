import type { JSX, Ref } from 'react';

import type { InputHandle } from '@app/components/Input/input';
import { useShared } from '@app/components/KitProvider/shared-value';
import { SearchField } from '@app/components/SearchField/SearchField';

import type { TillSearch } from '../hooks/useTillSearch';

export const FIELD_ID = 'till-search';

interface Props {
  search: TillSearch;
  onPhoto: () => void;
  onCamera: () => void;
  ref: Ref<InputHandle>;
}

/** Only this redraws for each of a scanner's keys. */
export function TillField({
  search,
  onPhoto,
  onCamera,
  ref,
}: Props): JSX.Element {
  return (
    <SearchField
      ref={ref}
      id={FIELD_ID}
      label="Scan or search"
      value={useShared(search.typed)}
      onChangeText={search.setText}
      submitBehavior="submit"
      onSubmitEditing={() => search.submit()}
      actions={[
        { icon: 'photoSearch', label: 'Search by photo', onPress: onPhoto },
        { icon: 'scan', label: 'Use the camera', onPress: onCamera },
      ]}
    />
  );
}
