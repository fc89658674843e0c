import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { appOnRealServer } from '../../../test/render-app';

const app = appOnRealServer();
const press = async name =>
  userEvent.press(await screen.findByRole('button', { name }));

test('a phone names what is missing, adds a piece and previews its label', async () => {
  const owner = await app.newShop();
  await app.start(owner);
  await userEvent.press(await screen.findByText('Stock'));
  await press('Add a piece');
  await press('Save');
  expect(await screen.findByText('This is needed')).toBeOnTheScreen();
  expect(screen.getByText('Enter an amount')).toBeOnTheScreen();

  await userEvent.paste(screen.getByLabelText('Title'), 'Wool coat');
  await userEvent.paste(screen.getByLabelText('Sale price'), '49,9');
  await press('Save');
  await press(/Print label/);
  expect(
    await screen.findByLabelText('Label of Wool coat at €49.90'),
  ).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await owner.get('/register-lines')).registerLines).toMatchObject([
      { description: 'Wool coat' },
    ]),
  );
});
