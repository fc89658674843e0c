import { screen } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Declined } from './Outcome.stories';

test('the state is a heading', async () => {
  await renderPart(<Declined />);
  expect(
    screen.getByRole('heading', { name: 'Card declined' }),
  ).toBeOnTheScreen();
});
