import { expect, tablet, test } from './support/fixtures';
import { salesOf, tillOn } from './till-steps';

test.use({ viewport: tablet });

test('a scan that begins on the last screen and ends on the till is read whole', async ({
  page,
  owner,
}) => {
  const [coat, scarf] = await owner.addItems({}, { title: 'Silk scarf' });
  const till = tillOn(page);
  await till.open(coat);
  await till.add(coat);
  await till.pay.click();
  await till.says('Paid');

  // The keys carry their own times, so that a slow machine makes no pause.
  const session = await page.context().newCDPSession(page);
  const timestamp = Date.now() / 1000;
  async function send(keys: string[]) {
    for (const key of keys) {
      const text = key.length === 1 ? key : undefined;
      await session.send('Input.dispatchKeyEvent', {
        type: 'keyDown',
        key,
        text,
        timestamp,
      });
    }
  }
  await send([...scarf.sku.slice(0, 6)]);
  await till.press('New sale');
  await expect(till.field).toBeFocused();
  await send([...scarf.sku.slice(6), 'Enter']);
  await expect(till.cart).toContainText('Silk scarf');
});

test('labels scanned before the last one is found are each read once', async ({
  page,
  owner,
}) => {
  const pieces = await owner.addItems({}, {}, {});
  const till = tillOn(page);
  await till.open(pieces[2]);
  // A slow database: what the page asks of it waits to be released.
  await page.evaluate(`{
    const { postMessage } = Worker.prototype;
    const gate = new Promise(open => (window.release = open));
    Worker.prototype.postMessage = function (message) {
      gate.then(() => postMessage.call(this, message));
    };
  }`);
  await till.field.focus();
  for (const { sku } of pieces) await page.keyboard.type(`${sku}\n\n`);
  await page.keyboard.type('wool');
  await page.evaluate('release()');
  await expect(till.cart).toContainText('3 pieces');
  await expect(till.field).toHaveValue('wool');
  await expect(page.getByText(/No piece has|already in the cart/)).toBeHidden();
});

test('Space turns a switch once', async ({ page, owner: _ }) => {
  await page.goto('settings/printer');
  const everySale = page.getByRole('switch', {
    name: 'Print after every sale',
  });
  await everySale.press('Space');
  await expect(everySale).toBeChecked();
});

test('an unknown label never adds a piece whose SKU merely starts like it', async ({
  page,
  owner,
}) => {
  const [coat] = await owner.addItems({});
  const till = tillOn(page);
  await page.clock.install();
  await till.open(coat);
  const code = coat.sku.slice(0, 6);
  // A scanner is done before any result shows.
  await page.clock.pauseAt(Date.now() + 60_000);
  await till.scan(code);
  await page.clock.resume();
  await expect(page.getByText(`No piece has the code ${code}`)).toBeVisible();
  await expect(till.button('Pay €0.00')).toBeDisabled();
});

test('Enter goes through a piece with no label, and stays in a field that is wrong', async ({
  page,
  owner,
}) => {
  const [coat] = await owner.addItems({});
  const till = tillOn(page);
  await till.open(coat);
  await till.button('Sell a piece with no label').last().press('Enter');
  await expect(page.getByLabel('Title')).toBeFocused();
  await page.keyboard.type('Straw hat\n');
  await expect(page.getByLabel('Price', { exact: true })).toBeFocused();
  await page.keyboard.type('12,50\n');
  await expect(till.button('Pay €12.50')).toBeEnabled();

  await page.keyboard.press('F7');
  const percent = page.getByLabel('Percent off');
  await percent.fill('200');
  await page.keyboard.press('Enter');
  await expect(percent).toHaveAttribute('aria-invalid', 'true');
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type('20\n');
  await expect(till.button('Pay €10.00')).toBeEnabled();
});

test('a label scanned over a popup changes nothing, in a field or on a button', async ({
  page,
  owner,
}) => {
  const [coat, scarf] = await owner.addItems({}, { title: 'Silk scarf' });
  const till = tillOn(page);
  await till.open(coat);
  await till.add(coat);
  // With the clock held, a slow machine makes no pause between keys.
  let now = Date.now();
  const aSecondPasses = () => page.clock.setFixedTime((now += 1000));
  await aSecondPasses();
  async function scanInto(label: string, typed: string) {
    const field = page.getByLabel(label, { exact: true });
    await field.fill(typed);
    await aSecondPasses();
    await till.scan(scarf.sku);
    await page.keyboard.press('Enter');
    await expect(page.getByText(/A scan does not go here/)).toBeVisible();
    await expect(field).toHaveValue(typed);
    await aSecondPasses();
  }

  await till.press(/^Add discount/);
  await scanInto('Percent off', '10');
  await till.button('Cancel').focus();
  await till.scan(scarf.sku);
  await till.press('Apply');
  await expect(till.button('Pay €45.00')).toBeEnabled();

  await till.payBy('Terminal');
  await till.press('Add a slip number');
  await scanInto('Slip number', 'A41207');
  await page.keyboard.press('Enter');
  await till.press('Accepted');
  await till.says('Paid');
  expect(await salesOf(owner)).toMatchObject([
    { total: 4500, providerRef: 'A41207' },
  ]);
});
