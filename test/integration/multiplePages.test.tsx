import { screen } from '@testing-library/react-native';

import { blurField, pressButton, pressControl, selectText, typeText } from './support/actions';
import { device, listTemporaryFiles } from './support/device';
import { launchOcrResult, saveSelection } from './support/flows';
import { readHighlights, readPages } from './support/library';
import { createBlocks, PAGE_91, PAGE_92, PAGE_BLOCKS } from './support/pages';
import { getField, getThumbnailUri, queryButton, readToastTitle } from './support/queries';

const FIRST_IMAGE_URI = 'file:///cache/capture-1.jpg';
const SECOND_IMAGE_URI = 'file:///cache/capture-2.jpg';
const THIRD_IMAGE_URI = 'file:///cache/capture-3.jpg';
const BROKEN_SENTENCE = 'An honest man has hardly need to count more than his ten fingers.';

function getRecognizedText(): string {
  return getField('Recognised text').props.value;
}

beforeEach(async () => {
  device.textRecognizer.blocks = PAGE_91;
  await launchOcrResult();
  await pressButton('Add page');
  device.textRecognizer.blocks = PAGE_92;
  await pressButton('Capture page');
});

test('a quote across two pages is mended and saved with the page on which it starts', async () => {
  await saveSelection(BROKEN_SENTENCE);

  expect(readHighlights()).toMatchObject([{ text: BROKEN_SENTENCE, page: 91 }]);
});

test('the field and thumbnail show the last capture while nothing is selected', () => {
  expect(getField(/^Page/)).toHaveDisplayValue('92');
  expect(getThumbnailUri()).toBe(SECOND_IMAGE_URI);
});

test('the field and thumbnail show the capture in which the selection starts', async () => {
  await selectText(BROKEN_SENTENCE);

  expect(getField(/^Page/)).toHaveDisplayValue('91');
  expect(getThumbnailUri()).toBe(FIRST_IMAGE_URI);
});

test("Save page stores the shown capture's whole text", async () => {
  await pressButton('Save page');

  expect(readHighlights()).toMatchObject([
    { page: 92, text: expect.stringMatching(/^gers\. .* succeeds\.\n\n92$/) },
  ]);
});

test('a corrected page is offered only to the highlights of its capture', async () => {
  await saveSelection('Still we live meanly');
  await saveSelection('lump the rest');
  await typeText(/^Page/, '93');
  await blurField('Page');

  await pressButton('Apply to 1 saved');

  expect(readPages()).toEqual([91, 93]);
});

test('a saved mark stays on its sentence when a page is added', async () => {
  await saveSelection(BROKEN_SENTENCE);
  await pressButton('Add page');
  device.textRecognizer.blocks = PAGE_BLOCKS;
  await pressButton('Capture page');

  await pressControl('radio', 'Select by sentence');

  expect(screen.getByRole('checkbox', { name: /^Saved:/ })).toHaveAccessibleName(
    `Saved: ${BROKEN_SENTENCE}`,
  );
});

test('Done deletes every image', async () => {
  await pressButton('Done');

  expect(listTemporaryFiles()).toEqual([]);
});

test('Retake replaces only the last photo', async () => {
  await pressButton('Retake');
  device.textRecognizer.blocks = createBlocks('gers and no more.');
  await pressButton('Capture page');

  expect(getRecognizedText()).toMatch(/^Still we live .* ten fingers and no more\.$/s);
  expect(listTemporaryFiles()).toEqual([FIRST_IMAGE_URI, THIRD_IMAGE_URI]);
});

test('the badge still counts a highlight whose photo was retaken', async () => {
  await saveSelection('lump the rest');

  await pressButton('Retake');
  await pressButton('Capture page');

  expect(queryButton('1 saved')).toBeOnTheScreen();
});

describe.each(['Add page', 'Retake'])('%s keeps the earlier captures', (buttonName) => {
  test('when it is canceled', async () => {
    const previousText = getRecognizedText();

    await pressButton(buttonName);
    await pressButton('Back');

    expect(getRecognizedText()).toBe(previousText);
    expect(listTemporaryFiles()).toEqual([FIRST_IMAGE_URI, SECOND_IMAGE_URI]);
  });

  test.each([
    ['> NO TEXT DETECTED. TRY MORE LIGHT', { blocks: [] }],
    ['> RECOGNITION FAILED', { error: new Error('The image cannot be decoded.') }],
  ])('after %s', async (toastTitle, recognizerState) => {
    const previousText = getRecognizedText();
    Object.assign(device.textRecognizer, recognizerState);

    await pressButton(buttonName);
    await pressButton('Capture page');
    await pressButton('Back');

    expect(readToastTitle()).toBe(toastTitle);
    expect(getRecognizedText()).toBe(previousText);
    expect(listTemporaryFiles()).toEqual([FIRST_IMAGE_URI, SECOND_IMAGE_URI]);
  });
});

test('only one viewfinder is mounted while a page is added', async () => {
  await pressButton('Add page');

  expect(device.camera.mountedViewfinderCount).toBe(1);
});

test('the photo screen pages through every capture', async () => {
  await pressButton('View photo');

  await pressButton('Previous photo');

  expect(screen.getByRole('img', { name: 'Photo' })).toHaveProp('source', { uri: FIRST_IMAGE_URI });
});
