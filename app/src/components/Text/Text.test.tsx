import { screen } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Highlight } from './Highlight';
import { Text } from './Text';

test('a search’s match is bold, whatever its accents', async () => {
  await renderPart(
    <Text>
      <Highlight text="Sézane coat" query="seza" />
    </Text>,
  );
  expect(screen.getByText('Séza')).toHaveStyle({ fontWeight: '700' });
  expect(screen.getByText('Sézane coat')).toBeOnTheScreen();
});
