import type { Capture, CaptureState } from '../captureStore';

/** The selection without its outer whitespace, or null if nothing else is selected. */
export function getSelectedPassage({ joinedPages, selection }: CaptureState) {
  if (!selection) return null;
  const rawText = joinedPages.text.slice(selection.start, selection.end);
  const text = rawText.trim();
  return text === '' ? null : { text, start: selection.start + rawText.indexOf(text) };
}

/** The capture in which the selection starts, or the last one when nothing is selected. */
export function getActiveCapture(state: CaptureState): Capture | undefined {
  const start = getSelectedPassage(state)?.start;
  const segment =
    start === undefined ? undefined : state.joinedPages.segments.find(({ end }) => start < end);
  return state.captures.at(segment?.pageIndex ?? -1);
}

/** The offset at which the text of the last capture starts. */
export function getLastCaptureOffset({ joinedPages, captures }: CaptureState): number {
  const lastIndex = captures.length - 1;
  return joinedPages.segments.find(({ pageIndex }) => pageIndex === lastIndex)?.start ?? 0;
}
