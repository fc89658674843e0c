import { randomUUID } from 'node:crypto';

import { AppState, Linking, NativeModules, Platform } from 'react-native';

import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { type Simulator, startSimulator } from '@consign/caisse-ap/simulator';

import { syncNow } from '@app/db/writes';
import { goBack } from '@app/navigation/navigate';

import { appOnRealServer } from '../../../test/render-app';

// The native socket has the shape of Node's, which takes its place.
jest.mock('react-native-tcp-socket', () => ({
  __esModule: true,
  default: jest.requireActual('node:net'),
}));

const app = appOnRealServer();

/** The payment screen ignores the first moment's taps, as a double tap's. */
async function press(name: string | RegExp, role = 'button') {
  await waitFor(() => {
    const blocked = screen.queryByTestId('payment-buttons');
    if (blocked) expect(blocked).not.toHaveStyle({ pointerEvents: 'none' });
  });
  await userEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
}

async function scan(text: string) {
  const field = screen
    .getAllByTestId('keyboard-scanner', { includeHiddenElements: true })
    .at(-1)!;
  await fireEvent(field, 'submitEditing', { nativeEvent: { text } });
}

const says = (name: string | RegExp) => screen.findByRole('heading', { name });

async function tillWithCoat(device?: object) {
  const owner = await app.newShop();
  const [item] = await owner.addItems({ title: 'Wool coat', salePrice: 6000 });
  if (device)
    await owner.post('/card-devices', {
      id: randomUUID(),
      name: 'Counter',
      ...device,
    });
  await app.start(owner);
  await act(syncNow);
  await userEvent.press(await screen.findByText('Till'));
  await screen.findByLabelText('Scan or search');
  await scan(
    item.sku.replace(/\d/g, (digit: string) => `à&é"'(-è_ç`[Number(digit)]),
  );
  await screen.findByRole('button', { name: 'Remove Wool coat' });
  return { owner, item, sales: async () => (await owner.get('/sales')).sales };
}

test('a scanned piece is sold for cash, with its change', async () => {
  const { sales } = await tillWithCoat();
  await press('€100');
  await press('Pay €60.00');
  await says('Change to give');
  expect(screen.getByText('€40.00')).toBeOnTheScreen();
  await press('New sale');
  await screen.findByText('The cart is empty');
  expect(await sales()).toMatchObject([{ status: 'paid', change: 4000 }]);
});

test('a piece scanned during the cash limit’s question is not left out of the sale', async () => {
  const { owner, sales } = await tillWithCoat();
  const [watch, belt] = await owner.addItems(
    { title: 'Gold watch', salePrice: 100_000 },
    { title: 'Belt', salePrice: 1000 },
  );
  await act(syncNow);
  await scan(watch.sku);
  await press('Pay €1,060.00');
  await says(/outside France/);
  await scan(belt.sku);
  await screen.findByText('Belt', { includeHiddenElements: true });
  await press('Not a French resident');
  await press('Pay €1,070.00');
  await press('Not a French resident');
  await says('Paid');
  expect(await sales()).toMatchObject([{ total: 107_000 }]);
});

describe('with a terminal on the shop’s network', () => {
  let terminal: Simulator;
  beforeEach(async () => {
    terminal = await startSimulator({ behaviours: ['hold'] });
  });
  afterEach(() => terminal.close());

  async function payByTerminal() {
    const till = await tillWithCoat({
      method: 'terminal',
      link: 'direct',
      ...terminal.address,
    });
    await press('Terminal', 'radio');
    await press('Pay €60.00');
    await says('Follow the terminal');
    return { ...till, asked: await terminal.request(0) };
  }

  test('a decline keeps the cart, and the next card is approved in pieces', async () => {
    const { asked, sales } = await payByTerminal();
    expect(asked.text).toBe(
      'CZ0040300CJ012012345678901CA00201CB0046000CD0010CE003978',
    );
    await asked.answer('decline');
    await says('Card declined');
    terminal.behave('split');
    await press('Try another card');
    await says('Paid');
    expect(await sales()).toMatchObject([
      {
        status: 'paid',
        providerRef: 'A41208',
        payments: [{ confirmedBy: 'device' }],
      },
      { status: 'failed' },
    ]);
  });

  test('an approval after a switch to cash is shown as charged twice', async () => {
    const { asked, item } = await payByTerminal();
    await scan(item.sku);
    await press('Cancel');
    await screen.findByText(/press its red key/);
    await press('Not paid: pay another way');
    await says('Payment cancelled');
    await press('Cash', 'radio');
    await press('Pay €60.00');
    await says('Paid');
    await asked.answer('approve');
    await says('Charged twice: return €60.00');
    expect(terminal.asked).toHaveLength(1);
  });

  test('Back and a spell in the background bring the same payment back', async () => {
    const { asked } = await payByTerminal();
    for (const state of ['background', 'active'] as const) {
      await act(async () => {
        for (const [event, listener] of jest.mocked(AppState.addEventListener)
          .mock.calls)
          if (event === 'change') listener(state);
      });
    }
    await act(goBack);
    await says('Follow the terminal');
    await asked.answer('approve');
    await says('Paid');
    expect(terminal.asked).toHaveLength(1);
  });

  test('a dropped link is never taken for a refusal, nor sent again', async () => {
    const { asked, sales } = await payByTerminal();
    await asked.answer('drop');
    await says('The link broke');
    await press('It shows accepted');
    await says('Paid');
    expect(await sales()).toMatchObject([
      { payments: [{ confirmedBy: 'hand' }] },
    ]);
    expect(terminal.asked).toHaveLength(1);
  });
});

describe('tap to pay, through the shop’s payment app', () => {
  const byField = {
    successField: 'state',
    successValue: 'ok',
    failureValues: 'no',
  };

  async function payBy(template: object) {
    const till = await tillWithCoat({
      method: 'tap',
      link: 'hand_off',
      handOff: { [Platform.OS]: template },
    });
    await press('Tap to pay', 'radio');
    await screen.findByText(/^The amount goes to Counter/);
    await press('Pay €60.00');
    return till;
  }

  /** A parameter of the link that opened the app. */
  async function given(name: string, open = jest.mocked(Linking.openURL)) {
    await says('Finish in the payment app');
    const [link] = open.mock.calls.at(-1)!;
    return decodeURIComponent(new RegExp(`${name}=([^&;]+)`).exec(link)![1]);
  }

  const callBack = (url: string) =>
    act(async () => {
      for (const [, listener] of jest.mocked(Linking.addEventListener).mock
        .calls)
        listener({ url });
    });

  test('its success address pays the sale', async () => {
    const { sales } = await payBy({
      link: 'payapp://pay?amount={amount}&ok={success}&no={failure}',
      referenceField: 'tx',
    });
    expect(await given('amount')).toBe('60.00');
    expect(await given('ok')).toMatch(/^consigntill:\/\/hand-off\//);
    await callBack(`${await given('ok')}?tx=TX42`);
    await says('Paid');
    expect(await sales()).toMatchObject([
      { status: 'paid', providerRef: 'TX42' },
    ]);
  });

  test('given a bare scheme, it is heard by the token that it echoes', async () => {
    const link = 'payapp://pay?cents={cents}&back={scheme}&ours={token}';
    await payBy({ link, ...byField });
    const back = `${await given('back')}://result?ours=${await given('ours')}`;
    await callBack(`${back}&state=pending&message=Bank is slow`);
    await screen.findByText(/The payment app says: pending · Bank is slow/);
    await callBack(`${back}&state=ok`);
    await says('Paid');
  });

  test('when it is not installed, the till says so', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No app'));
    await payBy({ link: 'payapp://pay?c={cents}&back={callback}', ...byField });
    await says('The payment app did not open');
    expect(screen.getByText(/Nothing was charged/)).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('an intent link goes to the native module', async () => {
      const open = jest.fn();
      NativeModules.IntentLink = { open };
      const link = 'intent:#Intent;i.cents={cents};S.back={callback};end';
      await payBy({ link, ...byField });
      expect(await given('i.cents', open)).toBe('6000');
      await callBack(`${await given('S.back', open)}?state=no&message=Bad key`);
      await says('The payment app did not take it');
      await screen.findByText(/The payment app says: no · Bad key/);
    });
  }
});
