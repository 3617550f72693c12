import type { FileChooser, Locator, Page } from '@playwright/test';

/** Runs `action`, which must open a file picker, and answers it with `file`. */
export async function chooseFile(
  page: Page,
  action: () => Promise<void>,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  await chooser.setFiles(file);
}

export function createJsonFile(content: string | object) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  return { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
}

/** Presses the mouse on `card` and drags it `distance` to the left, without releasing it. */
export async function dragLeft(page: Page, card: Locator, distance: number) {
  const { x, y, width } = (await card.boundingBox())!;
  await page.mouse.move(x + width - 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + width - 20 - distance, y + 30, { steps: 12 });
}

/** Returns the viewport position of the caret at `offset`, measured on an invisible copy. */
function getCaretPosition(input: HTMLTextAreaElement, offset: number) {
  const { left, top } = input.getBoundingClientRect();
  const { font, padding } = getComputedStyle(input);
  const copy = document.createElement('div');
  Object.assign(copy.style, { font, padding, position: 'fixed', whiteSpace: 'pre-wrap' });
  Object.assign(copy.style, { boxSizing: 'border-box', width: `${input.clientWidth}px` });
  Object.assign(copy.style, { left: `${left}px`, top: `${top - input.scrollTop}px` });
  copy.textContent = input.value;
  document.body.append(copy);
  const range = document.createRange();
  range.setStart(copy.firstChild!, offset);
  range.setEnd(copy.firstChild!, offset + 1);
  const box = range.getBoundingClientRect();
  copy.remove();
  return { left: box.left + 1, right: box.right - 1, y: box.top + box.height / 2 };
}

/** Selects `passage` in the recognized text with a real mouse drag. It must be in view. */
export async function dragOverPassage(page: Page, passage: string) {
  const input = page.getByTestId('recognized-text');
  const start = (await input.inputValue()).indexOf(passage);
  if (start < 0) throw new Error(`The recognized text does not contain "${passage}".`);
  const first = await input.evaluate(getCaretPosition, start);
  const last = await input.evaluate(getCaretPosition, start + passage.length - 1);
  await page.mouse.move(first.left, first.y);
  await page.mouse.down();
  await page.mouse.move(last.right, last.y, { steps: 5 });
  await page.mouse.up();
}
