import { fakeCamera, holdUpLabels } from './fake-camera';
import { expect, test } from './support/fixtures';
import { tillOn } from './till-steps';

test.use({ ...fakeCamera, viewport: { width: 375, height: 667 } });

test('the camera leaves the cart in sight, and never adds again a piece that was removed', async ({
  page,
  owner,
  shot,
}) => {
  const [item] = await owner.addItems({ title: 'Tweed cape' });
  await holdUpLabels(owner.shop, [item]);
  const till = tillOn(page);
  await till.open(item);
  await till.press('Use the camera');
  await expect(till.button('Remove Tweed cape')).toBeInViewport({ ratio: 1 });
  await expect(till.pay).toBeInViewport({ ratio: 1 });
  await shot('camera');

  await till.press('Remove Tweed cape');
  // A popup stops the camera, which then sees the label afresh.
  await till.press('Park or resume a cart');
  await till.press('Close');
  await expect(
    page.getByText('was just removed, so the camera leaves it out'),
  ).toBeVisible();
  await expect(till.cart).toContainText('The cart is empty');
  await till.press('Add it again');
  await expect(till.button('Pay €50.00')).toBeVisible();
});
