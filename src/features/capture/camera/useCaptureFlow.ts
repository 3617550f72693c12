import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';

import { analyzePage, type PageAnalysis } from '@/features/recognition/analyzePage';
import { discardFile } from '@/services/discardFiles';
import { useServices } from '@/services/Services';
import { useMessages } from '@/state/useMessages';

import { useCaptureStore, type CaptureMode } from '../captureStore';

interface CaptureFlowOptions {
  mode: CaptureMode;
  isFocused: boolean;
  onCaptured(): void;
}

/** Takes an image from the camera or the photo library through recognition into the store. */
export function useCaptureFlow({ mode, isFocused, onCaptured }: CaptureFlowOptions) {
  const { t } = useTranslation();
  const { textRecognizer, files, pickers } = useServices();
  const captureStore = useCaptureStore();
  const { showToast, hideOutdatedToast, showError } = useMessages();
  const [isProcessing, setIsProcessing] = useState(false);
  const isBusy = useRef(false);
  const isScreenFocused = useRef(false);

  useEffect(() => {
    isScreenFocused.current = isFocused;
    return () => {
      isScreenFocused.current = false;
    };
  }, [isFocused]);

  async function recognizePage(imageUri: string): Promise<PageAnalysis | null> {
    try {
      return analyzePage(await textRecognizer.recognizeText(imageUri));
    } catch (error) {
      if (isScreenFocused.current) showError(error, 'recognitionFailed');
      return null;
    }
  }

  async function processImage(imageUri: string) {
    setIsProcessing(true);
    const analysis = await recognizePage(imageUri);
    if (!isScreenFocused.current) {
      discardFile(files, imageUri);
    } else if (mode === 'start' || analysis?.text) {
      captureStore.getState().addCapture({ id: uuid.v4(), imageUri, analysis }, mode);
      onCaptured();
    } else {
      // An unreadable further page leaves the earlier ones as they are, and the camera open.
      discardFile(files, imageUri);
      if (analysis) showToast({ title: t('result.noTextTitle'), isError: true });
    }
  }

  async function runCapture(
    getImageUri: () => Promise<string | null>,
    errorKey: 'captureFailed' | 'photoFailed',
  ) {
    if (isBusy.current) return;
    isBusy.current = true;
    hideOutdatedToast();
    try {
      const imageUri = await getImageUri();
      if (imageUri) await processImage(imageUri);
    } catch (error) {
      if (isScreenFocused.current) showError(error, errorKey);
    } finally {
      isBusy.current = false;
      setIsProcessing(false);
    }
  }

  return {
    isProcessing,
    choosePhoto: () => runCapture(() => pickers.pickPhoto(), 'photoFailed'),
    capturePage: (capturePhoto: () => Promise<string>) =>
      runCapture(() => {
        setIsProcessing(true);
        return capturePhoto();
      }, 'captureFailed'),
  };
}
