import { randomUUID } from 'node:crypto';

import { startPaying } from './card-steps';
import { expect, test } from './support/fixtures';
import { salesOf } from './till-steps';

test.use({
  userAgent:
    'Mozilla/5.0 (Linux; Android 15) Chrome/140.0.0.0 Mobile Safari/537.36',
});

test('a phone’s browser opens the payment app once, and its callback in a new tab pays the sale', async ({
  page,
  context,
  owner,
  shot,
}) => {
  // No payment app is installed here: this notes the links that would open one.
  const opened: string[] = [];
  await page.exposeFunction('open', (link: string) => opened.push(link));
  const android = {
    link: 'payapp://pay?cents={cents}&back={callback}',
    successField: 'state',
    successValue: 'ok',
    referenceField: 'tx',
  };
  await owner.post('/card-devices', {
    id: randomUUID(),
    name: 'Pay app',
    method: 'tap',
    link: 'hand_off',
    handOff: { android },
  });
  const { till } = await startPaying(page, owner, { method: 'Tap to pay' });
  await expect.poll(() => opened).toHaveLength(1);
  const asked = new URL(opened[0]).searchParams;
  expect(asked.get('cents')).toBe('2500');

  await page.reload();
  await till.says('No answer yet');
  const tab = await context.newPage();
  await tab.goto(`${asked.get('back')}?state=ok&tx=T9`);
  await expect(tab.getByRole('heading')).toHaveText('Payment accepted');
  await shot('hand-off-callback', tab);
  await tab.close();
  await till.says('Paid');
  expect(await salesOf(owner)).toMatchObject([
    { providerRef: 'T9', payments: [{ confirmedBy: 'callback' }] },
  ]);
  expect(opened).toHaveLength(1);
});
