import { screen } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Empty, InSections } from './LongList.stories';

test('it draws only the rows in sight, under one caption a section', async () => {
  await renderPart(<InSections />);
  expect(screen.getAllByRole('heading')).toHaveLength(2);
  expect(screen.getAllByText(/^Receipt/).length).toBeLessThan(50);
});

test('an empty list says so', async () => {
  await renderPart(<Empty />);
  expect(screen.getByText('No sales yet.')).toBeOnTheScreen();
});
