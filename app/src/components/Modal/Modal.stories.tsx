import { type JSX, useState } from 'react';

import { Button } from '../Button/Button';
import { Block } from '../Group/Block';
import { Group } from '../Group/Group';
import { TextRow } from '../Input/TextRow';

import { Popup } from './Popup';

export default { title: 'Modal' };

const save = () => Promise.reject(new Error('No connection to the server.'));

export function WithADraft(): JSX.Element {
  const [open, setOpen] = useState(false);
  const [name, setName] = useState('');
  return (
    <Block>
      <Button label="Open" onPress={() => setOpen(true)} />
      {open && (
        <Popup
          title="Park the cart"
          dirty={name !== ''}
          onSave={save}
          onClose={() => setOpen(false)}
        >
          <Group>
            <TextRow label="Name" value={name} onChange={setName} />
          </Group>
        </Popup>
      )}
    </Block>
  );
}
