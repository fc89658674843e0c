import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveFile } from '@app/device/files';
import { openLink } from '@app/navigation/links';

import {
  DRAWER_KICK,
  startPrinter,
} from '../../../../e2e/support/network-printer';
import { appOnRealServer } from '../../../test/render-app';

// The library copies Node's own sockets, which therefore stand in for it.
jest.mock('react-native-tcp-socket', () => ({
  __esModule: true,
  default: jest.requireActual('node:net'),
}));

const app = appOnRealServer();
const patient = { timeout: 60_000 };
const press = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, { name }, patient));

async function openPrinterSettings() {
  await app.start(await app.newShop());
  await screen.findAllByText('Home', {}, patient);
  await act(() => openLink('settings/printer'));
}

test('a phone prints ESC/POS and opens the drawer over the shop’s network', async () => {
  const printer = await startPrinter();
  await openPrinterSettings();
  await press('radio', /Network printer/);
  await fireEvent.changeText(
    screen.getByLabelText('Printer’s address'),
    printer.address.host,
  );
  await fireEvent.changeText(
    screen.getByLabelText('Port'),
    String(printer.address.port),
  );
  await press('button', 'Save');
  await press('switch', /Open the drawer for cash/);
  await press('button', 'Print a test');
  await press('button', 'Open the drawer');

  await waitFor(() => expect(printer.jobs).toHaveLength(2), patient);
  expect(printer.jobs).toContain(DRAWER_KICK);
  expect(printer.jobs.join('')).toContain('\xd51,234.50');

  await printer.switchOff();
  await press('button', 'Print a test');
  await screen.findByText(/The printer did not answer/, {}, patient);
});

test('with no receipt printer, a phone hands a PDF to the share sheet', async () => {
  await openPrinterSettings();
  await press('button', 'Print a test');
  await waitFor(() => expect(saveFile).toHaveBeenCalled(), patient);
  const [{ name, bytes }] = jest.mocked(saveFile).mock.calls[0];
  expect(name).toBe('printer-test.pdf');
  expect(Buffer.from(bytes).toString('latin1')).toMatch(/^%PDF-.*%%EOF/s);
});
