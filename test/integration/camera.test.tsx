import { screen } from '@testing-library/react-native';

import { PICKED_PHOTO_URI } from '../fakes/FakePickers';
import { openTab, pressButton, pressControl } from './support/actions';
import { device, listTemporaryFiles } from './support/device';
import {
  launchBookDetail,
  launchCamera,
  launchLibrary,
  launchOcrResult,
  saveSelection,
} from './support/flows';
import { readHighlights } from './support/library';
import { FIRST_SENTENCE, PAGE_BLOCKS, PAGE_TEXT } from './support/pages';
import {
  getButton,
  getField,
  listLabels,
  queryButton,
  queryHeading,
  readToast,
  readToastTitle,
} from './support/queries';
import { leaveAndReturnToApp, setAppState } from './support/system';
import { advanceTime, runAndSettle } from './support/time';

function queryProcessingOverlay() {
  return screen.queryByRole('progressbar', { name: 'PROCESSING…' });
}

function finishRecognition() {
  return runAndSettle(() => device.textRecognizer.gate.releaseCalls());
}

describe('permission', () => {
  test('is requested when Scan first opens, and not at launch', async () => {
    device.camera.permission = 'not-determined';
    await launchLibrary();
    expect(device.camera.promptCount).toBe(0);

    await openTab('Scan');

    expect(device.camera.promptCount).toBe(1);
    expect(getButton('Capture page')).toBeEnabled();
  });

  test('is explained while the prompt is open', async () => {
    device.camera.permission = 'not-determined';
    device.camera.promptGate.holdCalls();

    await launchCamera();

    expect(queryHeading('ALLOW CAMERA ACCESS')).toBeOnTheScreen();
  });

  test('is requested only once if a denial reads back as not determined', async () => {
    device.camera.permission = 'not-determined';
    device.camera.promptResult = 'not-determined';
    await launchCamera();

    await openTab('Library');
    await openTab('Scan');
    await leaveAndReturnToApp();

    expect(device.camera.promptCount).toBe(1);
    expect(queryButton('Open Settings')).toBeOnTheScreen();
  });

  test('when restricted offers no Open Settings', async () => {
    device.camera.permission = 'restricted';

    await launchCamera();

    expect(screen.getByText(/this phone restricts it/)).toBeOnTheScreen();
    expect(queryButton('Open Settings')).not.toBeOnTheScreen();
  });

  describe('when denied', () => {
    beforeEach(async () => {
      device.camera.permission = 'denied';
      await launchCamera();
    });

    test("opens the system's settings", async () => {
      await pressButton('Open Settings');

      expect(device.camera.openSettingsCount).toBe(1);
    });

    test('reports settings that cannot be opened', async () => {
      device.camera.openSettingsError = new Error('No activity handles the intent.');

      await pressButton('Open Settings');

      expect(readToastTitle()).toBe('> COULD NOT OPEN SETTINGS');
    });

    test('is read again on return to the foreground', async () => {
      device.camera.permission = 'granted';

      await leaveAndReturnToApp();

      expect(getButton('Capture page')).toBeEnabled();
    });

    test('still recognizes a chosen photo', async () => {
      await pressButton('Choose a photo');

      expect(device.textRecognizer.imageUris).toEqual([PICKED_PHOTO_URI]);
      expect(getField('Recognised text')).toHaveDisplayValue(/^I went to the woods/);
    });
  });
});

describe('the viewfinder', () => {
  test('disables the shutter until it has started', async () => {
    device.camera.status = { state: 'starting' };

    await launchCamera();

    expect(getButton('Capture page')).toBeDisabled();
  });

  test('offers a photo on a device without a camera', async () => {
    device.camera.status = { state: 'no-camera' };

    await launchCamera();

    expect(queryHeading('NO CAMERA FOUND')).toBeOnTheScreen();
    expect(queryButton('Choose a photo')).toBeOnTheScreen();
  });

  test('restarts with Retry after a failure', async () => {
    device.camera.status = { state: 'failed' };
    await launchCamera();
    expect(queryHeading('THE CAMERA STOPPED')).toBeOnTheScreen();

    device.camera.status = { state: 'ready', hasTorch: true };
    await pressButton('Retry');

    expect(getButton('Capture page')).toBeEnabled();
  });

  test('turns the torch on', async () => {
    await launchCamera();

    await pressControl('switch', 'Torch');

    expect(device.camera.isTorchOn).toBe(true);
    expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
  });

  test('has no torch control on a device without a torch', async () => {
    device.camera.status = { state: 'ready', hasTorch: false };

    await launchCamera();

    expect(screen.queryByRole('switch', { name: 'Torch' })).not.toBeOnTheScreen();
  });

  test.each([
    ['in another tab', () => openTab('Library')],
    ['in the background', () => setAppState('background')],
    ['under OCR Result', () => pressButton('Capture page')],
  ])('is inactive %s', async (_name, leaveCamera) => {
    await launchCamera();
    expect(device.camera.isActive).toBe(true);

    await leaveCamera();

    expect(device.camera.isActive).toBe(false);
  });
});

describe('a capture', () => {
  beforeEach(() => launchCamera());

  test('shows PROCESSING until recognition returns', async () => {
    device.textRecognizer.gate.holdCalls();
    await pressButton('Capture page');
    await advanceTime(10_000);
    expect(queryProcessingOverlay()).toBeOnTheScreen();

    await finishRecognition();

    expect(getField('Recognised text').props.value).toBe(PAGE_TEXT);
  });

  test('that fails shows a toast and leaves the shutter working', async () => {
    device.camera.captureError = new Error('The session was interrupted.');
    await pressButton('Capture page');
    expect(readToastTitle()).toBe('> CAPTURE FAILED');

    device.camera.captureError = null;
    await pressButton('Capture page');

    expect(queryButton('Save page')).toBeOnTheScreen();
  });

  test('whose recognition fails shows a toast and Retake', async () => {
    device.textRecognizer.error = new Error('The image cannot be decoded.');

    await pressButton('Capture page');

    expect(readToastTitle()).toBe('> RECOGNITION FAILED');
    expect(queryButton('Retake')).toBeOnTheScreen();
  });

  test('is discarded if the user leaves during recognition', async () => {
    device.textRecognizer.gate.holdCalls();
    await pressButton('Capture page');

    await openTab('Library');
    await finishRecognition();

    expect(queryHeading('LIBRARY')).toBeOnTheScreen();
    expect(listTemporaryFiles()).toEqual([]);
  });

  test('reports no recognition failure after the user has left', async () => {
    device.textRecognizer.gate.holdCalls();
    device.textRecognizer.error = new Error('The image cannot be decoded.');
    await pressButton('Capture page');

    await openTab('Library');
    await finishRecognition();

    expect(readToast()).toEqual([]);
  });

  test('that finishes in the background shows its result on return', async () => {
    device.camera.captureGate.holdCalls();
    await pressButton('Capture page');

    await setAppState('background');
    await runAndSettle(() => device.camera.captureGate.releaseCalls());
    await setAppState('active');

    expect(queryButton('Save page')).toBeOnTheScreen();
  });

  test('that backgrounding interrupts leaves a working camera', async () => {
    device.camera.captureGate.holdCalls();
    await pressButton('Capture page');

    await setAppState('background');
    device.camera.captureError = new Error('The session was stopped.');
    await runAndSettle(() => device.camera.captureGate.releaseCalls());
    await setAppState('active');

    expect(queryProcessingOverlay()).not.toBeOnTheScreen();
    expect(getButton('Capture page')).toBeEnabled();
  });

  test('is silent if the photo picker is canceled', async () => {
    device.pickers.isCanceled = true;

    await pressButton('Choose a photo');

    expect(readToast()).toEqual([]);
    expect(getButton('Capture page')).toBeEnabled();
  });

  test('reports a photo that cannot be opened', async () => {
    device.pickers.error = new Error('The photo is not on this device.');

    await pressButton('Choose a photo');

    expect(readToastTitle()).toBe('> COULD NOT OPEN THE PHOTO');
  });
});

describe('leaving OCR Result', () => {
  test.each([
    ['Retake', 'Capture page', PAGE_BLOCKS, 'Retake'],
    ['Done', 'Capture page', PAGE_BLOCKS, 'Done'],
    ['Done after a chosen photo', 'Choose a photo', PAGE_BLOCKS, 'Done'],
    ['Retake without text', 'Capture page', [], 'Retake'],
    ['Back without text', 'Capture page', [], 'Back'],
  ])('with %s deletes the image and returns to Camera', async (_name, source, blocks, exit) => {
    device.textRecognizer.blocks = blocks;
    await launchCamera();
    await pressButton(source);
    expect(listTemporaryFiles()).toHaveLength(1);

    await pressButton(exit);

    expect(listTemporaryFiles()).toEqual([]);
    expect(getButton('Capture page')).toBeEnabled();
  });

  test('with Retake keeps the saved highlights', async () => {
    await launchOcrResult();
    await saveSelection(FIRST_SENTENCE);

    await pressButton('Retake');

    expect(readHighlights()).toHaveLength(1);
  });

  describe('after "Scan into this book"', () => {
    beforeEach(async () => {
      await launchBookDetail();
      await pressButton('Scan into this book');
      await pressButton('Capture page');
    });

    test('with Done deletes the image and returns to the updated Book Detail', async () => {
      await saveSelection(FIRST_SENTENCE);

      await pressButton('Done');

      expect(listLabels('highlight-card')).toEqual([`${FIRST_SENTENCE}, Today`]);
      expect(listTemporaryFiles()).toEqual([]);
    });

    test('with Retake returns to Camera', async () => {
      await pressButton('Retake');

      expect(getButton('Capture page')).toBeEnabled();
    });
  });
});
