import type { Locator, Page } from '@playwright/test';

/** The frontmost button whose name contains `name`. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name }).last();
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).last();
}

export async function chooseOption(
  page: Page,
  fieldLabel: string,
  optionLabel: string,
): Promise<void> {
  await page.getByRole('button', { name: fieldLabel, exact: true }).click();
  await page.getByRole('radio', { name: optionLabel }).click();
}

/** Opens the date or time picker of the button `name`, and confirms `value`. */
export async function pickValue(
  page: Page,
  name: string,
  value: string,
): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByTestId('picker-value').fill(value);
  await page.getByTestId('picker-confirm').click();
}
