import { type JSX, useState } from 'react';

import { toast } from '../Toast/toast';

import { SearchField } from './SearchField';

export default { title: 'SearchField' };

export function WithActions(): JSX.Element {
  const [text, setText] = useState('seza');
  return (
    <SearchField
      label="Scan or search"
      value={text}
      onChangeText={setText}
      actions={[
        { icon: 'scan', label: 'Scan', onPress: () => toast('Scanning') },
      ]}
    />
  );
}
