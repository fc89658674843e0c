import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { FourChoices } from './Segments.stories';

test('one choice is checked at a time', async () => {
  await renderPart(<FourChoices />);
  await userEvent.press(screen.getByRole('radio', { name: 'Fair' }));
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    'Fair',
  );
});
