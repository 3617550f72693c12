import { screen } from '@testing-library/react-native';

import { WALDEN } from '../support/records';
import { pressButton, pressControl, selectText, typeText } from './support/actions';
import { restartApp } from './support/app';
import { device, seedSettings } from './support/device';
import { launchCamera, launchOcrResult } from './support/flows';
import { readHighlights } from './support/library';
import {
  FIRST_SENTENCE,
  PAGE_91,
  PAGE_TEXT,
  SECOND_SENTENCE,
  THIRD_SENTENCE,
} from './support/pages';
import { getLabel, listLabels, type Name, queryButton } from './support/queries';

function tapSentence(name: Name) {
  return pressControl('checkbox', name);
}

function listSelectedSentences() {
  return screen.queryAllByRole('checkbox', { checked: true }).map(getLabel);
}

describe('the selection mode', () => {
  beforeEach(() => launchOcrResult());

  test('is drag by default', () => {
    expect(screen.getByRole('radio', { name: 'Select by dragging' })).toBeChecked();
  });

  test('clears the selection when it changes', async () => {
    await selectText('went to');

    await pressControl('radio', 'Select by sentence');

    expect(queryButton('Save')).not.toBeOnTheScreen();
  });

  test('is remembered', async () => {
    await pressControl('radio', 'Select by sentence');

    await restartApp();
    await pressButton('Capture page');

    expect(listLabels('sentence')).toEqual([FIRST_SENTENCE, SECOND_SENTENCE, THIRD_SENTENCE]);
  });
});

describe('in sentence mode', () => {
  beforeEach(async () => {
    seedSettings({ selectionMode: 'sentence' });
    await launchOcrResult();
    await tapSentence(FIRST_SENTENCE);
  });

  test('a tap on another sentence extends the range', async () => {
    await tapSentence(THIRD_SENTENCE);
    await pressButton('Save');

    expect(readHighlights()).toMatchObject([{ kind: 'selection', text: PAGE_TEXT }]);
  });

  test('a tap on an end shrinks the range', async () => {
    await tapSentence(THIRD_SENTENCE);
    await tapSentence(FIRST_SENTENCE);

    expect(listSelectedSentences()).toEqual([SECOND_SENTENCE, THIRD_SENTENCE]);
  });

  test('a saved sentence is marked and no longer selected', async () => {
    await pressButton('Save');

    expect(listLabels('sentence')).toEqual([
      `Saved: ${FIRST_SENTENCE}`,
      SECOND_SENTENCE,
      THIRD_SENTENCE,
    ]);
    expect(listSelectedSentences()).toEqual([]);
  });

  test('a mark survives the correction of its highlight', async () => {
    await pressButton('Save');

    await pressButton('Edit');
    await typeText('Excerpt', 'I went home.');
    await pressButton('Save');

    expect(listLabels('sentence')[0]).toBe(`Saved: ${FIRST_SENTENCE}`);
  });

  test('a mark is removed with its highlight', async () => {
    await pressButton('Save');

    await pressButton('Edit');
    await pressButton('Delete highlight');

    expect(listLabels('sentence')[0]).toBe(FIRST_SENTENCE);
  });
});

test('a returning user saves a cited sentence with shutter, sentence and Save', async () => {
  device.textRecognizer.blocks = PAGE_91;
  seedSettings({ selectionMode: 'sentence' });
  await launchCamera();

  await pressButton('Capture page');
  await tapSentence(/^Still we live meanly/);
  await pressButton('Save');

  expect(readHighlights()).toMatchObject([
    { bookId: WALDEN.id, page: 91, text: expect.stringMatching(/^Still we .* into men\.$/) },
  ]);
});
