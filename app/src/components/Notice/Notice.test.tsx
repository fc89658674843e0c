import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { NothingYet } from './Notice.stories';

test('it offers the next step', async () => {
  await renderPart(<NothingYet />);
  await userEvent.press(screen.getByRole('button', { name: 'Link mailbox' }));
  expect(screen.getByText('Linking')).toBeOnTheScreen();
});
