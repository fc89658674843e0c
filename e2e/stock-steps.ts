import type { Locator, Page } from '@playwright/test';

export const button = (within: Locator | Page, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const press = (page: Page, name: string | RegExp) =>
  button(page, name).click();

export const choose = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true }).click();

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export async function fill(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await field(page, name).fill(value);
  }
}

/** Screens under the one on top stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const row = (page: Page, name: RegExp) =>
  page.getByRole('button', { name });

export async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
}
