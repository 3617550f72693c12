import { createContext } from 'react';
import { createStore, useStore } from 'zustand';

import type { PageAnalysis } from '@/features/recognition/analyzePage';
import { joinPages, type JoinedPages } from '@/features/recognition/joinPages';
import type { TextRange } from '@/lib/TextRange';
import { useRequiredContext } from '@/lib/useRequiredContext';
import { discardFile } from '@/services/discardFiles';
import type { FileService } from '@/services/FileService';

export interface Capture {
  id: string;
  imageUri: string;
  /** Null if recognition failed. */
  analysis: PageAnalysis | null;
}

/** How a new capture relates to those that OCR Result already shows. */
export type CaptureMode = 'start' | 'append' | 'replaceLast';

export interface PageField {
  text: string;
  /** Only an `edited` value still has to be applied to saved highlights. */
  status: 'detected' | 'edited' | 'committed';
}

/** A selection as it was saved. It keeps its mark after the highlight's text is corrected. */
export interface SavedPassage {
  highlightId: string;
  text: string;
  start: number;
}

interface CaptureSession {
  captures: Capture[];
  /** The text that OCR Result shows. `selection` holds offsets into it. */
  joinedPages: JoinedPages;
  selection: TextRange | null;
  /** By capture id. */
  pageFields: Record<string, PageField>;
  savedPassages: SavedPassage[];
  /** Includes the captures that a retake has replaced, because their highlights stay. */
  captureIds: string[];
}

export interface CaptureState extends CaptureSession {
  /** Android reports one denial as `not-determined`, so the app asks once per launch. */
  permissionPrompt: 'notShown' | 'visible' | 'answered';
  addCapture(capture: Capture, mode: CaptureMode): void;
  setSelection(selection: TextRange | null): void;
  setPageField(captureId: string, pageField: PageField): void;
  addSavedPassage(passage: SavedPassage): void;
  /** Forgets the captures and deletes their images. */
  endSession(): void;
}

const EMPTY_SESSION: CaptureSession = {
  captures: [],
  joinedPages: { text: '', segments: [] },
  selection: null,
  pageFields: {},
  savedPassages: [],
  captureIds: [],
};

function createPageField({ analysis }: Capture): PageField {
  return analysis?.pageNumber
    ? { text: String(analysis.pageNumber), status: 'detected' }
    : { text: '', status: 'committed' };
}

export function createCaptureStore(files: FileService) {
  function discardImages(captures: Capture[]) {
    for (const { imageUri } of captures) discardFile(files, imageUri);
  }

  return createStore<CaptureState>((set, get) => ({
    ...EMPTY_SESSION,
    permissionPrompt: 'notShown',

    addCapture(capture, mode) {
      if (mode === 'start') get().endSession();
      const { captures: oldCaptures, pageFields, captureIds } = get();
      const keptCount = oldCaptures.length - (mode === 'replaceLast' ? 1 : 0);
      const captures = [...oldCaptures.slice(0, keptCount), capture];
      discardImages(oldCaptures.slice(keptCount));
      set({
        captures,
        joinedPages: joinPages(captures.flatMap(({ analysis }) => analysis ?? [])),
        selection: null,
        pageFields: { ...pageFields, [capture.id]: createPageField(capture) },
        captureIds: [...captureIds, capture.id],
      });
    },

    setSelection: (selection) => set({ selection }),

    setPageField: (captureId, pageField) =>
      set({ pageFields: { ...get().pageFields, [captureId]: pageField } }),

    addSavedPassage: (passage) => set({ savedPassages: [...get().savedPassages, passage] }),

    endSession() {
      discardImages(get().captures);
      set(EMPTY_SESSION);
    },
  }));
}

export const CaptureStoreContext = createContext<ReturnType<typeof createCaptureStore> | null>(
  null,
);

export function useCaptureStore() {
  return useRequiredContext(CaptureStoreContext, 'CaptureStoreContext');
}

export function useCaptureState<Value>(selector: (state: CaptureState) => Value): Value {
  return useStore(useCaptureStore(), selector);
}
