import { act, screen, userEvent } from '@testing-library/react-native';

import { startSimulator } from '@consign/caisse-ap/simulator';

import { go } from '@app/navigation/navigate';

import { appOnRealServer } from '../../../test/render-app';

// The native socket has the shape of Node's, which takes its place.
jest.mock('react-native-tcp-socket', () => ({
  __esModule: true,
  default: jest.requireActual('node:net'),
}));

const app = appOnRealServer();

const press = async (name: string | RegExp, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

test('an owner adds a terminal that the phone reaches itself, and tests it', async () => {
  const terminal = await startSimulator();
  try {
    await app.start(await app.newShop());
    await screen.findByText('Till');
    await act(() => go('CardDevices'));
    await press('Add a terminal');
    await userEvent.paste(await screen.findByLabelText('Name'), 'Counter');
    await press(/Sent from the phone app/, 'radio');
    await userEvent.paste(screen.getByLabelText('IP address'), '127.0.0.1');
    await press(/If your provider gave other settings/);
    await userEvent.paste(
      screen.getByLabelText('Port'),
      String(terminal.address.port),
    );
    await press('Save');

    await press('Test the connection');
    await screen.findByText('Counter answers. It is ready for payments.');
    expect(terminal.asked).toEqual([]);
  } finally {
    await terminal.close();
  }
  await press('Test the connection');
  expect(await screen.findByText(/^Counter does not answer/)).toBeOnTheScreen();
});
