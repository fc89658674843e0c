import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { WithSearch } from './Picker.stories';

test('a long list is searched without accents', async () => {
  await renderPart(<WithSearch />);
  await userEvent.press(screen.getByRole('button', { name: /Brand/ }));
  await userEvent.type(screen.getByLabelText('Search'), 'seza');
  expect(screen.getAllByRole('radio')).toHaveLength(1);
  await userEvent.press(screen.getByRole('radio', { name: 'Sézane' }));
  expect(
    screen.getByRole('button', { name: /Brand.*Sézane/ }),
  ).toBeOnTheScreen();
});
