import { screen, userEvent } from '@testing-library/react-native';

import { appOnRealServer } from '../../../test/render-app';

const app = appOnRealServer();

test('a phone asks for the server, refuses plain HTTP, and creates a shop', async () => {
  await app.start();
  await userEvent.paste(
    await screen.findByLabelText('Server'),
    'http://till.example.com',
  );
  await userEvent.paste(screen.getByLabelText('E-mail'), 'ana@example.com');
  await userEvent.paste(screen.getByLabelText('Password'), 'long enough');
  await userEvent.press(screen.getByRole('button', { name: 'Create shop' }));
  await screen.findByText('Use an address that starts with https://');

  await userEvent.paste(screen.getByLabelText('Server'), `${app.url()}/app/`);
  await userEvent.press(screen.getByRole('button', { name: 'Create shop' }));
  expect(await screen.findByText('Till')).toBeOnTheScreen();
});
