import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Finds what is on screen, leaving out the screens hidden below it. */
export function shownOn(page: Page) {
  const text = (shown: string | RegExp) =>
    page.getByText(shown, { exact: true }).filter({ visible: true }).first();
  return {
    text,
    /** The one on top, where a dialog repeats a name. */
    button: (name: string | RegExp) =>
      page
        .getByRole('button', { name, exact: true })
        .filter({ visible: true })
        .last(),
    /** The label and value of the row with this label. */
    row: (label: string) => text(label).locator('../..'),
  };
}

/** What axe finds serious or critical on the page. */
export async function accessFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}
