import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function createBook(page: Page, title: string, author: string) {
  await openTab(page, 'Library');
  await getButton(page, '+ New book').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Author (optional)' }).fill(author);
  await getButton(page, 'Save').click();
  await expect(getButton(page, new RegExp(`^${title},`))).toBeVisible();
}

export async function openBook(page: Page, title: string) {
  await openTab(page, 'Library');
  await getButton(page, new RegExp(`^${title},`)).click();
}

/** Resolves when OCR Result is shown. */
export async function capturePage(page: Page) {
  await openTab(page, 'Scan');
  await getButton(page, 'Capture page').click();
  await expect(getButton(page, 'Retake')).toBeVisible();
}
