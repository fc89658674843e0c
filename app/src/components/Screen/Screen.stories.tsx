import type { JSX } from 'react';

import { Button } from '../Button/Button';
import { Group } from '../Group/Group';
import { Row } from '../Row/Row';
import { toast } from '../Toast/toast';

import { BottomBar } from './BottomBar';
import { FrameContext, PracticeContext } from './frame';
import { Screen } from './Screen';

export default { title: 'Screen' };

const frame = {
  title: 'Sale',
  back: { title: 'Sales', go: () => toast('Went back') },
  reachesBottom: true,
};

export function PushedInAPracticeShop(): JSX.Element {
  return (
    <PracticeContext value>
      <FrameContext value={frame}>
        <Screen
          actions={[
            { icon: 'print', label: 'Print', onPress: () => toast('Printing') },
          ]}
          bottom={
            <BottomBar>
              <Button label="Refund" />
            </BottomBar>
          }
        >
          <Group>
            <Row label="Total" value="€169.99" />
          </Group>
        </Screen>
      </FrameContext>
    </PracticeContext>
  );
}
