import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressControl, selectRange, typeText } from './support/actions';
import { recordCommit } from './support/app';
import { device, seedSettings } from './support/device';
import { launchLibrary, launchOcrResult } from './support/flows';
import { SIMPLIFY } from './support/library';
import { FIRST_SENTENCE, SECOND_SENTENCE } from './support/pages';
import { getField, getLabel, SEARCH_LABEL } from './support/queries';
import { advanceTime, settleApp } from './support/time';

function listLabeledElements() {
  return screen.root.findAll(
    (element) => typeof element.type === 'string' && getLabel(element) !== undefined,
  );
}

/**
 * Returns the labels of the controls that render during `action`, on hidden screens too. Each
 * render gives an element a new props object.
 */
async function listRenderedControls(action: () => Promise<unknown>) {
  const previousProps = new Map(listLabeledElements().map((element) => [element, element.props]));
  await action();
  return listLabeledElements()
    .filter((element) => element.props !== previousProps.get(element))
    .map(getLabel);
}

test('a keystroke in search renders only the field', async () => {
  await launchLibrary([SIMPLIFY]);

  const labels = await listRenderedControls(() =>
    fireEventAsync.changeText(getField(SEARCH_LABEL), 's'),
  );

  expect(labels).toEqual([SEARCH_LABEL, 'Clear search']);
});

test('a keystroke in search is one commit', async () => {
  await launchLibrary([SIMPLIFY]);
  recordCommit.mockClear();

  await fireEventAsync.changeText(getField(SEARCH_LABEL), 's');

  expect(recordCommit).toHaveBeenCalledTimes(1);
});

test('keystrokes without a pause run one search', async () => {
  await launchLibrary([SIMPLIFY]);
  const executeSpy = jest.spyOn(device.sqlConnection, 'execute');

  for (const text of ['s', 'si', 'sim']) {
    await fireEventAsync.changeText(getField(SEARCH_LABEL), text);
    await advanceTime(50);
  }
  await settleApp();

  expect(executeSpy.mock.calls.filter(([sql]) => sql.includes('searchEntries'))).toHaveLength(1);
});

test('a keystroke in the page field renders only the row of that field', async () => {
  await launchOcrResult();

  const labels = await listRenderedControls(() => typeText('Page', '4'));

  expect(labels).toEqual(['View photo', 'Book: Walden', 'Page']);
});

describe('in drag mode', () => {
  beforeEach(() => launchOcrResult());

  test('the start of a selection renders only the toolbar', async () => {
    const labels = await listRenderedControls(() => selectRange(0, 6));

    expect(labels.sort()).toEqual(['Add page', 'Save', 'Save + Note', 'Save page']);
  });

  test('a moving handle renders nothing', async () => {
    await selectRange(0, 6);
    recordCommit.mockClear();

    await selectRange(0, 20);

    expect(recordCommit).not.toHaveBeenCalled();
  });
});

test('extending a sentence selection renders only the added sentence', async () => {
  seedSettings({ selectionMode: 'sentence' });
  await launchOcrResult();
  await pressControl('checkbox', FIRST_SENTENCE);

  const labels = await listRenderedControls(() => pressControl('checkbox', SECOND_SENTENCE));

  expect(labels).toEqual([SECOND_SENTENCE]);
});
