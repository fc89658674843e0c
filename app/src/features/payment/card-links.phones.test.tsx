import { Linking, NativeModules, Platform } from 'react-native';

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { startSimulator } from '@consign/caisse-ap/simulator';

import { newId } from '@app/api/ids';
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

let opened: string[];
const listeners = new Set<(event: { url: string }) => void>();
const openTillWith = (url: string) =>
  act(() => listeners.forEach(listener => listener({ url })));

beforeEach(() => {
  opened = [];
  jest
    .spyOn(Linking, 'openURL')
    .mockImplementation(async link => void opened.push(link));
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

async function payOn(device, button: string) {
  const owner = await app.newShop();
  await owner.post('/card-devices', {
    id: newId(),
    name: 'Counter',
    ...device,
  });
  await owner.addItems({ title: 'Tweed cape', salePrice: 2500 });
  await app.start(owner);
  await screen.findByText('Till');
  await act(() => go('Till'));
  await userEvent.paste(
    await screen.findByLabelText('Scan or search'),
    'Tweed',
  );
  await press(/Tweed cape/);
  await press(button, 'radio');
  await screen.findByText('The amount goes to Counter.');
  await press('Pay €25.00');
  return owner;
}

async function payInApp(link: string) {
  const template = {
    link,
    successField: 'state',
    successValue: 'ok',
    failureValues: 'no',
  };
  const handOff = { [Platform.OS]: template };
  return payOn({ method: 'tap', link: 'hand_off', handOff }, 'Tap to pay');
}

const askedFor = async (name: string) => {
  await waitFor(() => expect(opened).toHaveLength(1));
  return decodeURIComponent(new RegExp(`${name}=([^&;]*)`).exec(opened[0])[1]);
};

test('a payment app answers by the app’s own link: unclear, then paid', async () => {
  const owner = await payInApp('payapp://pay?cents={cents}&back={callback}');
  const back = await askedFor('back');
  expect(back).toMatch(/^consigntill:\/\/hand-off\//);
  await openTillWith(`${back}?state=pending`);
  await screen.findByText('The payment app says: pending');
  await openTillWith(`${back}?state=ok`);
  await screen.findByText('Card approved');
  expect((await owner.get('/sales')).sales).toMatchObject([
    { status: 'paid', payments: [{ confirmedBy: 'callback' }] },
  ]);
});

test('an app that was given a bare scheme is heard by the token that it echoes', async () => {
  await payInApp('payapp://pay?cents={cents}&back={scheme}&ours={token}');
  const [scheme, token] = [await askedFor('back'), await askedFor('ours')];
  await openTillWith(
    `${scheme}://result?state=no&message=Card expired&ours=${token}`,
  );
  await screen.findByText('Card declined');
  await screen.findByText('The payment app says: no · Card expired');
});

test('with no payment app installed, the till says so and nothing is charged', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No app'));
  await payInApp('payapp://pay?cents={cents}&back={callback}');
  await screen.findByText('The payment app did not open');
  expect(screen.getByText('Nothing was charged.')).toBeOnTheScreen();
  expect(screen.queryByText('Hold the card to the phone')).toBeNull();
});

if (Platform.OS === 'android') {
  test('an intent link goes to the native module, whole', async () => {
    NativeModules.IntentLink = { open: async link => void opened.push(link) };
    await payInApp(
      'intent:#Intent;action=pay.CHARGE;i.cents={cents};S.back={callback};end',
    );
    await openTillWith(`${await askedFor('back')}?state=ok`);
    await screen.findByText('Card approved');
    expect(opened[0]).toMatch(
      /^intent:#Intent;action=pay\.CHARGE;i\.cents=2500;S\.back=[^;]+;end$/,
    );
  });
}

test('a sale is paid on a terminal over the phone’s own socket', async () => {
  const terminal = await startSimulator({ behaviours: ['hold'] });
  try {
    const device = { method: 'terminal', link: 'direct', ...terminal.address };
    const owner = await payOn(device, 'Terminal');
    await screen.findByText('Follow the terminal');
    await (await terminal.request(0)).answer('split');
    await screen.findByText('Card approved');
    expect((await owner.get('/sales')).sales).toMatchObject([
      {
        status: 'paid',
        providerRef: 'A41207',
        payments: [{ confirmedBy: 'device' }],
      },
    ]);
    expect(terminal.asked).toHaveLength(1);
  } finally {
    await terminal.close();
  }
});
